import type { SkParagraph } from '@shopify/react-native-skia';

import type { LayOutText, TextStyle } from './block';
import { findBalancedWidth } from './findBalancedWidth';
import { PARAGRAPH_FONT_SIZE, type ParagraphFactory } from './paragraphFactory';
import { renderPng } from './renderPng';

const RESOLUTION_DPI = 300;
const PIXELS_PER_POINT = RESOLUTION_DPI / 72;

// Glyphs can extend past their line box, and the image must contain them.
const HORIZONTAL_PADDING_EM = 0.5;
const VERTICAL_PADDING_EM = 0.1;
const STACKED_MARK_HEIGHT_EM = 0.3;

const STACKED_MARKS = /\p{Mn}{2,}/gu;

/** Lays out text with Skia (font fallback, shaping, bidirectional text) and embeds an image. */
export function createRasterLayout(
  pdf: PDFKit.PDFDocument,
  createParagraph: ParagraphFactory['createParagraph'],
): LayOutText {
  return (text, style, maxWidth) => {
    const pointsPerUnit = style.fontSize / PARAGRAPH_FONT_SIZE;
    const measuredParagraph = createParagraph(text, style);
    const metrics = measureParagraph(measuredParagraph, style, maxWidth / pointsPerUnit);
    measuredParagraph.dispose();

    const paddingX = HORIZONTAL_PADDING_EM * PARAGRAPH_FONT_SIZE;
    const paddingY = getVerticalPaddingEm(text) * PARAGRAPH_FONT_SIZE;
    const pixelsPerUnit = pointsPerUnit * PIXELS_PER_POINT;
    const widthPx = Math.ceil((metrics.width + 2 * paddingX) * pixelsPerUnit);
    const heightPx = Math.ceil((metrics.height + 2 * paddingY) * pixelsPerUnit);

    function drawImage(centerX: number, top: number): void {
      const png = renderPng(widthPx, heightPx, (canvas) => {
        const paragraph = createParagraph(text, style);
        paragraph.layout(metrics.width);
        canvas.scale(pixelsPerUnit, pixelsPerUnit);
        paragraph.paint(canvas, paddingX, paddingY);
        paragraph.dispose();
      });
      const width = widthPx / PIXELS_PER_POINT;
      const left = centerX - width / 2;
      // ActualText makes the image searchable. Viewers apply it only to a span that has a glyph.
      pdf.markContent('Span', { actual: text });
      pdf.font(style.fontName, style.fontSize).text(' ', left, top, { lineBreak: false });
      pdf.image(png, left, top, { width }).endMarkedContent();
    }

    const { lineCount, hasBrokenWord } = metrics;
    return { height: heightPx / PIXELS_PER_POINT, lineCount, hasBrokenWord, draw: drawImage };
  };
}

/** Lengths are in paragraph units: PARAGRAPH_FONT_SIZE per em. */
interface ParagraphMetrics {
  width: number;
  height: number;
  lineCount: number;
  hasBrokenWord: boolean;
}

function measureParagraph(
  paragraph: SkParagraph,
  { alignment }: TextStyle,
  maxWidth: number,
): ParagraphMetrics {
  function countLines(layoutWidth: number): number {
    paragraph.layout(layoutWidth);
    return paragraph.getLineMetrics().length;
  }

  paragraph.layout(maxWidth);
  const longestWordWidth = paragraph.getMinIntrinsicWidth();
  // Skia rounds a layout width down, so each measured width gets one more unit.
  if (alignment === 'center') {
    paragraph.layout(findBalancedWidth(longestWordWidth + 1, maxWidth, countLines));
  }
  const width = Math.min(paragraph.getLongestLine() + 1, maxWidth);
  const lineCount = countLines(width);
  const hasBrokenWord = longestWordWidth > maxWidth;
  return { width, height: paragraph.getHeight(), lineCount, hasBrokenWord };
}

function getVerticalPaddingEm(text: string): number {
  const markCounts = (text.match(STACKED_MARKS) ?? []).map((marks) => marks.length);
  return VERTICAL_PADDING_EM + (Math.max(1, ...markCounts) - 1) * STACKED_MARK_HEIGHT_EM;
}
