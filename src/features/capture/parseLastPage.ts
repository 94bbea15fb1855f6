import type { TextRecognition } from '@/services/textRecognizer';

import { removeBackMatter } from './lastPage/backMatter';
import { findCertainSentenceStart, findClosingSentence } from './lastPage/closingSentence';
import { removeFacingPage } from './lastPage/facingPage';
import { measureLines } from './lastPage/lineBoxes';
import { resolveLineBreaks } from './lastPage/lineBreaks';
import { estimateMissingBoxes } from './lastPage/missingBoxes';
import { orientLines } from './lastPage/orientation';
import { buildRows } from './lastPage/rows';
import { splitRunningHeader } from './lastPage/runningHeader';
import { selectSearchPhrases } from './lastPage/searchPhrases';

const DRAFT_LINE_COUNT = 3;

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

/** Returns the index of the first line that can hold part of the draft or the closing sentence. */
function findEndingIndex(lines: string[]): number {
  const sentenceStart = findCertainSentenceStart(lines.join(''));
  let endOffset = 0;
  const sentenceIndex = lines.findIndex((line) => {
    endOffset += line.length;
    return endOffset > sentenceStart;
  });
  return Math.max(0, Math.min(sentenceIndex, lines.length - DRAFT_LINE_COUNT));
}

function listBlockEndings(recognition: TextRecognition): string[] {
  return recognition.blocks.map((block) => {
    const lines = block.lines.map((line) => `${line.text} `);
    return lines.slice(findEndingIndex(lines)).join('');
  });
}

/** Extracts the ending and the search terms. docs/page-recognition.md describes each step. */
export function parseLastPage(recognition: TextRecognition): LastPage {
  const photoLines = estimateMissingBoxes(measureLines(recognition));
  const { lines, isDirectionCertain } = orientLines(removeFacingPage(photoLines));
  const { runningHeader, remainingRows } = splitRunningHeader(buildRows(lines));
  const bodyLines = resolveLineBreaks(removeBackMatter(remainingRows));
  if (bodyLines.length === 0) {
    return { draftClosingLine: '', closingSentence: '', runningHeader: null, searchPhrases: [] };
  }

  const draftClosingLine = bodyLines.slice(-DRAFT_LINE_COUNT).join('');
  const closingSentence = findClosingSentence(bodyLines.join(''));
  const isOrderCertain = isDirectionCertain && !photoLines.some((line) => line.isEstimated);
  // When the reading order is uncertain, any block can be the last one.
  const blockEndings = isOrderCertain ? [] : listBlockEndings(recognition);
  const searchPhrases = selectSearchPhrases(bodyLines.slice(0, findEndingIndex(bodyLines)), [
    draftClosingLine,
    closingSentence,
    ...blockEndings,
  ]);
  return { draftClosingLine, closingSentence, runningHeader, searchPhrases };
}
