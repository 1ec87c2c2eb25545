import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, type ColorName } from '../../constants/theme.constants';

const ICONS_BY_ROLE = {
  button: faChevronRight,
  link: faArrowUpRightFromSquare,
};

interface GuideLinkRowProps {
  title: string;
  titleColor?: ColorName;
  caption: string;
  /** "link" if `onPress` leaves the app. */
  role: keyof typeof ICONS_BY_ROLE;
  onPress(): void;
}

export function GuideLinkRow({
  title,
  titleColor,
  caption,
  role,
  onPress,
}: GuideLinkRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      <Icon icon={ICONS_BY_ROLE[role]} size={12} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
