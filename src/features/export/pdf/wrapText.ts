import { LineBreaker } from 'linebreak';

import { findBalancedWidth } from './findBalancedWidth';

const CHARACTER_WITH_MARKS = /.[\u0300-\u036f]*/gu;

interface WrapOptions {
  maxWidth: number;
  isBalanced: boolean;
  measureWidth: (text: string) => number;
}

interface WrappedText {
  lines: string[];
  hasBrokenWord: boolean;
}

/** The text between two break opportunities. */
interface Segment {
  text: string;
  width: number;
  /** Excludes trailing spaces, which take no width at the end of a line. */
  visibleWidth: number;
}

/** Breaks `text` at each newline and, as needed, at Unicode line break opportunities. */
export function wrapText(text: string, options: WrapOptions): WrappedText {
  const paragraphs = text.split('\n').map((paragraph) => wrapParagraph(paragraph, options));
  return {
    lines: paragraphs.flatMap((paragraph) => paragraph.lines),
    hasBrokenWord: paragraphs.some((paragraph) => paragraph.hasBrokenWord),
  };
}

function wrapParagraph(paragraph: string, options: WrapOptions): WrappedText {
  const { maxWidth, isBalanced } = options;
  const words = splitIntoWords(paragraph, options);
  const segments = words.flatMap((word) =>
    word.visibleWidth > maxWidth ? splitIntoCharacters(word.text, options) : word,
  );
  const minWidth = Math.max(0, ...segments.map((segment) => segment.visibleWidth));
  const lineWidth = isBalanced
    ? findBalancedWidth(minWidth, maxWidth, (width) => fillLines(segments, width).length)
    : maxWidth;
  return { lines: fillLines(segments, lineWidth), hasBrokenWord: segments.length > words.length };
}

function splitIntoWords(paragraph: string, { measureWidth }: WrapOptions): Segment[] {
  const spaceWidth = measureWidth(' ');
  const lineBreaker = new LineBreaker(paragraph);
  const words: Segment[] = [];
  let startIndex = 0;
  for (let lineBreak = lineBreaker.nextBreak(); lineBreak; lineBreak = lineBreaker.nextBreak()) {
    const text = paragraph.slice(startIndex, lineBreak.position);
    // pdfkit caches a shaped word with its trailing space; measuring it trimmed would shape it twice.
    const width = measureWidth(text);
    const trailingSpaceCount = text.length - text.trimEnd().length;
    words.push({ text, width, visibleWidth: width - trailingSpaceCount * spaceWidth });
    startIndex = lineBreak.position;
  }
  return words;
}

function splitIntoCharacters(word: string, { measureWidth }: WrapOptions): Segment[] {
  const characters = word.match(CHARACTER_WITH_MARKS) ?? [];
  return characters.map((text, index) => {
    // Kerning can make a pair wider than the sum of its characters.
    const previousText = characters[index - 1] ?? '';
    const kernedWidth = measureWidth(previousText + text) - measureWidth(previousText);
    const width = Math.max(measureWidth(text), kernedWidth);
    return { text, width, visibleWidth: width };
  });
}

function fillLines(segments: Segment[], maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + segment.visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment.text;
    lineWidth += segment.width;
  }
  lines.push(line.trimEnd());
  return lines;
}
