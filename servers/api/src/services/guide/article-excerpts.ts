import type { GuideSource } from '@cityvane/shared';
import { groupBy, sortBy, takeWhile, uniqBy } from 'es-toolkit';
import type { Article, Passage, SectionContent } from '../../types/guide.types';
import { normalizeName } from '../../utils/text.utils';
import { getTopic, type Topic } from './article-topics';
import { createGuideItem } from './guide-item';
import { isCleanText, isQuotable, isSelfContained } from './sentence-rules';

const MAX_TITLE_LENGTH = 80;
const TEXT_LENGTHS = {
  paragraph: { min: 40, max: 420 },
  entry: { min: 20, max: 300 },
  sidebar: { min: 40, max: 420 },
};

/** Consecutive sentences of a passage that can be read without the rest of their article. */
export interface Excerpt extends Passage {
  topic: Topic;
  credit: GuideSource;
}

export function listPassages({ passages, credit }: Article): Excerpt[] {
  return passages.map(passage => ({
    ...passage,
    topic: getTopic(passage),
    credit,
  }));
}

/**
 * Cuts `passage` to its opening. It stops at the first sentence that it cannot quote, because the
 * later ones may refer to that one. Returns no excerpt if the opening needs earlier text.
 */
export function extractOpening(
  passage: Excerpt,
  isAllowed: (sentence: string) => boolean,
): Excerpt[] {
  const { min, max } = TEXT_LENGTHS[passage.kind];
  const sentences = takeWhile(
    passage.sentences,
    (sentence, index) =>
      isQuotable(sentence) &&
      isAllowed(sentence) &&
      (index === 0 ||
        passage.sentences.slice(0, index + 1).join(' ').length <= max),
  );
  if (sentences.at(-1)?.endsWith('?')) {
    sentences.pop();
  }
  const title = passage.title ?? '';
  const isReadable =
    sentences.join(' ').length >= min &&
    title.length <= MAX_TITLE_LENGTH &&
    isCleanText(title) &&
    (passage.hasLeadingTitle || isSelfContained(sentences[0] ?? ''));
  return isReadable ? [{ ...passage, sentences }] : [];
}

/** Takes the first excerpt under each heading, then the second, and keeps the reading order. */
export function selectAcrossHeadings(
  excerpts: Excerpt[],
  count: number,
): Excerpt[] {
  const groups = groupBy(excerpts, ({ headings }) => `/${headings.join('/')}`);
  const ranked = Object.values(groups).flatMap(group =>
    group.map((excerpt, rank) => ({ excerpt, rank })),
  );
  const selected = sortBy(ranked, ['rank'])
    .slice(0, count)
    .map(({ excerpt }) => excerpt);
  return excerpts.filter(excerpt => selected.includes(excerpt));
}

/** Remembers what a guide has quoted, so that no sentence or title appears twice. */
export class QuotedTexts {
  private readonly normalizedTexts = new Set<string>();

  has(text: string | null): boolean {
    return text !== null && this.normalizedTexts.has(normalizeName(text));
  }

  /** Returns false, and adds nothing, if `excerpt` repeats a quoted text. */
  add({ title, sentences }: Excerpt): boolean {
    const texts = title ? [title, ...sentences] : sentences;
    if (texts.some(text => this.has(text))) {
      return false;
    }
    texts.forEach(text => this.normalizedTexts.add(normalizeName(text)));
    return true;
  }
}

export function createSectionContent(excerpts: Excerpt[]): SectionContent {
  return {
    items: excerpts.map(({ title, sentences, url }) =>
      createGuideItem({ title, text: sentences.join(' '), url }),
    ),
    sources: uniqBy(
      excerpts.map(excerpt => excerpt.credit),
      credit => credit.url,
    ),
  };
}
