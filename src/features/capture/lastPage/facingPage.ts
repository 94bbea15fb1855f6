import { getBounds, getMedian, getWidth, type PageLine } from './geometry';
import { countCharacterCells, endsMidSentence, isRunningText } from './textPatterns';

const MIN_FRAGMENT_COUNT = 3;
const MAX_FRAGMENT_CHARS = 16;
const FULL_WIDTH_RATIO = 0.85;

/** Groups lines whose horizontal extents overlap. */
function groupIntoColumns(lines: PageLine[]): PageLine[][] {
  const columns: PageLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.left - b.left)) {
    const column = columns.at(-1);
    if (column && line.left <= getBounds(column).right) column.push(line);
    else columns.push([line]);
  }
  return columns;
}

/** True for a column of short fragments: a page that the edge of the photo cuts off. */
function isCropped(column: PageLine[]): boolean {
  const lengths = column
    .filter((line) => endsMidSentence(line.text))
    .map((line) => countCharacterCells(line.text));
  return lengths.length >= MIN_FRAGMENT_COUNT && (getMedian(lengths) ?? 0) <= MAX_FRAGMENT_CHARS;
}

function countTextLines(column: PageLine[]): number {
  return column.filter((line) => isRunningText(line.text)).length;
}

/** Selects the widest column. Of two whole pages, the last page is the one with fewer lines. */
function selectMainColumn(columns: PageLine[][]): PageLine[] | undefined {
  const maxWidth = Math.max(...columns.map((column) => getWidth(getBounds(column))));
  return columns
    .filter((column) => getWidth(getBounds(column)) >= FULL_WIDTH_RATIO * maxWidth)
    .sort((a, b) => a.length - b.length)[0];
}

/** Returns the lines of the photographed page, in their original order. */
export function removeFacingPage(lines: PageLine[]): PageLine[] {
  const wholeColumns = groupIntoColumns(lines).filter((column) => !isCropped(column));
  if (countTextLines(wholeColumns.flat()) === 0) return lines;

  // A single short body line need not overlap the header or the imprint of its own page.
  const mainColumn = selectMainColumn(wholeColumns) ?? [];
  const pageLines = new Set(countTextLines(mainColumn) > 2 ? mainColumn : wholeColumns.flat());
  return lines.filter((line) => pageLines.has(line));
}
