import type { GuideSection } from '@cityvane/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { GUIDE_SECTION_STYLES } from '../../constants/guide-section.constants';
import { SPACING } from '../../constants/theme.constants';
import { useCurrentTime } from '../../contexts/CurrentTimeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDate } from '../../utils/time.utils';
import { GuideLinkList } from './GuideLinkList';
import { GuideParagraph } from './GuideParagraph';
import { GuideSources } from './GuideSources';

export const SECTION_ICON_SIZE = 44;

interface GuideSectionCardProps {
  section: GuideSection;
}

export const GuideSectionCard = memo(function GuideSectionCard({
  section: { key, items, sources, updatedAt },
}: GuideSectionCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isFromThisYear =
    new Date(updatedAt).getFullYear() === useCurrentTime().getFullYear();
  const date = formatDate(updatedAt, isFromThisYear ? 'date' : 'dateWithYear');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <IconTile {...GUIDE_SECTION_STYLES[key]} size={SECTION_ICON_SIZE} />
        )}
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {t(`guide.sections.${key}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('guide.updated', { date })}
          </AppText>
        </View>
      </View>
      {key === 'events' || key === 'news' ? (
        <GuideLinkList items={items} />
      ) : (
        items.map((item, index) => <GuideParagraph key={index} item={item} />)
      )}
      <GuideSources sources={sources} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
