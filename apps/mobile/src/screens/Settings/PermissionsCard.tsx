import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconDefinition } from '../../components/Icon';
import { InfoRow } from '../../components/InfoRow';
import { useDependencies } from '../../contexts/DependenciesContext';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../types/dependency.types';
import { RowCard } from './RowCard';

export function PermissionsCard(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useDependencies();
  return (
    <RowCard title={t('settings.permissions.title')}>
      <PermissionRow name="location" icon={faLocationArrow} />
      {pushGateway && <PermissionRow name="notifications" icon={faBell} />}
    </RowCard>
  );
}

function PermissionRow({
  name,
  icon,
}: {
  name: PermissionName;
  icon: IconDefinition;
}): ReactElement {
  const { t } = useTranslation();
  const { status, changePermission } = usePermission(name);
  return (
    <InfoRow
      icon={icon}
      tone={status === 'granted' ? 'success' : 'warning'}
      text={t(`settings.permissions.${name}`)}
      caption={status ? t(`settings.permissions.${status}`) : undefined}
      role={status === 'undetermined' ? 'button' : 'link'}
      onPress={changePermission}
    />
  );
}
