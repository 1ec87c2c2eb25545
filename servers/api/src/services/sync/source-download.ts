import { SECOND_MS } from '@cityvane/shared';
import { createWriteStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import type { CacheValidators } from '../../types/source.types';
import { getErrorMessage } from '../../utils/error.utils';
import { assertSizeWithinLimit, type SourceLimits } from './source-limits';

/** Less than this per `stallTimeoutMs` is a stall, so a server cannot drip bytes forever. */
const MIN_PROGRESS_BYTES = 50_000;

class DownloadTimeoutError extends Error {}

export function isDownloadTimeout(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof DownloadTimeoutError;
}

interface DownloadMetadata {
  charset: string | null;
  validators: CacheValidators;
}

/** fetch refuses a URL with credentials, so they move to a header. */
function createRequest(
  location: string,
  validators: CacheValidators | null,
): Request {
  const url = new URL(location);
  const headers = new Headers({ 'user-agent': 'Cityvane/1.0' });
  if (url.username || url.password) {
    const credentials = unescape(`${url.username}:${url.password}`);
    headers.set(
      'authorization',
      `Basic ${Buffer.from(credentials).toString('base64')}`,
    );
    url.username = '';
    url.password = '';
  }
  if (validators?.etag) {
    headers.set('if-none-match', validators.etag);
  }
  if (validators?.lastModified) {
    headers.set('if-modified-since', validators.lastModified);
  }
  // fetch would otherwise add "no-cache" to a conditional request, which many servers answer in full.
  headers.set('cache-control', 'max-age=0');
  return new Request(url, { headers });
}

interface DownloadMonitor {
  signal: AbortSignal;
  countBytes(
    chunks: AsyncIterable<Uint8Array> | null,
  ): AsyncGenerator<Uint8Array>;
  stopMonitoring(): void;
}

function startDownloadMonitor({
  maxBytes,
  stallTimeoutMs,
  totalTimeoutMs,
}: SourceLimits): DownloadMonitor {
  const controller = new AbortController();
  let byteCount = 0;
  let byteCountAtLastCheck = 0;
  const stallTimer = setInterval(() => {
    if (byteCount - byteCountAtLastCheck < MIN_PROGRESS_BYTES) {
      controller.abort(
        new DownloadTimeoutError(
          `timeout, the server sent almost nothing for ${stallTimeoutMs / SECOND_MS} s`,
        ),
      );
    }
    byteCountAtLastCheck = byteCount;
  }, stallTimeoutMs);
  const totalTimer = setTimeout(() => {
    controller.abort(
      new DownloadTimeoutError(
        `timeout, the response did not end within ${totalTimeoutMs / SECOND_MS} s`,
      ),
    );
  }, totalTimeoutMs);
  return {
    signal: controller.signal,
    async *countBytes(chunks) {
      for await (const chunk of chunks ?? []) {
        byteCount += chunk.length;
        assertSizeWithinLimit(byteCount, maxBytes);
        yield chunk;
      }
    },
    stopMonitoring() {
      clearInterval(stallTimer);
      clearTimeout(totalTimer);
      // Closes the connection of a response that was not read to its end.
      controller.abort();
    },
  };
}

/** Streams `location` to `filePath`. Resolves to null if the server confirms `validators`. */
export async function downloadFile(
  location: string,
  filePath: string,
  limits: SourceLimits,
  validators: CacheValidators | null,
): Promise<DownloadMetadata | null> {
  const monitor = startDownloadMonitor(limits);
  try {
    const response = await fetch(createRequest(location, validators), {
      signal: monitor.signal,
    });
    const { status, headers } = response;
    if (status === 304 && validators) {
      return null;
    }
    if (status !== 200) {
      throw new Error(`HTTP status ${status}`);
    }
    assertSizeWithinLimit(
      Number(headers.get('content-length')),
      limits.maxBytes,
    );
    await pipeline(
      monitor.countBytes(response.body),
      createWriteStream(filePath),
    );
    return {
      charset:
        /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1] ??
        null,
      validators: {
        etag: headers.get('etag'),
        lastModified: headers.get('last-modified'),
      },
    };
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the detail in `cause`.
    const detail = error instanceof Error && error.cause ? error.cause : error;
    throw new Error(`the download failed: ${getErrorMessage(detail)}`, {
      cause: error,
    });
  } finally {
    monitor.stopMonitoring();
  }
}
