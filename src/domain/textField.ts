import { z } from 'zod';

import { collapseWhitespace, countCodePoints, formatCount } from '@/lib/text';

/** A paste can contain control characters, and SQLite drivers truncate a string at U+0000. */
export function removeControlCharacters(text: string): string {
  return text.replace(/(?!\s)\p{Cc}/gu, '');
}

export function formatExcessLength(text: string, maxLength: number): string {
  const excessLength = countCodePoints(text) - maxLength;
  return `${formatCount(excessLength, 'character')} over the limit of ${maxLength.toLocaleString('en')}`;
}

/** A one-line text of at most `maxLength` code points, with its whitespace collapsed. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => collapseWhitespace(removeControlCharacters(text)).normalize('NFC'))
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) => formatExcessLength(String(input), maxLength),
    });
}
