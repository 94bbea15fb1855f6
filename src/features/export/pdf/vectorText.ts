import { type FontName, type LayOutText, LINE_HEIGHT_RATIO } from './block';
import { wrapText } from './wrapText';

// Without lineBreak pdfkit neither wraps text nor adds a page.
const LINE_OPTIONS = { lineBreak: false, baseline: 'middle' } as const;

/** Lays out text as kerned, selectable glyphs of the fonts registered in `pdf`. */
export function createVectorLayout(pdf: PDFKit.PDFDocument): LayOutText {
  const emWidthCaches: Record<FontName, Map<string, number>> = {
    regular: new Map(),
    italic: new Map(),
    semiBold: new Map(),
  };

  function getEmWidth(text: string, fontName: FontName): number {
    const cache = emWidthCaches[fontName];
    const cachedWidth = cache.get(text);
    if (cachedWidth !== undefined) return cachedWidth;
    const width = pdf.font(fontName, 1).widthOfString(text);
    cache.set(text, width);
    return width;
  }

  return (text, { fontName, fontSize, color, alignment }, maxWidth) => {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const { lines, hasBrokenWord } = wrapText(text, {
      maxWidth,
      isBalanced: alignment === 'center',
      measureWidth: (segment) => getEmWidth(segment, fontName) * fontSize,
    });

    function drawLines(centerX: number, top: number): void {
      pdf.font(fontName, fontSize).fillColor(color);
      const measuredLines = lines.map((line) => ({ line, width: pdf.widthOfString(line) }));
      const blockWidth = Math.max(...measuredLines.map(({ width }) => width));
      measuredLines.forEach(({ line, width }, index) => {
        const left = centerX - (alignment === 'center' ? width : blockWidth) / 2;
        pdf.text(line, left, top + (index + 0.5) * lineHeight, LINE_OPTIONS);
      });
    }

    const lineCount = lines.length;
    return { height: lineCount * lineHeight, lineCount, hasBrokenWord, draw: drawLines };
  };
}
