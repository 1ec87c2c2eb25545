import type { ReactElement, ReactNode } from 'react';
import { controlClient } from '../page-setup';
import { AccountSection } from './AccountSection';
import { restartApp } from './app-frame';
import { ClockSection } from './ClockSection';
import { ControlField } from './ControlField';
import { LocationField } from './LocationField';
import type { SectionProps } from './panel.types';
import { Section } from './Section';

async function resetAll(): Promise<void> {
  if (confirm('Delete all accounts and the app’s data, and reset the panel?')) {
    await controlClient.resetState();
    await controlClient.setClock(new Date());
    localStorage.clear();
    restartApp();
  }
}

export function ControlPanel({
  screenFields,
  ...props
}: SectionProps & { screenFields: ReactNode }): ReactElement {
  return (
    <div className="column">
      <Section title="Phone">
        {screenFields}
        <LocationField {...props} />
        <ControlField name="network" {...props} />
        <div className="buttons">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => props.runAction(resetAll)}>Reset all</button>
        </div>
      </Section>
      <Section title="Permissions">
        <ControlField name="locationPermission" {...props} />
        <ControlField name="notificationsPermission" {...props} />
        <ControlField name="permissionAnswer" {...props} />
      </Section>
      <ClockSection {...props} />
      <Section title="Server">
        <ControlField name="weather" {...props} />
        <ControlField name="placesResponse" {...props} />
        <ControlField name="eventsResponse" {...props} />
        <ControlField name="guideResponse" {...props} />
      </Section>
      <AccountSection {...props} />
    </div>
  );
}
