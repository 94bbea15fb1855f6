import { listAdjacentPairs } from './arrays';
import { getBounds, getCharacterWidth } from './geometry';
import type { Row } from './rows';
import {
  endsSentence,
  foldText,
  startsInLowerCase,
  startsInUpperCase,
  startsWithMinorWord,
  UNSPACED_CHARACTER,
} from './textPatterns';

/** The layout is measured near the ending, since prose can close with a few lines of verse. */
const LAYOUT_SAMPLE_ROW_COUNT = 10;
const FIT_TOLERANCE_CHARS = 3;
const MIN_INDENT_CHARS = 1.5;
const MIN_EARLY_BREAK_RATIO = 0.3;
const MIN_CAPITALIZED_RATIO = 0.8;
const LINE_END_HYPHEN = /(?<=[\p{L}\p{M}])[-‐\u00ad¬]$/u;

type LineBreak = [row: Row, nextRow: Row];

interface Layout {
  rightMargin: number;
  isVerse: boolean;
  /** True for verse that starts each line in upper case. */
  isCapitalized: boolean;
}

/** True when the first word of `nextRow` would have fit on `row`, so the break is deliberate. */
function isEarlyBreak([row, nextRow]: LineBreak, rightMargin: number): boolean {
  if (row.isEstimated) return false;
  const [nextWord = ''] = nextRow.text.split(' ');
  const wordChars = UNSPACED_CHARACTER.test(nextWord) ? 2 : nextWord.length;
  return rightMargin - row.right > (wordChars + FIT_TOLERANCE_CHARS) * getCharacterWidth([row]);
}

function isIndented([row, nextRow]: LineBreak): boolean {
  return nextRow.left - row.left > MIN_INDENT_CHARS * getCharacterWidth([row, nextRow]);
}

function isHangingIndent([row, nextRow]: LineBreak): boolean {
  return isIndented([row, nextRow]) && startsInLowerCase(nextRow.text);
}

/** One or two capitals can be names, but prose never capitalizes "and" inside a sentence. */
function hasVerseCapitals(midSentenceBreaks: LineBreak[]): boolean {
  const capitalizedTexts = midSentenceBreaks.map(([, next]) => next.text).filter(startsInUpperCase);
  return (
    capitalizedTexts.length >= MIN_CAPITALIZED_RATIO * midSentenceBreaks.length &&
    (capitalizedTexts.length > 2 || capitalizedTexts.some(startsWithMinorWord))
  );
}

function detectLayout(rows: Row[]): Layout {
  const rightMargin = getBounds(rows.filter((row) => !row.isEstimated)).right;
  const midSentenceBreaks = listAdjacentPairs(rows).filter(
    ([row, nextRow]) => !endsSentence(row.text) && !isHangingIndent([row, nextRow]),
  );
  const earlyBreaks = midSentenceBreaks.filter((pair) => isEarlyBreak(pair, rightMargin));
  return {
    rightMargin,
    isVerse:
      hasVerseCapitals(midSentenceBreaks) ||
      earlyBreaks.length > MIN_EARLY_BREAK_RATIO * midSentenceBreaks.length,
    isCapitalized: earlyBreaks.every(([, next]) => startsInUpperCase(next.text)),
  };
}

/** True when `nextRow` holds the remainder of a verse line that is wider than the page. */
function isVerseContinuation([row, nextRow]: LineBreak, layout: Layout): boolean {
  if (isEarlyBreak([row, nextRow], layout.rightMargin)) return false;
  if (!startsInLowerCase(nextRow.text)) return false;
  return layout.isCapitalized || isIndented([row, nextRow]);
}

/** True when the split word has an inner capital or digit, has two hyphens, or is in `pageText`. */
function isCompound([row, nextRow]: LineBreak, pageText: string): boolean {
  const head = /[\p{L}\p{M}-]+$/u.exec(row.text)?.[0];
  const tail = /^[\p{L}\p{M}\d-]+/u.exec(nextRow.text)?.[0];
  if (!head || !tail) return false;
  const word = head + tail;
  return /\p{Ll}-[\p{Lu}\d]|-.+-/u.test(word) || pageText.includes(foldText(word));
}

function resolveLineBreak(lineBreak: LineBreak, layout: Layout, pageText: string): string {
  const [{ text }, nextRow] = lineBreak;
  if (LINE_END_HYPHEN.test(text)) return isCompound(lineBreak, pageText) ? text : text.slice(0, -1);
  if (layout.isVerse && !isVerseContinuation(lineBreak, layout)) return `${text}\n`;

  const isUnspacedScript = UNSPACED_CHARACTER.test(text.slice(-2) + nextRow.text.charAt(0));
  const isUnspacedDash = /\S[—–]\n|\p{L}\n—\S/u.test(`${text}\n${nextRow.text}`);
  const endsParagraph = isIndented(lineBreak) || isEarlyBreak(lineBreak, layout.rightMargin);
  return isUnspacedScript || (isUnspacedDash && !endsParagraph) ? text : `${text} `;
}

/**
 * Returns each row's text, dehyphenated and followed by its separator: a space, a newline in verse,
 * or nothing. Concatenating any range of the result gives continuous text.
 */
export function resolveLineBreaks(rows: Row[]): string[] {
  const layout = detectLayout(rows.slice(-LAYOUT_SAMPLE_ROW_COUNT));
  const pageText = foldText(rows.map((row) => row.text).join('\n'));
  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return nextRow ? resolveLineBreak([row, nextRow], layout, pageText) : row.text;
  });
}
