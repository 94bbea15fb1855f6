import { NotoEmoji_400Regular } from '@expo-google-fonts/noto-emoji/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSerifHebrew_400Regular } from '@expo-google-fonts/noto-serif-hebrew/400Regular';
import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';
import { Asset } from 'expo-asset';

import type { PdfFonts } from '@/services/pdfFonts';

import literataItalic from '../../assets/fonts/Literata-Italic.ttf';
import literataRegular from '../../assets/fonts/Literata-Regular.ttf';
import literataSemiBold from '../../assets/fonts/Literata-SemiBold.ttf';

// These replace the phone's system fonts, which CanvasKit lacks.
const FALLBACK_FONT_ASSETS = [
  NotoSerifJP_400Regular,
  NotoSansSC_400Regular,
  NotoSansKR_400Regular,
  NotoSansThai_400Regular,
  NotoNaskhArabic_400Regular,
  NotoSerifHebrew_400Regular,
  NotoSansDevanagari_400Regular,
  NotoEmoji_400Regular,
];

export async function loadPdfFonts(): Promise<PdfFonts> {
  const [regular, italic, semiBold, fallbacks] = await Promise.all([
    fetchFont(literataRegular),
    fetchFont(literataItalic),
    fetchFont(literataSemiBold),
    Promise.all(FALLBACK_FONT_ASSETS.map(fetchFont)),
  ]);
  return { regular, italic, semiBold, fallbacks };
}

async function fetchFont(assetModule: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
