import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { PdfFonts } from '@/services/pdfFonts';

import { readFileBytes } from './fileSystem';

/** Reads the font files that the native projects link for on-screen text. */
export async function loadPdfFonts(): Promise<PdfFonts> {
  const [regular, italic, semiBold] = await Promise.all([
    readLinkedFont('Literata-Regular.ttf'),
    readLinkedFont('Literata-Italic.ttf'),
    readLinkedFont('Literata-SemiBold.ttf'),
  ]);
  return { regular, italic, semiBold };
}

async function readLinkedFont(fileName: string): Promise<Uint8Array> {
  // Relative to the APK's assets directory on Android, and to the main bundle on iOS.
  const assetPath = Platform.OS === 'android' ? `fonts/${fileName}` : fileName;
  return readFileBytes(BlobUtil.fs.asset(assetPath));
}
