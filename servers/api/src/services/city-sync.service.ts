import { compact, uniq } from 'es-toolkit';
import { runInImportSession } from '../db/import-session';
import { upsertCity } from '../db/repositories/city-import.repository';
import { findCity } from '../db/repositories/city.repository';
import { listCityPlaceIds } from '../db/repositories/place-import.repository';
import {
  findSource,
  listCitySources,
  upsertSources,
} from '../db/repositories/source.repository';
import {
  SOURCE_KINDS,
  type City,
  type CityFile,
  type SourceKind,
} from '../types/city.types';
import type { CoreDependencies } from '../types/dependency.types';
import type {
  Source,
  SourceOutcome,
  SourceReport,
} from '../types/source.types';
import { getErrorMessage } from '../utils/error.utils';
import { getSourceLabel } from '../utils/source-location.utils';
import { normalizeName } from '../utils/text.utils';
import {
  refreshCityGuide,
  type GuideRefreshResult,
} from './guide-generation.service';
import { assertMostPlacesRemain } from './place-import/removal-guard';
import { readCityFile } from './sync/city-file-reader';
import { syncSource, type SyncContext } from './sync/source-sync';

export interface SyncProgress extends Pick<SourceReport, 'kind' | 'label'> {
  /** Starts at 1. */
  sourceNumber: number;
  sourceCount: number;
}

interface SyncOptions {
  isDryRun?: boolean;
  /** Imports unchanged sources too, and allows the removal of more than half of the places. */
  isForced?: boolean;
  /** Called before each source is read. */
  onProgress?: (progress: SyncProgress) => void;
}

export interface SyncReport {
  city: City;
  sources: SourceReport[];
  /** Null in a dry run. */
  guide: GuideRefreshResult | null;
}

function toReport(source: Source, outcome: SourceOutcome): SourceReport {
  return { kind: source.kind, label: getSourceLabel(source), ...outcome };
}

async function removeUnlistedSources(
  context: SyncContext,
  kind: SourceKind,
  unlistedSources: Source[],
  guardedPlaceIds: string[],
): Promise<SourceOutcome> {
  // Loaded on demand, like the importers that it uses.
  const { removeSources } = await import('./sync/source-removal');
  try {
    await context.runAtomically(async () => {
      await removeSources(context, kind, unlistedSources);
      await assertMostPlacesRemain(context.transaction, guardedPlaceIds);
    });
    return { status: 'removed' };
  } catch (error) {
    return {
      status: 'failed',
      error: `no longer in the city file, but ${getErrorMessage(error)}`,
    };
  }
}

/** Imports the listed sources of one kind before it removes the others, so a rename loses nothing. */
async function syncSourcesOfKind(
  context: SyncContext,
  cityFile: CityFile,
  kind: SourceKind,
  onSourceStart: (source: Source) => void,
): Promise<SourceReport[]> {
  const { transaction, city, isForced } = context;
  const sources = await upsertSources(
    transaction,
    city.key,
    cityFile.sources.filter(source => source.kind === kind),
  );
  const unlistedSources = (await listCitySources(transaction, city.key)).filter(
    source =>
      source.kind === kind && !sources.some(({ id }) => id === source.id),
  );
  const isGuarded =
    kind === 'places' && unlistedSources.length > 0 && !isForced;
  const guardedPlaceIds = isGuarded
    ? await listCityPlaceIds(transaction, city.key)
    : [];

  const reports: SourceReport[] = [];
  // A source that has never loaded may be a mistyped path of an unlisted one.
  let suspectedTypo: Source | undefined;
  for (const source of sources) {
    onSourceStart(source);
    const outcome = await syncSource(context, source);
    reports.push(toReport(source, outcome));
    if (outcome.status === 'failed' && !source.lastSuccessAt) {
      suspectedTypo = source;
    }
  }
  if (unlistedSources.length === 0) {
    return reports;
  }
  const outcome: SourceOutcome = suspectedTypo
    ? {
        status: 'failed',
        error: `no longer in the city file, but kept until ${getSourceLabel(suspectedTypo)} loads`,
      }
    : await removeUnlistedSources(
        context,
        kind,
        unlistedSources,
        guardedPlaceIds,
      );
  return [
    ...reports,
    ...unlistedSources.map(source => toReport(source, outcome)),
  ];
}

async function syncCityFile(
  context: SyncContext,
  cityFile: CityFile,
  onProgress: SyncOptions['onProgress'],
): Promise<SourceReport[]> {
  const { city, aliases, sources } = cityFile;
  await upsertCity(
    context.transaction,
    city,
    uniq(compact([city.name, ...aliases].map(normalizeName))),
  );

  let sourceNumber = 0;
  function reportProgress(source: Source): void {
    sourceNumber += 1;
    onProgress?.({
      kind: source.kind,
      label: getSourceLabel(source),
      sourceNumber,
      sourceCount: sources.length,
    });
  }

  const reports: SourceReport[] = [];
  for (const kind of SOURCE_KINDS) {
    reports.push(
      ...(await syncSourcesOfKind(context, cityFile, kind, reportProgress)),
    );
  }
  return reports;
}

/** Loads or refreshes a city. An invalid city file throws; a failed source is only reported. */
export async function syncCity(
  dependencies: CoreDependencies,
  cityFilePath: string,
  { isDryRun = false, isForced = false, onProgress }: SyncOptions = {},
): Promise<SyncReport> {
  const { database, clock } = dependencies;
  const cityFile = await readCityFile(cityFilePath);
  const { city } = cityFile;
  const sources = await runInImportSession(
    database,
    { cityKey: city.key, isDryRun },
    session =>
      syncCityFile(
        { ...session, city, now: clock.getCurrentTime(), isForced },
        cityFile,
        onProgress,
      ),
  );
  const guide = isDryRun
    ? null
    : await refreshCityGuide(dependencies, city.key);
  return { city, sources, guide };
}

/** Refreshes one stored source. A failure is recorded and then thrown, so that the job is retried. */
export async function refreshSource(
  dependencies: CoreDependencies,
  sourceId: number,
): Promise<void> {
  const { database, clock } = dependencies;
  const source = await findSource(database, sourceId);
  if (!source) {
    return;
  }
  const { cityKey } = source;
  const outcome = await runInImportSession<SourceOutcome>(
    database,
    { cityKey },
    async session => {
      // Whoever held the lock may have changed or removed the source or its city.
      const currentSource = await findSource(session.transaction, sourceId);
      const city = await findCity(session.transaction, cityKey);
      return currentSource && city
        ? syncSource(
            { ...session, city, now: clock.getCurrentTime(), isForced: false },
            currentSource,
          )
        : { status: 'removed' };
    },
  );
  // The guide's status follows its sources' errors, so a failure and a recovery count as changes.
  const isUnchanged = outcome.status === 'unchanged' && !source.lastError;
  if (
    !isUnchanged &&
    outcome.status !== 'removed' &&
    source.kind !== 'weather'
  ) {
    await refreshCityGuide(dependencies, cityKey);
  }
  if (outcome.status === 'failed') {
    throw new Error(
      `${cityKey} ${source.kind} ${getSourceLabel(source)}: ${outcome.error}`,
    );
  }
}
