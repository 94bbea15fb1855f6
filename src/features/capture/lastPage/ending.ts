import type { TextRecognition } from '@/services/textRecognizer';

import { removeBackMatter } from './backMatter';
import { findCertainSentenceStart } from './closingSentence';
import { resolveLineBreaks } from './lineBreaks';
import type { Row } from './rows';
import { isRunningText } from './textPatterns';

const DRAFT_LINE_COUNT = 3;

export function buildDraft(lines: string[]): string {
  return lines.slice(-DRAFT_LINE_COUNT).join('');
}

/** Returns the index of the first line that can hold part of the draft or the closing sentence. */
export function findEndingIndex(bodyLines: string[]): number {
  // Trailing lines in title case can be undetected back matter, so they do not count.
  const lines = bodyLines.slice(0, bodyLines.findLastIndex(isRunningText) + 1);
  const sentenceStart = findCertainSentenceStart(lines.join(''));
  let endOffset = 0;
  const sentenceIndex = lines.findIndex((line) => {
    endOffset += line.length;
    return endOffset > sentenceStart;
  });
  return Math.max(0, Math.min(sentenceIndex, lines.length - DRAFT_LINE_COUNT));
}

function getEnding(lines: string[]): string {
  return lines.slice(findEndingIndex(lines)).join('');
}

/** Returns what the ending would be if the last section were undetected back matter. */
export function getEndingAboveLastGap(bodyRows: Row[]): string {
  const gapIndex = bodyRows.findLastIndex((row) => row.hasGapAbove);
  if (gapIndex <= 0) return '';
  return getEnding(resolveLineBreaks(removeBackMatter(bodyRows.slice(0, gapIndex))));
}

/** Lists what the ending would be if each block were the last one. */
export function listBlockEndings({ blocks }: TextRecognition): string[] {
  return blocks.map((block) => getEnding(block.lines.map((line) => `${line.text} `)));
}
