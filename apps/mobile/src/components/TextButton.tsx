import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../constants/theme.constants';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  tone?: Tone;
  icon?: IconDefinition;
}

/** A secondary action without padding, which aligns with the edge of a heading's row. */
export function TextButton({
  label,
  onPress,
  tone = 'accent',
  icon,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
