import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { z } from 'zod';

import type { PdfFonts } from '@/services/pdfFonts';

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
  const { fs } = ReactNativeBlobUtil;
  // Relative to the APK's assets directory on Android, and to the main bundle on iOS.
  const assetPath = Platform.OS === 'android' ? `fonts/${fileName}` : fileName;
  return fromBase64(z.string().parse(await fs.readFile(fs.asset(assetPath), 'base64')));
}
