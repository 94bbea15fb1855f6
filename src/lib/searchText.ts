import { collapseWhitespace, foldCase } from './text';

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks in other scripts,
// such as Devanagari vowel signs, distinguish words and are kept.
const DIACRITICS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const APOSTROPHES_AND_FORMAT_CHARACTERS = /['’ʼ\p{Cf}]/gu;
const PUNCTUATION = /\p{P}/gu;

/** Letters that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
};

/** Reduces `text` to lower-case words without accents or punctuation. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(
    foldCase(text.normalize('NFKD'))
      .replace(DIACRITICS, '')
      .replace(/[ıłøđðæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
      .replace(APOSTROPHES_AND_FORMAT_CHARACTERS, '')
      .replace(PUNCTUATION, ' ')
      .normalize('NFC'),
  );
}

export function listSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}
