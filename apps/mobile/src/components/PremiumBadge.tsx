import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export function PremiumBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.premium')} tone="premium" icon={faCrown} />;
}
