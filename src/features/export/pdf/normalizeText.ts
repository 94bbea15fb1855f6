import { collapseWhitespace } from '@/lib/text';

const TAB_AS_SPACES = '    ';

// Literata lacks most of these characters, and one of them would rasterize its whole block.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n'],
  [/\t/g, TAB_AS_SPACES],
  [/[\u2000-\u2006\u205f]/g, ' '],
  [/\u202f/g, '\u00a0'],
  [/\u2011/g, '-'],
  // Non-printing: control characters, soft hyphen, word joiner, byte order mark, object marker.
  [/[^\n -~\u00a0-\uffff]|[\u00ad\u2060\ufeff\ufffc]/g, ''],
];

/** Keeps inner blank lines and every line's indentation. */
export function normalizeMultilineText(text: string): string {
  const lines = replaceCharacters(text)
    .split('\n')
    .map((line) => line.trimEnd());
  return lines.join('\n').replace(/^\n+/, '').trimEnd();
}

export function normalizeSingleLineText(text: string): string {
  return collapseWhitespace(replaceCharacters(text));
}

function replaceCharacters(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).normalize('NFC');
}
