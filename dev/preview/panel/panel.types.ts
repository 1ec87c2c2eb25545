import type { DevStatus } from '../../controls/control.types';

export interface SectionProps {
  status: DevStatus;
  /** Runs `action` with the panel disabled, shows its error, and reloads `status`. */
  runAction(action: () => Promise<void>): void;
}
