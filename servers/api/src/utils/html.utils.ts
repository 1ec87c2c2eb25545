import { compile } from 'html-to-text';
import { toStorableLine } from './storable-text.utils';

/** Their default formats would add capitals or quote marks, or join table cells. */
const PLAIN_BLOCK_TAGS = [
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
  'blockquote',
  'td',
  'th',
];

/** Keeps line breaks, both those of the markup and those in the text. */
export const convertHtmlToLines = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'lineBreak' },
    ...PLAIN_BLOCK_TAGS.map(selector => ({ selector, format: 'block' })),
  ],
});

/** Returns one line of plain text. */
export function convertHtmlToText(html: string): string {
  return toStorableLine(convertHtmlToLines(html));
}
