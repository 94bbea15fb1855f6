// U+2212 is the minus sign; U+30FC is what a Japanese keyboard enters for a hyphen.
const SEPARATOR_PATTERN = /[\s.\p{Pd}\p{Cf}\u2212\u30fc]/gu;
// Captures an ISBN-13 before an optional five-digit add-on, or an ISBN-10.
const ISBN_PATTERN = /^(?:ISBN(?:1[03])?:?)?(?:(97[89]\d{9}[\dX])(?:\d{5})?|(\d{9}[\dX]))$/;
const PRINTED_MUSIC_PREFIX = '9790';

function matchIsbnPattern(text: string): RegExpExecArray | null {
  return ISBN_PATTERN.exec(text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase());
}

function appendIsbn13CheckDigit(twelveDigits: string): string {
  const weightedSum = Array.from(twelveDigits, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${twelveDigits}${(10 - (weightedSum % 10)) % 10}`;
}

function isValidIsbn13(isbn: string): boolean {
  if (isbn.startsWith(PRINTED_MUSIC_PREFIX)) return false;
  return appendIsbn13CheckDigit(isbn.slice(0, -1)) === isbn;
}

function isValidIsbn10(isbn: string): boolean {
  const digits = Array.from(isbn, (character) => (character === 'X' ? 10 : Number(character)));
  return digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
}

/** Returns the ISBN-13 of a scanned or typed ISBN, or null when `text` is not a valid ISBN. */
export function parseIsbn(text: string): string | null {
  const [, isbn13, isbn10] = matchIsbnPattern(text) ?? [];
  if (isbn13 && isValidIsbn13(isbn13)) return isbn13;
  if (isbn10 && isValidIsbn10(isbn10)) return appendIsbn13CheckDigit(`978${isbn10.slice(0, -1)}`);
  return null;
}

/** True when `text` has the form of an ISBN but is not a valid one. */
export function isMistypedIsbn(text: string): boolean {
  return matchIsbnPattern(text) !== null && parseIsbn(text) === null;
}
