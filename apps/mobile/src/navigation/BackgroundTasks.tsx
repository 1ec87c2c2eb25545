import { useAccount } from '../hooks/useAccount';
import { useDeviceLocationRefresh } from '../hooks/useDeviceLocationRefresh';
import { useNotificationOpening } from '../hooks/useNotificationOpening';
import { usePlannedTimeConversion } from '../hooks/usePlannedTimeConversion';
import { useReceiptRetry } from '../hooks/useReceipts';
import { useReconnect } from '../hooks/useReconnect';
import { useSystemAppearance } from '../hooks/useSystemAppearance';
import { useTokenRevocationRetry } from '../hooks/useTokenRevocation';
import { useUnitsSync } from '../hooks/useUnits';

/** The work that continues on every screen. As its own component, it re-renders no navigator. */
export function BackgroundTasks(): null {
  useAccount();
  useDeviceLocationRefresh();
  useNotificationOpening();
  usePlannedTimeConversion();
  useReceiptRetry();
  useReconnect();
  useSystemAppearance();
  useTokenRevocationRetry();
  useUnitsSync();
  return null;
}
