import { isOrnament, removeBackMatter } from './backMatter';
import { isChapterLabel } from './chapterLabel';
import { getBounds, getCenterX, getCharacterWidth } from './geometry';
import type { Row } from './rows';
import { endsSentence, isPageNumber, isRunningText, isTitleCase } from './textPatterns';

const CENTER_TOLERANCE_CHARS = 2;
const MARGIN_SAMPLE_ROW_COUNT = 3;
const ATTACHED_PAGE_NUMBER = /^\d{1,3}[\s|·•/–—]+(?=\p{L})|[\s|·•/–—]+\d{1,3}$/u;
const CLAUSE_PUNCTUATION = /^["“‘«„「—]|[,;:，、—-]$/;

interface HeaderSplit {
  runningHeader: string | null;
  remainingRows: Row[];
}

function hasSeparatePageNumber({ segments }: Row): boolean {
  return [segments[0], segments.at(-1)].some((segment) => isPageNumber(segment?.text ?? ''));
}

function removePageNumber(header: Row, rows: Row[]): string {
  const text = header.segments
    .map((segment) => segment.text)
    .filter((segmentText) => !isPageNumber(segmentText))
    .join(' ');
  // A page has one page number; a second number belongs to the title, as in "Fahrenheit 451".
  if (rows.some(hasSeparatePageNumber) || isChapterLabel(text)) return text;
  return text.replace(ATTACHED_PAGE_NUMBER, '');
}

function isCenteredAboveBody(row: Row, rowsBelow: Row[]): boolean {
  const bodyRows = rowsBelow.slice(0, MARGIN_SAMPLE_ROW_COUNT).filter(({ isInset }) => !isInset);
  if (!row.isInset || bodyRows.length < MARGIN_SAMPLE_ROW_COUNT) return false;
  const offset = Math.abs(getCenterX(row) - getCenterX(getBounds(bodyRows)));
  return offset < CENTER_TOLERANCE_CHARS * getCharacterWidth(bodyRows);
}

/** True when `row` is excluded from the body as a header. */
function isProbableHeader(row: Row, rowsBelow: Row[]): boolean {
  if (!rowsBelow[0]?.hasGapAbove || CLAUSE_PUNCTUATION.test(row.text)) return false;
  if (isRunningText(row.text) && removeBackMatter(rowsBelow).length === 0) return false;
  if (hasSeparatePageNumber(row)) return true;
  if (endsSentence(row.text)) {
    return row.isInset && isTitleCase(row.text) && isRunningText(rowsBelow[0].text);
  }
  return row.isInset || isTitleCase(row.text) || ATTACHED_PAGE_NUMBER.test(row.text);
}

/** True when the layout of a probable header excludes a body line, so that it may be sent. */
function isCertainHeader(row: Row, rowsBelow: Row[]): boolean {
  if (row.isEstimated) return false;
  if (isRunningText(row.text)) {
    // A number beside a flush-left row can be a verse line number.
    const isNumbered = row.isInset && hasSeparatePageNumber(row);
    return !endsSentence(row.text) && (isNumbered || isCenteredAboveBody(row, rowsBelow));
  }
  if (hasSeparatePageNumber(row)) return true;
  return !endsSentence(row.text) && (row.isInset || ATTACHED_PAGE_NUMBER.test(row.text));
}

/** Separates the running header from the rows below it. */
export function splitRunningHeader(rows: Row[]): HeaderSplit {
  const firstTextIndex = rows.findIndex((row) => !isOrnament(row));
  const [firstRow, ...rowsBelow] = rows.slice(Math.max(0, firstTextIndex));
  if (!firstRow) return { runningHeader: null, remainingRows: [] };
  if (!isProbableHeader(firstRow, rowsBelow)) {
    return { runningHeader: null, remainingRows: [firstRow, ...rowsBelow] };
  }
  return {
    runningHeader: isCertainHeader(firstRow, rowsBelow) ? removePageNumber(firstRow, rows) : null,
    remainingRows: rowsBelow,
  };
}
