import { MINUTE_MS } from '@cityvane/shared';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const CurrentTimeContext = createContext<Date | null>(null);

export function CurrentTimeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { clock } = useDependencies();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useForegroundEffect(() => setCurrentTime(clock.getCurrentTime()));
  useEffect(() => {
    const delayToNextMinuteMs = MINUTE_MS - (currentTime.getTime() % MINUTE_MS);
    const timer = setTimeout(
      () => setCurrentTime(clock.getCurrentTime()),
      delayToNextMinuteMs,
    );
    return () => clearTimeout(timer);
  }, [clock, currentTime]);

  return (
    <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>
  );
}

/** Updates at the start of each minute and on return to the foreground. */
export function useCurrentTime(): Date {
  return useRequiredContext(CurrentTimeContext);
}
