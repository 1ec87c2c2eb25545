import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

const HASH_LENGTH = 32;

export function hashContent(content: string | Buffer): string {
  return createHash('sha256')
    .update(content)
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

export function hashValue(value: unknown): string {
  return hashContent(JSON.stringify(value));
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}
