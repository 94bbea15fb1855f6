import type { BookFields } from './book';

export type LookupQuery =
  | { type: 'isbn'; source: 'barcode' | 'typed'; isbn: string }
  | ({ type: 'title'; source: 'typed' } & BookFields)
  | { type: 'page'; source: 'photo'; runningHeader: string | null; searchPhrases: string[] };

/** The two candidates for the closing line that were recognized on a last page. */
export interface PageText {
  lastLines: string;
  closingSentence: string;
}

/** What the reader has provided so far. Every lookup screen passes it to the next one. */
export interface LookupContext {
  pageText?: PageText | undefined;
  /** A scanned or typed ISBN that the catalogue has not matched. */
  unmatchedIsbn?: string | null;
  /** Set when the lookup replaces the book of an editor that is already open. */
  openEndingId?: string;
}
