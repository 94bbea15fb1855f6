import { type Book, getBookKey } from '@/domain/book';
import { normalizeSearchText } from '@/lib/searchText';

/** Shorter words, such as "the" and "and", occur in unrelated titles. */
const MIN_DISTINCTIVE_WORD_LENGTH = 4;

/** Guesses whether `typedTitle` corrects `title`, as opposed to naming another book. */
export function isTitleCorrection(title: string, typedTitle: string): boolean {
  const [text, typedText] = [normalizeSearchText(title), normalizeSearchText(typedTitle)];
  const words = text.split(' ').filter((word) => word.length >= MIN_DISTINCTIVE_WORD_LENGTH);
  return text.startsWith(typedText) || typedText.split(' ').some((word) => words.includes(word));
}

/** Returns `selected`, with the identifiers and cover that it lacks if it is the same book. */
export function mergeSelectedBook(current: Book, selected: Book): Book {
  const hasSameWork = selected.olWorkKey !== null && selected.olWorkKey === current.olWorkKey;
  if (!hasSameWork && getBookKey(selected) !== getBookKey(current)) return selected;
  return {
    ...selected,
    isbn: selected.isbn ?? current.isbn,
    olWorkKey: selected.olWorkKey ?? current.olWorkKey,
    coverId: selected.coverId ?? current.coverId,
  };
}
