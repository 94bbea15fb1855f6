import { PRINT_TEXT_STYLES } from '@/theme/print';

import { BOOK_TITLE, formatSubtitle, formatYearRange } from '../titlePageText';
import { type Block, createSpacer, scaleStyle, stackBlocks, type TextStyle } from './block';
import { createLeafBlock } from './leafBlock';
import { getTextCenterX } from './pageGeometry';
import type { PdfEntry } from './pdfEntry';
import type { Typesetter } from './typesetter';

// Points on A5.
const LEAF_SIZE = 28;
const LEAF_GAP = 21;
const SUBTITLE_GAP = 8;

// Fractions of the page height.
const HEADING_TOP_RATIO = 0.287;
const YEAR_RANGE_TOP_RATIO = 0.865;

export function addTitlePage(typesetter: Typesetter, entries: readonly PdfEntry[]): void {
  const { pdf, geometry, layOutText } = typesetter;
  const { scale, height, textWidth } = geometry;

  function layOutLine(text: string, style: TextStyle): Block {
    return layOutText(text, scaleStyle(style, scale), textWidth);
  }

  const heading = stackBlocks([
    createLeafBlock(pdf, LEAF_SIZE * scale),
    createSpacer(LEAF_GAP * scale),
    layOutLine(BOOK_TITLE, PRINT_TEXT_STYLES.heading),
    createSpacer(SUBTITLE_GAP * scale),
    layOutLine(formatSubtitle(entries.length), PRINT_TEXT_STYLES.subtitle),
  ]);
  const yearRange = layOutLine(formatYearRange(entries), PRINT_TEXT_STYLES.yearRange);

  const centerX = getTextCenterX(geometry, 1);
  pdf.addPage();
  heading.draw(centerX, height * HEADING_TOP_RATIO);
  yearRange.draw(centerX, height * YEAR_RANGE_TOP_RATIO);
}
