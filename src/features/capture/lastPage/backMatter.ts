import { isEndMarker, startsWithEndMarker } from './endMarker';
import { getCharacterWidth } from './geometry';
import type { Row } from './rows';
import {
  countCharacterCells,
  endsMidSentence,
  endsSentence,
  foldText,
  isPageNumber,
  isRunningText,
  listWords,
} from './textPatterns';

const MAX_SECTION_BREAK_LINES = 6;
/** An inset quotation in small type follows the body more closely than a colophon does. */
const MAX_QUOTATION_DISTANCE_LINES = 3;
const MAX_ORNAMENT_LETTER_COUNT = 3;
const MAX_DATELINE_WORD_COUNT = 8;
const SMALL_TYPE_RATIO = 0.86;
/** The mean character width of a shorter row depends more on its letters than on its type size. */
const MIN_TYPE_SAMPLE_CHARS = 30;
/** Only nearby rows are compared, because perspective changes the type size down the page. */
const TYPE_SAMPLE_ROW_COUNT = 4;

const YEAR = /\b(1[4-9]|20)\d\d\b/;
const EAST_ASIAN_DATE =
  /^[(（]?[\d〇○零一二三四五六七八九]{4}\s?[年년][^。]{0,12}[月日월일)）]。?$/;
const FOOTNOTE_SYMBOL = /^([*†‡§¹²³①]|[[(]\d{1,2}[\])])/;
const FOOTNOTE_NUMBER = /^\d{1,2}[.)]?\s?\p{Lu}/u;
const BACK_MATTER_HEADING =
  /^(acknowledge?ments|about the author|author.s note|notes|notas|anmerkungen|remerciements)$/;
const IMPRINT =
  /^(printed (in|by|and|at|for)|(first )?published (by|in)|typeset|copyright|©|isbn|acheve d|imprime|imprenta|impres+o|gedruckt|druck (von|und)|finito di stampare|stampato)/;

/** True for a page number, a row of symbols, or a fleuron recognized as a few letters. */
export function isOrnament({ text, isInset, hasGapAbove }: Row): boolean {
  if (isPageNumber(text) || !/[\p{L}\d]/u.test(text)) return true;
  if (!isInset && !hasGapAbove) return false;
  if (endsSentence(text) || text.endsWith(',')) return false;
  if (isEndMarker(text) || YEAR.test(text)) return false;
  const isShortTitle = /^\p{Lu}\p{L}+( \d+)?$/u.test(text);
  return (
    !isShortTitle && countCharacterCells(listWords(text).join('')) <= MAX_ORNAMENT_LETTER_COUNT
  );
}

/** True for "Trieste, March 1914"; false for "He died in 1914." */
function isDateline(text: string): boolean {
  if (EAST_ASIAN_DATE.test(text)) return true;
  const [firstClause = ''] = text.split(/[,.\d]/);
  return (
    YEAR.test(text) &&
    !isRunningText(firstClause) &&
    listWords(text).length <= MAX_DATELINE_WORD_COUNT
  );
}

function hasSmallerType(row: Row, rowsAbove: Row[]): boolean {
  const sampleRows = rowsAbove
    .filter(({ text }) => text.length >= MIN_TYPE_SAMPLE_CHARS && isRunningText(text))
    .slice(-TYPE_SAMPLE_ROW_COUNT);
  if (sampleRows.length === 0) return false;
  return getCharacterWidth([row]) < SMALL_TYPE_RATIO * getCharacterWidth(sampleRows);
}

/** True for a footnote or a colophon. A leading number is not sufficient: diaries have them. */
function isNote(row: Row, rowsAbove: Row[]): boolean {
  if (FOOTNOTE_SYMBOL.test(row.text)) return true;
  if (row.isInset && row.distanceLines <= MAX_QUOTATION_DISTANCE_LINES) return false;
  const isCandidate = row.text.length >= MIN_TYPE_SAMPLE_CHARS || FOOTNOTE_NUMBER.test(row.text);
  return isCandidate && hasSmallerType(row, rowsAbove);
}

/** True for a row after which the body cannot resume. */
function startsBackMatter(row: Row, rowsAbove: Row[]): boolean {
  if (isEndMarker(row.text)) {
    // At the left margin, “Fine.” and "The end." are sentences of the body.
    const isSentence = endsSentence(row.text) && /\p{Ll}/u.test(row.text);
    return row.isInset || (row.hasGapAbove && !isSentence) || !endsSentence(row.text);
  }
  if (!row.hasGapAbove) return false;
  // A large gap also separates a chapter heading from its first line.
  const isBelowBody = rowsAbove.length > 1 || rowsAbove.some(({ text }) => endsSentence(text));
  return (
    (isBelowBody && row.distanceLines > MAX_SECTION_BREAK_LINES) ||
    BACK_MATTER_HEADING.test(foldText(row.text)) ||
    IMPRINT.test(foldText(row.text)) ||
    isNote(row, rowsAbove)
  );
}

/** True for a dateline, a signature or a line such as "End of the second volume". */
function isTrailer(row: Row, previousRow: Row | undefined): boolean {
  if (!previousRow) return isDateline(row.text);
  const continuesSentence = endsMidSentence(previousRow.text) && !isDateline(previousRow.text);
  if (continuesSentence && !row.hasGapAbove) return false;
  if (isDateline(row.text)) return true;
  if (isRunningText(row.text)) return row.hasGapAbove && row.isInset && !endsSentence(row.text);
  if (row.isInset) return true;
  return row.hasGapAbove && (startsWithEndMarker(row.text) || !endsSentence(row.text));
}

/** Returns the body: `rows` without ornaments, page numbers and whatever follows the ending. */
export function removeBackMatter(rows: Row[]): Row[] {
  const textRows: Row[] = [];
  for (const row of rows.filter((candidate) => !isOrnament(candidate))) {
    if (!startsBackMatter(row, textRows)) textRows.push(row);
    else if (textRows.length > 0) break;
  }
  const lastBodyIndex = textRows.findLastIndex(
    (row, index) => !isTrailer(row, textRows[index - 1]),
  );
  return textRows.slice(0, lastBodyIndex + 1);
}
