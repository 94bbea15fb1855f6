import { removeControlCharacters } from '@/domain/textField';
import { collapseWhitespace } from '@/lib/text';

const TAB_AS_SPACES = '    ';
/** Soft hyphen, word joiner, byte order mark and object replacement character. */
const NON_PRINTING_CHARACTERS = /[\u00ad\u2060\ufeff\ufffc]/g;

/** Keeps inner blank lines and every line's indentation. */
export function normalizeMultilineText(text: string): string {
  const lines = replaceUnsupportedCharacters(text)
    .split('\n')
    .map((line) => line.trimEnd());
  return lines.join('\n').replace(/^\n+/, '').trimEnd();
}

export function normalizeSingleLineText(text: string): string {
  return collapseWhitespace(replaceUnsupportedCharacters(text));
}

/** Literata lacks most of these characters, and one of them would rasterize its whole block. */
function replaceUnsupportedCharacters(text: string): string {
  const replacedText = text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\t', TAB_AS_SPACES)
    .replace(/[\u2000-\u2006\u205f]/g, ' ')
    .replaceAll('\u202f', '\u00a0')
    .replaceAll('\u2011', '-')
    .replace(NON_PRINTING_CHARACTERS, '');
  return removeControlCharacters(replacedText).normalize('NFC');
}
