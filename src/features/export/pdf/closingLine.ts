import { collapseWhitespace } from '@/lib/text';
import {
  CLOSING_LINE_FONT_SIZES as FONT_SIZES,
  MAX_SHORT_LINE_LENGTH,
  PRINT_COLORS,
} from '@/theme/print';

import { type Block, shrinkToFit, type TextBlock, type TextStyle } from './block';
import { normalizeMultilineText } from './normalizeText';
import type { Typesetter } from './typesetter';

const CENTERED_FORMATS = [
  { fontSize: FONT_SIZES.short, maxLength: MAX_SHORT_LINE_LENGTH, maxLineCount: 4 },
  { fontSize: FONT_SIZES.medium, maxLength: 180, maxLineCount: 5 },
];

const FONT_SIZE_STEP_RATIO = 0.94;
const LINE_BREAK_MARK = ' / ';

interface Format extends Pick<TextStyle, 'fontSize' | 'alignment'> {
  isAcceptable?: (block: TextBlock) => boolean;
}

/** Lays out `closingLine` in the first format that fits in `maxHeight` points. */
export function layOutClosingLine(
  typesetter: Typesetter,
  closingLine: string,
  maxHeight: number,
): Block {
  const { geometry, layOutText } = typesetter;
  const normalizedText = normalizeMultilineText(closingLine);
  const isMultiline = normalizedText.includes('\n');
  const text = isMultiline ? normalizedText : normalizedText.trimStart();

  function layOutFormat({ fontSize, alignment }: Format): TextBlock {
    const style: TextStyle = { fontName: 'regular', color: PRINT_COLORS.ink, fontSize, alignment };
    return layOutText(text, style, geometry.textWidth);
  }

  const formats = [
    ...(isMultiline ? [] : listCenteredFormats(text, geometry.scale)),
    ...listUnbrokenFormats(text, geometry.scale),
    ...listProseFormats(geometry.scale),
  ];
  for (const format of formats) {
    const block = layOutFormat(format);
    if (block.height <= maxHeight && (format.isAcceptable?.(block) ?? true)) return block;
  }

  if (isMultiline) {
    const joinedText = collapseWhitespace(text.replaceAll('\n', LINE_BREAK_MARK));
    return layOutClosingLine(typesetter, joinedText, maxHeight);
  }
  return shrinkToFit(FONT_SIZES.minimum, maxHeight, (fontSize) =>
    layOutFormat({ fontSize, alignment: 'start' }),
  );
}

function listCenteredFormats(text: string, scale: number): Format[] {
  return CENTERED_FORMATS.filter(({ maxLength }) => text.length <= maxLength).map((format) => ({
    fontSize: format.fontSize * scale,
    alignment: 'center',
    isAcceptable: (block) => block.lineCount <= format.maxLineCount && !block.hasBrokenWord,
  }));
}

/** Formats that accept no broken word and no wrapped line of verse. */
function listUnbrokenFormats(text: string, scale: number): Format[] {
  const sourceLineCount = text.split('\n').length;
  const maxLineCount = sourceLineCount > 1 ? sourceLineCount : Infinity;
  return listProseFormats(scale)
    .filter(({ fontSize }) => fontSize >= FONT_SIZES.unbrokenMinimum * scale)
    .map((format) => ({
      ...format,
      isAcceptable: (block) => block.lineCount <= maxLineCount && !block.hasBrokenWord,
    }));
}

function listProseFormats(scale: number): Format[] {
  const fontSizes: number[] = [];
  for (
    let size = FONT_SIZES.long * scale;
    size > FONT_SIZES.minimum;
    size *= FONT_SIZE_STEP_RATIO
  ) {
    fontSizes.push(size);
  }
  return [...fontSizes, FONT_SIZES.minimum].map((fontSize) => ({ fontSize, alignment: 'start' }));
}
