import type { TextRecognition } from '@/services/textRecognizer';

import { removeBackMatter } from './lastPage/backMatter';
import { findClosingSentence } from './lastPage/closingSentence';
import {
  buildDraft,
  findEndingIndex,
  getEndingAboveLastGap,
  listBlockEndings,
} from './lastPage/ending';
import { removeFacingPage } from './lastPage/facingPage';
import { measureLines } from './lastPage/lineBoxes';
import { resolveLineBreaks } from './lastPage/lineBreaks';
import { estimateMissingBoxes } from './lastPage/missingBoxes';
import { orientLines } from './lastPage/orientation';
import { buildRows } from './lastPage/rows';
import { splitRunningHeader } from './lastPage/runningHeader';
import { selectSearchPhrases } from './lastPage/searchPhrases';

export interface LastPage {
  /** The last three body lines. */
  draftClosingLine: string;
  /** The last sentence, or as much of it as the page holds. */
  closingSentence: string;
  /** The header without its page number. It may be sent to Open Library. */
  runningHeader: string | null;
  /** Up to two phrases from above the ending. They may be sent to Open Library. */
  searchPhrases: string[];
}

/** Extracts the ending and the search terms. docs/page-recognition.md describes each step. */
export function parseLastPage(recognition: TextRecognition): LastPage {
  const photoLines = estimateMissingBoxes(measureLines(recognition));
  const { lines, isDirectionCertain } = orientLines(removeFacingPage(photoLines));
  const { runningHeader, remainingRows } = splitRunningHeader(buildRows(lines));
  const bodyRows = removeBackMatter(remainingRows);
  const bodyLines = resolveLineBreaks(bodyRows);
  if (bodyLines.length === 0) {
    return { draftClosingLine: '', closingSentence: '', runningHeader: null, searchPhrases: [] };
  }

  const draftClosingLine = buildDraft(bodyLines);
  const closingSentence = findClosingSentence(bodyLines.join(''));
  const isOrderCertain = isDirectionCertain && !photoLines.some((line) => line.isEstimated);
  const searchPhrases = selectSearchPhrases(bodyLines.slice(0, findEndingIndex(bodyLines)), [
    draftClosingLine,
    closingSentence,
    getEndingAboveLastGap(bodyRows),
    ...(isOrderCertain ? [] : listBlockEndings(recognition)),
  ]);
  return { draftClosingLine, closingSentence, runningHeader, searchPhrases };
}
