import './installTextDecoder';

import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

import type { PdfFonts } from '@/services/pdfFonts';

import type { PaperSize } from '../paperSize';
import { FONT_NAMES, type LayOutText } from './block';
import { getPageGeometry, type PageGeometry } from './pageGeometry';
import { createParagraphFactory, type ParagraphFactory } from './paragraphFactory';
import { createRasterLayout } from './rasterText';
import { createVectorLayout } from './vectorText';

/** An open PDF document with its page geometry and text layout function. */
export interface Typesetter {
  pdf: PDFKit.PDFDocument;
  geometry: PageGeometry;
  layOutText: LayOutText;
  dispose: () => void;
}

export function createTypesetter(title: string, paperSize: PaperSize, fonts: PdfFonts): Typesetter {
  const missingGlyphPatterns = {
    regular: createMissingGlyphPattern(fonts.regular),
    italic: createMissingGlyphPattern(fonts.italic),
    semiBold: createMissingGlyphPattern(fonts.semiBold),
  };
  const geometry = getPageGeometry(paperSize);
  const pdf = new PDFDocument({
    size: [geometry.width, geometry.height],
    autoFirstPage: false,
    // The default, Helvetica, is not part of pdfkit's build for React Native.
    font: '',
    // Deflating in JavaScript would take a quarter of the export time to save about 2 KB a page.
    compress: false,
    pdfVersion: '1.7',
    displayTitle: true,
    info: { Title: title, Creator: 'Lastleaf' },
  });
  for (const fontName of FONT_NAMES) pdf.registerFont(fontName, fonts[fontName]);

  let paragraphFactory: ParagraphFactory | undefined;
  const layOutVectorText = createVectorLayout(pdf);
  const layOutRasterText = createRasterLayout(pdf, (text, style) => {
    paragraphFactory ??= createParagraphFactory(fonts);
    return paragraphFactory.createParagraph(text, style);
  });

  return {
    pdf,
    geometry,
    layOutText: (text, style, maxWidth) =>
      missingGlyphPatterns[style.fontName].test(text)
        ? layOutRasterText(text, style, maxWidth)
        : layOutVectorText(text, style, maxWidth),
    dispose: () => paragraphFactory?.dispose(),
  };
}

/** Matches any character, other than a newline, that the font has no glyph for. */
function createMissingGlyphPattern(fontBytes: Uint8Array): RegExp {
  const font = parseFont(fontBytes);
  if (!('characterSet' in font)) throw new TypeError(`Expected one font, got type=${font.type}`);
  const escapes = font.characterSet.map((codePoint) => `\\u{${codePoint.toString(16)}}`);
  return new RegExp(`[^\\n${escapes.join('')}]`, 'u');
}
