import wtf from 'wtf_wikipedia';
import { convertHtmlToText } from '../../utils/html.utils';
import { MISSING_TEXT_MARKER } from './wikitext-templates';

const PARENTHETICAL = / ?\([^()]*\)/g;
/** Pronunciations, translations, cross-references and the remains of templates. */
const UNWANTED_PARENTHETICAL = new RegExp(
  `${MISSING_TEXT_MARKER}|pronounc|pronunc|\\b(IPA|listen|see|above|below|pictured)\\b|[ˈˌː]|^ ?\\([\\s,;:)]|[\\s,;:]\\)$`,
  'i',
);
/** A template between sentences, such as a banner or a maintenance tag, leaves no gap. */
const MARKER_BETWEEN_SENTENCES = new RegExp(
  `(?<=[.!?]["”]?)${MISSING_TEXT_MARKER}+|(?<=^|[.!?] )(?:${MISSING_TEXT_MARKER} ?)+(?=\\p{Lu}|$)`,
  'gu',
);
const REFERENCE_MARK = /\[(?:\d+|[a-z]|note \d+|citation needed)\]/g;

export function cleanText(text: string): string {
  return convertHtmlToText(text)
    .replace(REFERENCE_MARK, '')
    .replace(PARENTHETICAL, match =>
      UNWANTED_PARENTHETICAL.test(match) ? '' : match,
    )
    .replace(MARKER_BETWEEN_SENTENCES, '')
    .replace(/'{2,}|\p{Cf}/gu, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.;:!?](?: |$))/g, '')
    .trim();
}

/** Cleans text that has no wiki markup left, and splits it into sentences. */
export function parseSentences(text: string): string[] {
  const sentences: string[] = [];
  for (const segment of wtf(cleanText(text)).sentences()) {
    // A lower-case start means that the previous full stop belonged to an abbreviation.
    const isContinuation =
      sentences.length > 0 && /^\p{Ll}/u.test(segment.text());
    sentences.push(
      isContinuation ? `${sentences.pop()} ${segment.text()}` : segment.text(),
    );
  }
  return sentences;
}
