import { describe, expect, it } from 'vitest';
import { decodeSourceText } from '../../services/sync/source-text';

const LATIN_1_TEXT = Buffer.from('Café', 'latin1');

describe('decodeSourceText', () => {
  it('decodes UTF-8 without its byte order mark', () => {
    expect(decodeSourceText(Buffer.from('\uFEFFCafé'), null)).toBe('Café');
  });

  it('decodes the characters that only windows-1252 has', () => {
    expect(
      decodeSourceText(Buffer.from([0x80, 0x92, 0xe9]), 'windows-1252'),
    ).toBe('€’é');
  });

  it('follows an XML declaration', () => {
    const declaration = '<?xml version="1.0" encoding="ISO-8859-1"?>';
    const bytes = Buffer.concat([Buffer.from(declaration), LATIN_1_TEXT]);
    expect(decodeSourceText(bytes, null)).toBe(`${declaration}Café`);
  });

  it('names the encoding key for undeclared Latin-1', () => {
    expect(() => decodeSourceText(LATIN_1_TEXT, null)).toThrow(
      '"encoding" key',
    );
  });

  it('drops NUL characters', () => {
    expect(decodeSourceText(Buffer.from('a\0b'), null)).toBe('ab');
  });
});
