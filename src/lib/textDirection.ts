export type TextDirection = 'ltr' | 'rtl';

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter, as in the Unicode bidirectional algorithm. */
export function getTextDirection(text: string): TextDirection {
  const firstLetter = LETTER.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
