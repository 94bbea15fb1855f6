import { collapseWhitespace, foldCase } from '@/lib/text';

// Format characters, except the joiners U+200C and U+200D, which are part of some spellings.
const INVISIBLE_MARK_PATTERN = /(?!\u200c|\u200d)\p{Cf}/gu;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['.][\p{L}\p{M}\p{N}]+)*/gu;
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Removes what a keyboard or a paste adds: curly apostrophes, invisible marks, extra spaces. */
export function normalizeQueryText(text: string): string {
  const visibleText = text.normalize('NFC').replace(INVISIBLE_MARK_PATTERN, '');
  return collapseWhitespace(visibleText.replace(/[‘’]/g, "'"));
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

/** Lists the words of `text` without case, diacritics or punctuation. */
export function listComparableWords(text: string): string[] {
  const foldedText = foldCase(text).normalize('NFD').replace(DIACRITIC_PATTERN, '');
  return listWords(foldedText).flatMap((word) => word.replaceAll("'", '').split('.'));
}
