import { deburr } from 'es-toolkit';

/** Returns the form in which names are compared: without case, accents or punctuation. */
export function normalizeName(name: string): string {
  return deburr(name.normalize('NFKC'))
    .normalize('NFC')
    .toLowerCase()
    .replace(/['’ʼ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
