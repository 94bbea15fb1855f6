import fc from 'fast-check';

import { wrapText } from '@/features/export/pdf/wrapText';

const SEED = 7;

const textArbitrary = fc.string({ unit: fc.constantFrom(...'abcdef  -/.(\n'), size: 'medium' });
const optionsArbitrary = fc.record({
  maxWidth: fc.integer({ min: 1, max: 30 }),
  isBalanced: fc.boolean(),
  measureWidth: fc.constant((text: string) => text.length),
});

function assertProperty(assertion: (...parameters: Parameters<typeof wrapText>) => void) {
  fc.assert(fc.property(textArbitrary, optionsArbitrary, assertion), { seed: SEED, numRuns: 500 });
}

it('preserves every visible character in order', () => {
  assertProperty((text, options) => {
    const { lines } = wrapText(text, options);

    expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
});

it('returns no line wider than maxWidth', () => {
  assertProperty((text, options) => {
    const { lines } = wrapText(text, options);

    expect(lines.filter((line) => line.length > options.maxWidth)).toEqual([]);
  });
});

it('adds no line when balancing', () => {
  assertProperty((text, options) => {
    const { lines } = wrapText(text, { ...options, isBalanced: true });

    expect(lines).toHaveLength(wrapText(text, { ...options, isBalanced: false }).lines.length);
  });
});
