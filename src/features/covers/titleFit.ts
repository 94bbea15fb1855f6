import { truncateText } from '@/lib/text';

const FULL_WIDTH_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uff60]/;
const WIDE_LETTER = /[\p{Lu}mw]/u;
const BASIC_LATIN_LETTER = /[a-z]/;
const NARROW_CHARACTER = /[iIjlft .,:;'’-]/;
const VERTICAL_FORMS: Record<string, string> = { ー: '｜', '…': '︙' };

export function isFullWidthText(text: string): boolean {
  const characters = Array.from(text);
  const fullWidthCount = characters.filter((character) =>
    FULL_WIDTH_CHARACTER.test(character),
  ).length;
  return fullWidthCount > characters.length / 2;
}

function estimateCharacterEms(character: string): number {
  if (FULL_WIDTH_CHARACTER.test(character)) return 1;
  if (NARROW_CHARACTER.test(character)) return 0.36;
  if (WIDE_LETTER.test(character)) return 0.88;
  return BASIC_LATIN_LETTER.test(character) ? 0.6 : 0.68;
}

/** Estimates the width of `text` in Literata SemiBold, erring on the wide side. */
export function estimateTextEms(text: string): number {
  return Array.from(text).reduce((ems, character) => ems + estimateCharacterEms(character), 0);
}

export function clampFontSize(fontSize: number, maxFontSize: number, minScale: number): number {
  return Math.max(maxFontSize * minScale, Math.min(maxFontSize, fontSize));
}

/** Returns the largest font size at which no word breaks and `title` needs about three lines. */
export function fitCoverTitle(title: string, lineWidth: number, maxFontSize: number): number {
  const words = isFullWidthText(title) ? Array.from(title) : title.split(/[\s-]/);
  const lineEms = Math.max(...words.map(estimateTextEms), estimateTextEms(title) / 3);
  return clampFontSize(lineWidth / lineEms, maxFontSize, 0.62);
}

/** Puts each of at most `maxLength` characters on its own line. */
export function stackCharacters(title: string, maxLength: number): string {
  return Array.from(truncateText(title.replaceAll(' ', ''), maxLength))
    .map((character) => VERTICAL_FORMS[character] ?? character)
    .join('\n');
}
