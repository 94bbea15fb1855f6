import { getMedian, getSum, listAdjacentPairs } from './arrays';
import { isEndMarker } from './endMarker';
import {
  getBounds,
  getCenterY,
  getCharacterWidth,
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
const MIN_CERTAIN_VIOLATION_DIFFERENCE = 2;
/** The text of a last page starts at the top, so its median lies above this fraction of the height. */
const MAX_TEXT_CENTER_RATIO = 0.6;

interface OrientedLines {
  lines: PageLine[];
  /** False when the top and the bottom of the page could be confused. */
  isDirectionCertain: boolean;
}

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

function hasBlankTop(lines: PageLine[]): boolean {
  const { top, bottom } = getBounds(lines);
  const textCenter = getMedian(lines.filter((line) => isRunningText(line.text)).map(getCenterY));
  return (textCenter ?? top) - top > MAX_TEXT_CENTER_RATIO * (bottom - top);
}

/** Counts the heuristics that `lines` violate when read from top to bottom. */
function countOrderViolations(lines: PageLine[]): number {
  const texts = sortTopToBottom(lines)
    .map((line) => line.text)
    .filter((text) => listWords(text).length > 0);
  const runningTexts = texts.filter(isRunningText);
  const lastText = texts.at(-1) ?? '';
  return [
    ...listAdjacentPairs(runningTexts).map(([a, b]) => endsSentence(a) && startsInLowerCase(b)),
    endsMidSentence(runningTexts.at(-1) ?? ''),
    hasBlankTop(lines),
    isEndMarker(texts[0] ?? ''),
    isTitleCase(lastText) && !isEndMarker(lastText) && !/[\d.]/.test(lastText),
  ].filter(Boolean).length;
}

/** The lines of a sentence start at one margin and end unevenly; swapped axes reverse that. */
function isMirrored(lines: PageLine[]): boolean {
  const textLines = lines.filter((line) => !line.isEstimated && isRunningText(line.text));
  const minRaggedness = MIN_RAGGEDNESS_CHARS * getCharacterWidth(textLines);
  const raggednessSigns = listAdjacentPairs(sortTopToBottom(textLines))
    .map(([a, b]) => Math.abs(a.left - b.left) - Math.abs(a.right - b.right))
    .filter((raggedness) => Math.abs(raggedness) > minRaggedness)
    .map(Math.sign);
  return getSum(raggednessSigns) > 0;
}

/** Flips the coordinates so that the text reads left to right and top to bottom. */
export function orientLines(lines: PageLine[]): OrientedLines {
  const rotatedLines = lines.map(rotateHalfTurn);
  const blockDirection = getBlockDirection(lines);
  const textDirection = countOrderViolations(rotatedLines) - countOrderViolations(lines);
  const direction = blockDirection === 0 ? textDirection : blockDirection;
  const uprightLines = direction < 0 ? rotatedLines : lines;
  return {
    lines: isMirrored(uprightLines) ? uprightLines.map(mirrorLine) : uprightLines,
    isDirectionCertain:
      blockDirection !== 0 || Math.abs(textDirection) >= MIN_CERTAIN_VIOLATION_DIFFERENCE,
  };
}
