import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface RetryRowProps {
  message: string;
  onRetry(): void;
}

/** Reports the failure of one part of a screen whose other content is still shown. */
export function RetryRow({ message, onRetry }: RetryRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText color="textMuted">{message}</AppText>
      <TextButton label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
