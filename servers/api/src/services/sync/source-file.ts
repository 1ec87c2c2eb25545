import { isWebUrl } from '@cityvane/shared';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CacheValidators } from '../../types/source.types';
import { getErrorCode } from '../../utils/error.utils';
import { downloadFile } from './source-download';
import { assertSizeWithinLimit, type SourceLimits } from './source-limits';

export interface SourceFile {
  filePath: string;
  /** The charset of the HTTP response. */
  charset: string | null;
  validators: CacheValidators | null;
}

interface SourceFileRequest {
  location: string;
  limits: SourceLimits;
  validators?: CacheValidators | null;
}

/** Returns a value that changes when the file is written, created or deleted. */
export function getFileVersion(filePath: string): Promise<string> {
  return stat(filePath).then(
    ({ size, mtimeMs }) => `${size}:${mtimeMs}`,
    () => 'missing',
  );
}

export async function assertUsableFile(
  filePath: string,
  maxBytes: number,
): Promise<void> {
  const stats = await stat(filePath).catch((error: unknown) => {
    throw getErrorCode(error) === 'ENOENT'
      ? new Error('the file does not exist')
      : error;
  });
  if (!stats.isFile()) {
    throw new Error('the path is not a regular file');
  }
  if (stats.size === 0) {
    throw new Error('the file is empty');
  }
  assertSizeWithinLimit(stats.size, maxBytes);
}

/**
 * Calls `operation` with a local file that holds the bytes at `location`. Resolves to null, without
 * the call, if the server confirms that `validators` are current.
 */
export async function withSourceFile<Result>(
  { location, limits, validators = null }: SourceFileRequest,
  operation: (file: SourceFile) => Promise<Result>,
): Promise<Result | null> {
  if (!isWebUrl(location)) {
    await assertUsableFile(location, limits.maxBytes);
    return operation({ filePath: location, charset: null, validators: null });
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'cityvane-'));
  try {
    const filePath = path.join(directory, 'download');
    const metadata = await downloadFile(location, filePath, limits, validators);
    if (!metadata) {
      return null;
    }
    await assertUsableFile(filePath, limits.maxBytes);
    return await operation({ filePath, ...metadata });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
