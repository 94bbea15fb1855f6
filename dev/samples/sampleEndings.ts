import { getWorkByTitle } from '../openLibrary/catalogue';
import closingLines from './closingLines.json';

export interface SampleEnding {
  title: string;
  author: string;
  isbn: string | null;
  olWorkKey: string;
  coverId: number | null;
  closingLine: string;
  feelingLabels: string[];
}

/** Endings of public-domain books in the stand-in catalogue, in shelf order. */
export const SAMPLE_ENDINGS: SampleEnding[] = closingLines.map((ending) => {
  const work = getWorkByTitle(ending.title);
  return {
    ...ending,
    author: work.author,
    isbn: work.editions[0]?.isbn ?? null,
    olWorkKey: work.key,
    coverId: work.coverId ?? null,
  };
});
