import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type EventDraft = {
  title: string;
  location: string;
  notes: string;
  startsAtMs: number;
  endsAtMs: number;
  isAllDay: boolean;
};

/** Codegen turns this interface into the base of each platform's CalendarEditorModule. */
export interface Spec extends TurboModule {
  /** Resolves when the editor opens. Android does not report whether the user saves. */
  openEditor(draft: EventDraft): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CalendarEditor');
