import fc from 'fast-check';

import { normalizeClosingLine } from '@/domain/ending';

describe('normalizeClosingLine', () => {
  it.each([
    ['trims a single line', '  The end. \n', 'The end.'],
    ['preserves blank lines and indents', 'snow\n\n  then nothing', 'snow\n\n  then nothing'],
    ['preserves the indent of a first verse line', '\n\n  snow\nfalls', '  snow\nfalls'],
    ['unifies line breaks', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['removes control characters', 'a\u0000b\u0007', 'ab'],
    ['composes accents', 'e\u0301', 'é'],
  ])('%s', (_, text, expectedText) => {
    expect(normalizeClosingLine(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    const unit = fc.constantFrom(...' \n\r\t\u0000\u0301\u2028e');

    fc.assert(
      fc.property(fc.string({ unit }).map(normalizeClosingLine), (text) => {
        expect(normalizeClosingLine(text)).toBe(text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
