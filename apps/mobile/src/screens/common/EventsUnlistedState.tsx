import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { AllEventsButton } from './AllEventsButton';

interface EventsUnlistedStateProps {
  title: string;
  message: string;
}

export function EventsUnlistedState(
  texts: EventsUnlistedStateProps,
): ReactElement {
  return (
    <EmptyState icon={faCalendarXmark} tone="warning" {...texts}>
      <AllEventsButton />
    </EmptyState>
  );
}
