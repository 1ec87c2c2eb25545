import { sumBy } from 'es-toolkit';
import { MISSING_TEXT_MARKER } from '../../parsers/articles/wikitext-templates';

const MAX_SENTENCE_LENGTH = 360;
const SENTENCE_SHAPE = /^["“']?[\p{Lu}\p{N}].*[.!?]["”')]*$/u;

/** A sentence that matches any of these is never quoted. */
const UNQUOTABLE_PATTERNS = Object.values({
  missingText: new RegExp(MISSING_TEXT_MARKER),
  gap: /\b(?:the|an?|and|or|than|approximately)[,.;](?: |$)|, ?[,.]|\b(?:the|of|is) (?:and|of)\b/,
  markup: /[[\]{}|<>=*#_]|&\w+;|\b(?:File|Image|Category):/,
  ellipsis: /\.\.\.|…/,
  contactDetails: /https?:|www\.|@|\+\d[\d ()-]{6}/,
  pageReference:
    /\b(?:see|listed|described|mentioned|shown|noted|lists?|listings?|table|map) (?:also|above|below|here)\b|\b(?:this|district|separate|main) (?:articles?|pages?|guide|section|list)\b|\bsee (?:the )?.{0,40}\b(?:sections?|articles?)\b|\b(?:listings|as follows|here (?:are|is) (?:a|some)|for (?:more )?(?:details|information))\b|\bthe following\b(?! (?:\d|year|decade|centur|day|month))/i,
  census:
    /\b(?:census|per cent|percent|per capita|population (?:of|was|grew|density|estimate)|metropolitan (?:statistical )?area|median|GDP)\b|%|\d(?: million)? (?:residents|inhabitants)/i,
  climateData: /°|\b(?:Köppen|precipitation)\b/,
});

/** A sentence that matches any of these needs the one before it. */
const CONTEXT_PATTERNS = Object.values({
  pronoun:
    /^(?:[^,]{0,60}, )?(?:it|its|he|his|she|her|they|their|this|these|that|those|such|both|each of|here)\b(?<!It(?=(?:'s| is) \w+ to\b))/i,
  connective:
    /^(?:And|But|Or|So|Yet|Also|Then|Now|Next|Last|Finally|Later|Still|Thus|Again|Others?|Another|Further|Furthermore|Moreover|Additional(?:ly)?|Meanwhile|Nearby|Likewise|Similarly|Alternatively|Otherwise|Regardless|Nevertheless|Subsequently|Eventually|Specifically|Afterwards?|Speaking of|Right next|For (?:example|instance)|In (?:addition|fact|contrast)|As a result|On the other hand)\b/,
  backReference:
    /\b(?:also|instead|however|therefore|as well(?! as)|too[.!,]|these|the (?:former|latter|same|following)|(?:this|that) (?:time|year|period|area)|(?:since|by|until) then|(?:many|a little|a few) more)\b/i,
  unnamedSubject:
    /^The (?:area|building|museum|park|site|district|neighbou?rhood|team|event|festival|name|term|project|fire|war|church)\b(?! of)/,
  question: /\?$/,
});

const MONTH =
  /\b(?:January|February|March|April|May|June|July|August|September|October|November|December)\b|\b(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\b/;
const YEAR_OR_RELATIVE_DATE =
  /\b(?:1\d|20)\d\d\b|\b(?:this|next|last) (?:week|weekend|month|year)\b/i;

const CURIOSITY_WEIGHTS: [RegExp, number][] = [
  [/\b(?:world's|\w+'s) (?:first|oldest|only|longest|tallest|smallest)\b/, 3],
  [
    /\b(?:first|only|oldest|largest|longest|tallest|smallest|biggest|highest)\b.{0,70}\b(?:in the world|on earth)|\bworld's (?:largest|biggest|highest)/i,
    3,
  ],
  [/\b(?:invented|nicknamed?|legend has it|according to legend)\b/i, 3],
  [/\b(?:named (?:after|for)|name\b.{0,40}\b(?:derive[sd]|comes from))\b/, 3],
  [/\b(?:birthplace|Guinness|world record|banned|was once)\b/, 2],
  [/\bthe (?:oldest|tallest|longest|smallest|narrowest)\b/, 2],
  [/\b(?:one of the|among the|second|third|fourth|fifth)\b/i, -1],
  [
    /\b(?:killed|murder\w*|homicides?|crimes?|corporat\w+|headquarter\w+)\b/,
    -3,
  ],
];

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isBalanced(text: string): boolean {
  return (
    countMatches(text, /["“”]/g) % 2 === 0 &&
    countMatches(text, /\(/g) === countMatches(text, /\)/g)
  );
}

export function isCleanText(text: string): boolean {
  return (
    isBalanced(text) && !UNQUOTABLE_PATTERNS.some(pattern => pattern.test(text))
  );
}

export function isQuotable(sentence: string): boolean {
  return (
    sentence.length <= MAX_SENTENCE_LENGTH &&
    SENTENCE_SHAPE.test(sentence) &&
    isCleanText(sentence)
  );
}

export function isSelfContained(sentence: string): boolean {
  return !CONTEXT_PATTERNS.some(pattern => pattern.test(sentence));
}

export function containsDate(text: string): boolean {
  return MONTH.test(text) || YEAR_OR_RELATIVE_DATE.test(text);
}

/** Positive for a record, an origin or an oddity. */
export function scoreCuriosity(sentence: string): number {
  return sumBy(CURIOSITY_WEIGHTS, ([pattern, weight]) =>
    pattern.test(sentence) ? weight : 0,
  );
}
