import type { GuideItem } from '@cityvane/shared';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme.constants';
import { useOpenUrl } from '../../hooks/useOpenUrl';

interface GuideParagraphProps {
  item: GuideItem;
}

export function GuideParagraph({
  item: { title, text, url },
}: GuideParagraphProps): ReactElement {
  const { openWebUrl } = useOpenUrl();
  const paragraph = <AppText variant="paragraph">{text}</AppText>;

  if (title === null) {
    return paragraph;
  }
  if (url === null) {
    return (
      <View style={styles.entry}>
        <AppText variant="rowTitle">{title}</AppText>
        {paragraph}
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={`${title}, ${text}`}
      onPress={() => openWebUrl(url)}
      style={styles.entry}
    >
      <View style={styles.linkRow}>
        <AppText variant="rowTitle" color="accent" style={styles.linkTitle}>
          {title}
        </AppText>
        <Icon icon={faArrowUpRightFromSquare} size={12} color="accent" />
      </View>
      {paragraph}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs, marginTop: SPACING.xs },
  linkRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  linkTitle: { flexShrink: 1 },
});
