import type { SourceDefinition, SourceKind } from './city.types';

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

/** Everything that the last import read. While none of it changes, the source is skipped. */
export interface SourceFingerprint {
  contentHash: string;
  /** Covers the entry, the city and whatever else the kind's importer depends on. */
  contextHash: string;
  fileVersions: Record<string, string>;
  validators: CacheValidators | null;
}

export interface SkipSummary {
  reason: string;
  count: number;
  exampleLabels: string[];
}

export interface ImportCounts {
  importedCount: number;
  skipSummaries: SkipSummary[];
}

export interface Source<Kind extends SourceKind = SourceKind>
  extends SourceDefinition<Kind>, ImportCounts {
  id: number;
  cityKey: string;
  fingerprint: SourceFingerprint | null;
  lastSuccessAt: Date | null;
  lastError: string | null;
}

/** A weather source whose last hour has passed. */
export interface ExpiredForecast extends SourceDefinition {
  endsAt: Date;
}

export interface SourceSuccess extends ImportCounts {
  status: 'imported' | 'unchanged';
  ignoredColumns?: string[];
}

export type SourceOutcome =
  SourceSuccess | { status: 'removed' } | { status: 'failed'; error: string };

export type SourceReport = SourceOutcome & {
  kind: SourceKind;
  /** The source as the city file names it, without credentials. */
  label: string;
};
