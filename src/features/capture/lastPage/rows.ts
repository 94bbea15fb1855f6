import { getMedian, listAdjacentPairs } from './arrays';
import {
  DEFAULT_LINE_PITCH_CHARS,
  getBounds,
  getCenterY,
  getCharacterWidth,
  type PageLine,
  sortTopToBottom,
  type TextBox,
} from './geometry';
import { endsMidSentence, endsSentence, isRunningText } from './textPatterns';

/** Larger than a paragraph indent. */
const MIN_INSET_CHARS = 6;
const MIN_GAP_LINES = 1.3;
const ROW_TOLERANCE_CHARS = 1.2;

/** A printed line, which the recognizer splits into several `segments` at wide spaces. */
interface MergedLine extends TextBox {
  segments: PageLine[];
  isEstimated: boolean;
}

export interface Row extends MergedLine {
  /** The distance from the previous row in line pitches; 0 for the first row. */
  distanceLines: number;
  hasGapAbove: boolean;
  /** True when the row starts well inside the left margin, as centered text does. */
  isInset: boolean;
}

function isSameRow(a: PageLine, b: PageLine, tolerance: number): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return Math.abs(getCenterY(a) - getCenterY(b)) < tolerance && overlap < tolerance;
}

function mergeSegments(lines: PageLine[], tolerance: number): MergedLine[] {
  const groups: PageLine[][] = [];
  for (const line of sortTopToBottom(lines)) {
    const group = groups.at(-1);
    if (group?.every((segment) => isSameRow(segment, line, tolerance))) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => {
    const segments = group.sort((a, b) => a.left - b.left);
    return {
      ...getBounds(segments),
      segments,
      isEstimated: segments.some((segment) => segment.isEstimated),
      text: segments.map(({ text }) => text).join(' '),
    };
  });
}

/** Measures inside sentences, which have no gaps. The first line is skipped: it can be a header. */
function getLinePitch(lines: MergedLine[]): number | undefined {
  const pitches = listAdjacentPairs(lines.slice(1))
    .filter(([upper, lower]) => endsMidSentence(upper.text) && isRunningText(lower.text))
    .map(([upper, lower]) => getCenterY(lower) - getCenterY(upper));
  return pitches.length > 1 ? getMedian(pitches) : undefined;
}

/** Returns the printed lines in reading order, with their spacing and alignment. */
export function buildRows(lines: PageLine[]): Row[] {
  const textLines = lines.filter(({ text }) => isRunningText(text));
  const characterWidth = getCharacterWidth(textLines.length > 0 ? textLines : lines);
  const mergedLines = mergeSegments(lines, ROW_TOLERANCE_CHARS * characterWidth);
  const linePitch = getLinePitch(mergedLines) ?? DEFAULT_LINE_PITCH_CHARS * characterWidth;
  const margins = getBounds(lines.filter(({ text }) => isRunningText(text) || endsSentence(text)));

  return mergedLines.map((line, index) => {
    const distanceLines =
      (getCenterY(line) - getCenterY(mergedLines[index - 1] ?? line)) / linePitch;
    return {
      ...line,
      distanceLines,
      hasGapAbove: distanceLines > MIN_GAP_LINES,
      isInset: line.left - margins.left > MIN_INSET_CHARS * characterWidth,
    };
  });
}
