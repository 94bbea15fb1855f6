/** One match from the book catalogue. */
export interface LookupResult {
  title: string;
  authors: string[];
  firstYear: number | null;
  coverId: number | null;
  workKey: string;
  /** The ISBN-13 that the reader scanned or typed; null for every other kind of search. */
  isbn: string | null;
}
