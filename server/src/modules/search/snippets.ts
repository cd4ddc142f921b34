import type { TextRange } from '@kvist/contract/search';

const WORD = /[\p{L}\p{N}]+/gu;
const MAX_SNIPPET_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 30;

export function normalizeText(text: string): string {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** Returns the ranges of the words that start with one of the lowercase `prefixes`. */
export function findMatches(text: string, prefixes: string[]): TextRange[] {
  return [...text.matchAll(WORD)]
    .filter(([word]) => prefixes.some(prefix => word.toLowerCase().startsWith(prefix)))
    .map(match => ({ start: match.index, end: match.index + match[0].length }));
}

/** Cuts out the text around the first match. Unlike ts_headline, it keeps text that resembles HTML. */
export function createSnippet(fullText: string, prefixes: string[]): string {
  const text = normalizeText(fullText);
  const matchStart = findMatches(text, prefixes).at(0)?.start ?? 0;
  const leadingText = text.slice(0, matchStart);
  const leadingContext =
    leadingText.length > LEADING_CONTEXT_LENGTH
      ? leadingText.slice(-LEADING_CONTEXT_LENGTH).replace(/^\S*\s?/, '…')
      : leadingText;
  const snippet = leadingContext + text.slice(matchStart);
  if (snippet.length <= MAX_SNIPPET_LENGTH) return snippet;
  return `${snippet
    .slice(0, MAX_SNIPPET_LENGTH)
    .replace(/ \S{0,30}$/, '')
    .toWellFormed()}…`;
}
