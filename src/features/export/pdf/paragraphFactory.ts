import {
  FontWeight,
  Skia,
  type SkParagraph,
  type SkParagraphBuilder,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import { getTextDirection } from '@/lib/textDirection';
import type { PdfFonts } from '@/services/pdfFonts';

import { FONT_NAMES, LINE_HEIGHT_RATIO, type TextStyle } from './block';

/** Paragraphs are shaped at one size and scaled when drawn, so Skia's cache serves every size. */
export const PARAGRAPH_FONT_SIZE = 64;

export interface ParagraphFactory {
  /** The caller disposes of the result. `style.fontSize` is ignored. */
  createParagraph: (text: string, style: TextStyle) => SkParagraph;
  dispose: () => void;
}

export function createParagraphFactory(fonts: PdfFonts): ParagraphFactory {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  // Builders are reused: each owns a font cache, and the native class has no dispose method.
  const builders = new Map<string, SkParagraphBuilder>();

  function registerFont(bytes: Uint8Array, family: string): void {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`Skia cannot parse the font of family=${family}`);
    fontProvider.registerFont(typeface, family);
    typeface.dispose();
  }

  function getBuilder(textAlign: TextAlign, textDirection: TextDirection): SkParagraphBuilder {
    const key = `${textAlign}:${textDirection}`;
    // The strut is a minimum line height; a taller fallback font increases it.
    const strutStyle = {
      strutEnabled: true,
      fontFamilies: ['regular'],
      fontSize: PARAGRAPH_FONT_SIZE,
      heightMultiplier: LINE_HEIGHT_RATIO,
    };
    const builder =
      builders.get(key) ??
      Skia.ParagraphBuilder.Make({ textAlign, textDirection, strutStyle }, fontProvider);
    builders.set(key, builder);
    return builder;
  }

  const fallbacks = new Map(fonts.fallbacks?.map((bytes, index) => [`fallback${index}`, bytes]));
  fallbacks.forEach(registerFont);
  for (const fontName of FONT_NAMES) registerFont(fonts[fontName], fontName);

  return {
    createParagraph: (text, { fontName, color, alignment }) => {
      const builder = getBuilder(
        alignment === 'center' ? TextAlign.Center : TextAlign.Start,
        getTextDirection(text) === 'rtl' ? TextDirection.RTL : TextDirection.LTR,
      );
      builder.reset();
      builder.pushStyle({
        color: Skia.Color(color),
        fontFamilies: [fontName, ...fallbacks.keys()],
        fontSize: PARAGRAPH_FONT_SIZE,
        fontStyle: { weight: fontName === 'semiBold' ? FontWeight.SemiBold : FontWeight.Normal },
      });
      builder.addText(text);
      return builder.build();
    },
    dispose: () => fontProvider.dispose(),
  };
}
