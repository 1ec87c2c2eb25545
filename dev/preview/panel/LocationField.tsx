import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { Controls } from '../../controls/control.schema';
import { UNCOVERED_POINT } from '../../fixtures/sample-points';
import { controlClient } from '../page-setup';
import { resumeApp } from './app-frame';
import type { SectionProps } from './panel.types';
import { SelectField } from './SelectField';

interface LocationOption {
  label: string;
  location: Controls['location'];
}

export function LocationField({
  status,
  runAction,
}: SectionProps): ReactElement {
  const options: LocationOption[] = [
    ...status.cities.map(({ name, lat, lng }) => ({
      label: name,
      location: { lat, lng },
    })),
    { label: 'Not covered', location: UNCOVERED_POINT },
    { label: 'Times out', location: 'timeout' },
  ];
  const selectedLabel =
    options.find(({ location }) => isEqual(location, status.controls.location))
      ?.label ?? 'Other point';
  const labels = [...options.map(option => option.label), selectedLabel];

  async function selectLocation(label: string): Promise<void> {
    const location = options.find(option => option.label === label)?.location;
    await controlClient.setControls({ location });
    resumeApp();
  }

  return (
    <SelectField
      label="Location"
      value={selectedLabel}
      optionLabels={Object.fromEntries(labels.map(label => [label, label]))}
      onChange={label => runAction(() => selectLocation(label))}
    />
  );
}
