import { isEndMarker } from './endMarker';
import {
  getCenterY,
  getCharacterWidth,
  getSum,
  listAdjacentPairs,
  type PageLine,
  sortTopToBottom,
} from './geometry';
import {
  endsMidSentence,
  endsSentence,
  isRunningText,
  isTitleCase,
  listWords,
  startsInLowerCase,
} from './textPatterns';

const MIN_RAGGEDNESS_CHARS = 4;

function rotateHalfTurn(line: PageLine): PageLine {
  return { ...mirrorLine(line), top: -line.bottom, bottom: -line.top };
}

function mirrorLine(line: PageLine): PageLine {
  return { ...line, left: -line.right, right: -line.left };
}

/** Positive when the lines inside blocks run downward, negative when upward, otherwise 0. */
function getBlockDirection(lines: PageLine[]): number {
  const characterWidth = getCharacterWidth(lines);
  const offsets = listAdjacentPairs(lines)
    .filter(([a, b]) => a.blockIndex === b.blockIndex)
    .map(([a, b]) => getCenterY(b) - getCenterY(a));
  return getSum(offsets.filter((offset) => Math.abs(offset) > characterWidth).map(Math.sign));
}

/** Counts the signs that the text does not read from top to bottom. */
function countOrderViolations(lines: PageLine[]): number {
  const texts = sortTopToBottom(lines)
    .map((line) => line.text)
    .filter((text) => listWords(text).length > 0);
  const runningTexts = texts.filter(isRunningText);
  const lastText = texts.at(-1) ?? '';
  return [
    ...listAdjacentPairs(runningTexts).map(([a, b]) => endsSentence(a) && startsInLowerCase(b)),
    endsMidSentence(runningTexts.at(-1) ?? ''),
    isEndMarker(texts[0] ?? ''),
    isTitleCase(lastText) && !isEndMarker(lastText) && !/[\d.]/.test(lastText),
  ].filter(Boolean).length;
}

function isUpsideDown(lines: PageLine[]): boolean {
  const blockDirection = getBlockDirection(lines);
  if (blockDirection !== 0) return blockDirection < 0;
  return countOrderViolations(lines.map(rotateHalfTurn)) < countOrderViolations(lines);
}

/** The lines of a sentence start at one margin and end unevenly; swapped axes reverse that. */
function isMirrored(lines: PageLine[]): boolean {
  const textLines = lines.filter((line) => !line.isEstimated && isRunningText(line.text));
  const minRaggedness = MIN_RAGGEDNESS_CHARS * getCharacterWidth(textLines);
  const votes = listAdjacentPairs(sortTopToBottom(textLines))
    .map(([a, b]) => Math.abs(a.left - b.left) - Math.abs(a.right - b.right))
    .filter((raggedness) => Math.abs(raggedness) > minRaggedness)
    .map(Math.sign);
  return getSum(votes) > 0;
}

/** Flips the coordinates so that the text reads left to right and top to bottom. */
export function orientLines(lines: PageLine[]): PageLine[] {
  const uprightLines = isUpsideDown(lines) ? lines.map(rotateHalfTurn) : lines;
  return isMirrored(uprightLines) ? uprightLines.map(mirrorLine) : uprightLines;
}
