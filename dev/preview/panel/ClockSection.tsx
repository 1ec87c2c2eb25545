import {
  fromLocalTime,
  toLocalTime,
} from '@cityvane/api/src/utils/timezone.utils';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { DevStatus } from '../../controls/control.types';
import { controlClient } from '../page-setup';
import { restartAppWithoutCache } from './app-frame';
import type { SectionProps } from './panel.types';
import { Section } from './Section';

function getLocationTimezone({ cities, controls }: DevStatus): string {
  const city = cities.find(({ lat, lng }) =>
    isEqual({ lat, lng }, controls.location),
  );
  return city?.timezone ?? 'UTC';
}

export function ClockSection({
  status,
  runAction,
}: SectionProps): ReactElement {
  const [editedTime, setEditedTime] = useState<string | null>(null);
  const timezone = getLocationTimezone(status);
  const localTime =
    editedTime ??
    toLocalTime(new Date(status.currentTime), timezone).format(
      'YYYY-MM-DDTHH:mm',
    );

  function setClock(time: Date): void {
    runAction(async () => {
      await controlClient.setClock(time);
      setEditedTime(null);
      restartAppWithoutCache();
    });
  }

  return (
    <Section title="Clock">
      <form action={() => setClock(fromLocalTime(localTime, timezone))}>
        <label className="field">
          {timezone.replace(/.*\//, '').replaceAll('_', ' ')} time
          <input
            type="datetime-local"
            required
            value={localTime}
            onChange={event => setEditedTime(event.target.value)}
          />
        </label>
        <div className="buttons">
          <button type="submit">Set clock</button>
          <button type="button" onClick={() => setClock(new Date())}>
            Use real time
          </button>
        </div>
      </form>
    </Section>
  );
}
