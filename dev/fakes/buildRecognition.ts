import type { Frame, Point, TextRecognition } from '@/services/textRecognizer';

const CHARACTER_WIDTH_PX = 20;
const LINE_HEIGHT_PX = 40;
const LINE_PITCH_PX = 56;
const MARGIN_PX = 400;
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff\uff00-\uffef]/g;

interface LineOptions {
  text: string;
  align?: 'left' | 'center' | 'right';
  /** A negative value sets the line outside the left margin. */
  indentChars?: number;
  /** Blank lines above. -1 sets the line beside the previous one. Any value starts a new block. */
  gapLines?: number;
  /** The type size relative to the body. */
  scale?: number;
}

export type TypesetLine = string | LineOptions;

export function getFrame(points: readonly Point[]): Frame {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function measureWidth({ text, scale = 1 }: LineOptions): number {
  return text.replace(FULL_WIDTH_CHARACTERS, '  ').length * CHARACTER_WIDTH_PX * scale;
}

/** Typesets `typesetLines` top to bottom in a monospaced column as wide as the longest line. */
export function buildRecognition(typesetLines: TypesetLine[]): TextRecognition {
  const lines = typesetLines.map((line) => (typeof line === 'string' ? { text: line } : line));
  const columnWidth = Math.max(...lines.map(measureWidth));
  const blocks: TextRecognition['blocks'] = [];
  let top = MARGIN_PX;

  for (const line of lines) {
    const { text, align = 'left', indentChars = 0, gapLines, scale = 1 } = line;
    const freeWidth = columnWidth - measureWidth(line);
    const alignmentOffset = { left: 0, center: freeWidth / 2, right: freeWidth }[align];
    const left = MARGIN_PX + alignmentOffset + indentChars * CHARACTER_WIDTH_PX;
    const right = left + measureWidth(line);
    top += (1 + (gapLines ?? 0)) * LINE_PITCH_PX;
    const bottom = top + LINE_HEIGHT_PX * scale;
    const cornerPoints = [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ];
    if (blocks.length === 0 || gapLines !== undefined) blocks.push({ lines: [] });
    blocks.at(-1)?.lines.push({ text, cornerPoints, frame: getFrame(cornerPoints) });
  }
  return { blocks };
}
