export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes soft hyphens, zero-width spaces and direction marks. The joiners affect spelling and stay. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Reverts the curly apostrophes that a phone's keyboard substitutes. */
export function normalizeApostrophes(text: string): string {
  return text.replace(/[‘’]/g, "'");
}

/** True when `text` has only whitespace and format characters. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}]/u.test(text);
}

/**
 * Unicode case folding. The round trip through upper case equates ß with ss; it skips the Turkish
 * dotless ı, which is a different letter from i.
 */
export function foldCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ı]+/g, (part) => part.toUpperCase().toLowerCase())
    .replaceAll('ς', 'σ');
}

/** Formats `count` with a regular English noun: "1 ending", "5,000 endings". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Shortens `text` to at most `maxLength` code points, ending it with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}
