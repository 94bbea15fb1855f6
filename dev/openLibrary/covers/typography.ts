import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';
import path from 'node:path';

const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const TITLE_ATTRIBUTES = 'font-family="Literata" font-weight="600"';
const AUTHOR_ATTRIBUTES = 'font-family="Geist" font-weight="600" letter-spacing="0.12em"';

// Lengths are in template units, in which a cover is 300 high.
const TITLE_CENTER_Y = 53;
const TITLE_MAX_HEIGHT = 70;
const TITLE_MAX_FONT_SIZE = 27;
const TITLE_MAX_LINE_COUNT = 3;
const TITLE_LINE_HEIGHT_RATIO = 1.12;
const AUTHOR_BASELINE = 282;
const AUTHOR_MAX_FONT_SIZE = 10;
const MEASUREMENT_FONT_SIZE = 100;

export const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: ['Literata-SemiBold.ttf', 'Geist-SemiBold.ttf'].map((fileName) =>
    path.join(FONT_DIRECTORY, fileName),
  ),
} satisfies ResvgRenderOptions['font'];

function buildTextElement(text: string, attributes: string, fontSize: number, y: number): string {
  const content = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll("'", '’');
  return `<text ${attributes} font-size="${fontSize}" y="${y}" text-anchor="middle">${content}</text>`;
}

/** Returns the font size at which `text` is exactly `width` wide. */
function fitFontSize(text: string, attributes: string, width: number): number {
  const element = buildTextElement(text, attributes, MEASUREMENT_FONT_SIZE, 0);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1">${element}</svg>`;
  const boundingBox = new Resvg(svg, { font: FONT_OPTIONS }).getBBox();
  if (!boundingBox) throw new RangeError(`text="${text}" has no visible glyph`);
  return (MEASUREMENT_FONT_SIZE * width) / boundingBox.width;
}

function getLongestLineLength(lines: string[]): number {
  return Math.max(...lines.map((line) => line.length));
}

/** Splits `words` into at most `lineCount` lines, minimizing the length of the longest line. */
function wrapWords(words: string[], lineCount: number): string[] {
  let bestLines = [words.join(' ')];
  if (lineCount === 1) return bestLines;
  for (let index = words.length - 1; index > 0; index -= 1) {
    const firstLine = words.slice(0, index).join(' ');
    const lines = [firstLine, ...wrapWords(words.slice(index), lineCount - 1)];
    if (getLongestLineLength(lines) < getLongestLineLength(bestLines)) bestLines = lines;
  }
  return bestLines;
}

/** Selects the line count that allows the largest font size, preferring fewer lines. */
function layOutTitle(title: string, maxWidth: number): { lines: string[]; fontSize: number } {
  let bestLayout = { lines: [title], fontSize: 0 };
  for (let lineCount = 1; lineCount <= TITLE_MAX_LINE_COUNT; lineCount += 1) {
    const lines = wrapWords(title.split(' '), lineCount);
    const fontSize = Math.min(
      TITLE_MAX_FONT_SIZE,
      TITLE_MAX_HEIGHT / (lines.length * TITLE_LINE_HEIGHT_RATIO),
      ...lines.map((line) => fitFontSize(line, TITLE_ATTRIBUTES, maxWidth)),
    );
    if (fontSize > bestLayout.fontSize) bestLayout = { lines, fontSize };
  }
  return bestLayout;
}

export function buildTitleMarkup(title: string, maxWidth: number): string {
  const { lines, fontSize } = layOutTitle(title, maxWidth);
  const top = TITLE_CENTER_Y - (lines.length * fontSize * TITLE_LINE_HEIGHT_RATIO) / 2;
  const elements = lines.map((line, index) => {
    const baseline = top + fontSize * (1 + index * TITLE_LINE_HEIGHT_RATIO);
    return buildTextElement(line, TITLE_ATTRIBUTES, fontSize, baseline);
  });
  return elements.join('');
}

export function buildAuthorMarkup(author: string, maxWidth: number): string {
  const text = author.toUpperCase();
  const fontSize = Math.min(AUTHOR_MAX_FONT_SIZE, fitFontSize(text, AUTHOR_ATTRIBUTES, maxWidth));
  return buildTextElement(text, AUTHOR_ATTRIBUTES, fontSize, AUTHOR_BASELINE);
}
