import type { GuideSource } from '@cityvane/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { SPACING } from '../../constants/theme.constants';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { getWebsiteLabel } from '../../utils/link.utils';

interface GuideSourcesProps {
  sources: GuideSource[];
}

export function GuideSources({ sources }: GuideSourcesProps): ReactElement {
  const { t } = useTranslation();
  const { openWebUrl } = useOpenUrl();
  return (
    <View>
      <Divider />
      <AppText variant="badge" color="textMuted" style={styles.heading}>
        {t('guide.sources')}
      </AppText>
      {sources.map(({ title, url, license }, index) => (
        <InfoRow
          key={index}
          text={title}
          textColor="accent"
          caption={[getWebsiteLabel(url), license].filter(Boolean).join(' · ')}
          role="link"
          onPress={() => openWebUrl(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.md } });
