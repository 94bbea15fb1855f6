import { getMedian } from './arrays';
import { getBounds, getWidth, type PageLine } from './geometry';
import { countCharacterCells, endsMidSentence, isRunningText } from './textPatterns';

const MIN_COLUMN_LINE_COUNT = 3;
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

function listRunningTexts(column: PageLine[]): string[] {
  return column.map((line) => line.text).filter(isRunningText);
}

function isTextColumn(column: PageLine[]): boolean {
  return listRunningTexts(column).length >= MIN_COLUMN_LINE_COUNT;
}

/** True for a column of short fragments: a page that the edge of the photo cuts off. */
function isCropped(column: PageLine[]): boolean {
  const lengths = listRunningTexts(column).filter(endsMidSentence).map(countCharacterCells);
  return lengths.length >= MIN_COLUMN_LINE_COUNT && (getMedian(lengths) ?? 0) <= MAX_FRAGMENT_CHARS;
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
  const columns = groupIntoColumns(lines);
  const wholeColumns = columns.filter((column) => !isCropped(column));
  // Verse with short lines resembles a cropped column.
  const candidates = listRunningTexts(wholeColumns.flat()).length > 0 ? wholeColumns : columns;
  const mainColumn = selectMainColumn(candidates) ?? [];
  // A short body need not overlap the header or the imprint of its own page.
  const sideColumns = isTextColumn(mainColumn)
    ? []
    : candidates.filter((column) => !isTextColumn(column));
  const pageLines = new Set([mainColumn, ...sideColumns].flat());
  return lines.filter((line) => pageLines.has(line));
}
