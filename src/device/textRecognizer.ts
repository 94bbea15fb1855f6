import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { getLocales } from 'expo-localization';

import type { TextRecognition, TextRecognizer } from '@/services/textRecognizer';

/** Keyed by ISO 639 code. Each of these models also reads Latin text. */
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  zh: TextRecognitionScript.CHINESE,
  yue: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
  sa: TextRecognitionScript.DEVANAGARI,
};

function getDeviceScript(): TextRecognitionScript {
  const [{ languageCode }] = getLocales();
  return SCRIPTS_BY_LANGUAGE[languageCode ?? ''] ?? TextRecognitionScript.LATIN;
}

function recognizeText(photoUri: string): Promise<TextRecognition> {
  return MlKit.recognize(photoUri, getDeviceScript());
}

export const textRecognizer: TextRecognizer = { recognizeText };
