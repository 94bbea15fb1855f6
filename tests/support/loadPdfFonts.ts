import { readFile } from 'node:fs/promises';

import type { PdfFonts } from '@/services/pdfFonts';

// CanvasKit has no system fonts.
const FALLBACK_FONTS = [
  { script: 'japanese', path: 'noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf' },
  { script: 'chinese', path: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf' },
  { script: 'korean', path: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf' },
  { script: 'thai', path: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf' },
  { script: 'arabic', path: 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf' },
  { script: 'hebrew', path: 'noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf' },
  {
    script: 'devanagari',
    path: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  },
  { script: 'emoji', path: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf' },
] as const;

type Script = (typeof FALLBACK_FONTS)[number]['script'];

/**
 * Reads Literata and the fallback fonts of `scripts`, or all of them by default.
 * The working directory must be the project root.
 */
export async function loadPdfFonts(scripts?: Script[]): Promise<PdfFonts> {
  const fallbackFonts = FALLBACK_FONTS.filter(({ script }) => scripts?.includes(script) ?? true);
  return {
    regular: await readFile('assets/fonts/Literata-Regular.ttf'),
    italic: await readFile('assets/fonts/Literata-Italic.ttf'),
    semiBold: await readFile('assets/fonts/Literata-SemiBold.ttf'),
    fallbacks: await Promise.all(
      fallbackFonts.map(({ path }) => readFile(`node_modules/@expo-google-fonts/${path}`)),
    ),
  };
}
