import { compile } from 'html-to-text';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...[1, 2, 3, 4, 5, 6].map(level => ({
      selector: `h${level}`,
      format: 'block',
    })),
  ],
});

/** Returns one line of plain text, without the characters that PostgreSQL cannot store. */
export function convertHtmlToText(html: string): string {
  return convertHtml(html)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}
