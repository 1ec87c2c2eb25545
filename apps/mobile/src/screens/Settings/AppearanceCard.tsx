import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { updateSettings } from '../../store/settings.slice';
import { useAppDispatch, useAppSelector } from '../../store/store.hooks';

const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(state => state.settings.appearance);
  return (
    <Card title={t('settings.appearance.title')}>
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCE_OPTIONS.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        selectedValue={selectedAppearance}
        onSelect={appearance => dispatch(updateSettings({ appearance }))}
      />
    </Card>
  );
}
