import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmTags } from '../../types/place-import.types';
import { getErrorMessage } from '../../utils/error.utils';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_END_OFFSET = 31;

export interface PbfMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
}

export type PbfElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: PbfMember[] }
);

/** The decoder would read any other file's first bytes as a length, and buffer the whole file. */
async function assertPbfSignature(filePath: string): Promise<void> {
  const firstBytes = await buffer(
    createReadStream(filePath, { end: SIGNATURE_END_OFFSET }),
  );
  if (!firstBytes.includes(SIGNATURE)) {
    throw new Error('the file is not in the .osm.pbf format');
  }
}

/** Yields the elements of one block at a time. */
export async function* readPbfBlocks(
  filePath: string,
  options: { withTags: boolean },
): AsyncGenerator<PbfElement[]> {
  await assertPbfSignature(filePath);
  const decoder = new OSMTransform(options);
  try {
    // The decoder throws from write() on a corrupt block, which under pipeline() is an uncaught
    // exception.
    for await (const chunk of createReadStream(filePath)) {
      decoder.write(chunk);
      for (let block = decoder.read(); block; block = decoder.read()) {
        yield block;
      }
    }
    await finished(decoder.end().resume());
  } catch (error) {
    throw new Error(
      `the .osm.pbf file is truncated or corrupt: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}
