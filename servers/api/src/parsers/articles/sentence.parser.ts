import wtf from 'wtf_wikipedia';
import { convertHtmlToText } from '../../utils/html.utils';
import { MISSING_TEXT_MARKER } from './wikitext-templates';

/** Longer than a real paragraph. wtf_wikipedia's splitter takes quadratic time. */
const MAX_PASSAGE_LENGTH = 5000;

const PARENTHETICAL = / ?\(([^()]*)\)/g;
const OMITTED_PARENTHETICALS = Object.values({
  missingText: new RegExp(`${MISSING_TEXT_MARKER}|^(?:[ ,;:]|$)|[ ,;:]$|, ?,`),
  pronunciation: /pronounc|pronunc|\b(?:IPA|listen)\b|[ˈˌː]/i,
  pageReference: /^see\b|\b(?:pictured|(?:above|below)$)/i,
  otherScript: /(?!\p{Script=Latin})\p{L}/u,
});
/** A template between sentences, such as a banner or a maintenance tag, leaves no gap. */
const MARKER_BETWEEN_SENTENCES = new RegExp(
  `(?<=[.!?]["”]?)${MISSING_TEXT_MARKER}+|(?<=^|[.!?] )(?:${MISSING_TEXT_MARKER} ?)+(?=\\p{Lu}|$)`,
  'gu',
);
const REFERENCE_MARK = /\[(?:\d+|[a-z]|note \d+|citation needed)\]/g;

export function cleanText(text: string): string {
  return convertHtmlToText(text)
    .replace(REFERENCE_MARK, '')
    .replace(PARENTHETICAL, (match, content: string) =>
      OMITTED_PARENTHETICALS.some(pattern => pattern.test(content))
        ? ''
        : match,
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
  const plainText = cleanText(text.slice(0, MAX_PASSAGE_LENGTH));
  for (const segment of wtf(plainText).sentences()) {
    // A lower-case start means that the previous full stop belonged to an abbreviation.
    const isContinuation =
      sentences.length > 0 && /^\p{Ll}/u.test(segment.text());
    sentences.push(
      isContinuation ? `${sentences.pop()} ${segment.text()}` : segment.text(),
    );
  }
  return sentences;
}
