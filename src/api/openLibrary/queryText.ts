import { collapseWhitespace, normalizeApostrophes, removeInvisibleMarks } from '@/lib/text';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['.][\p{L}\p{M}\p{N}]+)*/gu;
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;

/** Removes what a keyboard or a paste adds: curly apostrophes, invisible marks, extra spaces. */
export function normalizeQueryText(text: string): string {
  return collapseWhitespace(normalizeApostrophes(removeInvisibleMarks(text.normalize('NFC'))));
}

function listWords(text: string): string[] {
  return normalizeQueryText(text).match(WORD_PATTERN) ?? [];
}

/**
 * Builds a value for `q`, in which Solr interprets punctuation and upper-case AND, OR and NOT as
 * operators and requires every word, including an article.
 */
export function buildKeywords(text: string): string {
  return listWords(text).join(' ').toLowerCase().replace(LEADING_ARTICLE_PATTERN, '');
}
