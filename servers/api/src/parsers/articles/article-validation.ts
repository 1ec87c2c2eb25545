/** MediaWiki's own page size limit is 2 MiB; the longest city articles have a fifth of that. */
const MAX_ARTICLE_LENGTH = 1_000_000;
const DELIMITER_PAIRS = [
  ['{{', '}}'],
  ['[[', ']]'],
  ['<!--', '-->'],
  ['\n{|', '\n|}'],
] as const;

/** Wikitext has no end marker, so only a cut inside a construct or a sentence shows. */
function describeTruncation(wikitext: string): string | null {
  const lastSection = wikitext.slice(wikitext.lastIndexOf('\n==') + 1);
  const unclosedPair = DELIMITER_PAIRS.find(
    ([opening, closing]) =>
      lastSection.split(opening).length > lastSection.split(closing).length,
  );
  if (unclosedPair) {
    return `"${unclosedPair[0].trim()}" is not closed`;
  }
  const lastLine = wikitext.slice(wikitext.lastIndexOf('\n') + 1);
  const isListItem = /^[*#:;]/.test(lastLine);
  return !isListItem && /[\p{L}\p{N},]$/u.test(lastLine)
    ? 'its last sentence is incomplete'
    : null;
}

/** Throws an Error that states the cause unless `source` is a whole article in wikitext. */
export function assertCompleteWikitext(source: string): void {
  const wikitext = source.trim();
  if (wikitext === '') {
    throw new Error('The article is empty');
  }
  if (wikitext.length > MAX_ARTICLE_LENGTH) {
    throw new Error(
      `The article has ${wikitext.length} characters; the limit is ${MAX_ARTICLE_LENGTH}`,
    );
  }
  if (/^(<(!doctype|\?xml|html|head|body|mediawiki)|\{\s*")/i.test(wikitext)) {
    throw new Error(
      'The article is HTML, XML or JSON, not wikitext; a wiki serves wikitext with ?action=raw',
    );
  }
  const redirect = /^#redirect\s*:?\s*\[\[([^\]]*)/i.exec(wikitext);
  if (redirect) {
    throw new Error(
      `The article is a redirect to "${redirect[1]}"; use that page as the source`,
    );
  }
  const truncation = describeTruncation(wikitext);
  if (truncation) {
    throw new Error(`The article is truncated: ${truncation}`);
  }
}
