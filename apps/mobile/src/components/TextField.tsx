import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  FONTS,
  MIN_HEIGHTS,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../constants/theme.constants';
import { createThemedStyles, useAppTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** Has no line height, which would move an iOS input's text off centre. */
export const INPUT_TEXT_STYLE = {
  minHeight: MIN_HEIGHTS.touchTarget,
  fontFamily: FONTS.regular,
  fontSize: TYPOGRAPHY.paragraph.fontSize,
};

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  input: {
    ...INPUT_TEXT_STYLE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    color: colors.text,
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.danger },
}));
