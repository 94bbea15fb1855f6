import fc from 'fast-check';

import { isMistypedIsbn, parseIsbn } from '@/features/lookup/isbn';

const ISBN = '9780141439518';

describe('parseIsbn', () => {
  it.each([
    ['digits only', ISBN],
    ['hyphens', '978-0-14-143951-8'],
    ['the ten-digit form', '0-14-143951-3'],
    ['spaces', ' 9 780141\u00a0439518\n'],
    ['periods', '978.0.14.143951.8'],
    ['Unicode dashes', '978\u20110\u201314\u2014143951\u22128'],
    ['a label', 'isbn 9780141439518'],
    ['an ISBN-13 label', 'ISBN-13: 978-0141439518'],
    ['an ISBN-10 label', 'ISBN 10 0141439513'],
    ['full-width characters', 'ＩＳＢＮ：９７８ー０－１４－１４３９５１－８'],
    ['invisible marks', '\ufeffISBN-13 \u200f : \u200e 978\u00ad0141439518\u200b'],
    ['a five-digit add-on', '9780141439518 51299'],
  ])('accepts %s', (_description, text) => {
    expect(parseIsbn(text)).toBe(ISBN);
  });

  it.each(['0-8044-2957-X', '080442957x'])('converts the check character in %s', (text) => {
    expect(parseIsbn(text)).toBe('9780804429573');
  });

  it('accepts the 979 prefix', () => {
    expect(parseIsbn('979-10-90636-07-1')).toBe('9791090636071');
  });

  it('does not read the first digits of an ISBN-10 as part of the label', () => {
    expect(parseIsbn('ISBN 1338099132')).toBe('9781338099133');
  });

  it.each([
    ['empty text', ''],
    ['a numeric title', '1984'],
    ['an incorrect ISBN-10 check digit', '0141439514'],
    ['printed music', '9790260000438'],
    ['a product EAN', '4006381333931'],
    ['a UPC', '036000291452'],
    ['an extra digit', `${ISBN}1`],
    ['a title that contains an ISBN', `Notes on ${ISBN}`],
  ])('rejects %s', (_description, text) => {
    expect(parseIsbn(text)).toBeNull();
  });

  it('rejects any single incorrect digit', () => {
    const property = fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digits = Array.from(ISBN, Number);
      digits[index] = (digits[index] + offset) % 10;

      expect(parseIsbn(digits.join(''))).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('isMistypedIsbn', () => {
  it.each([
    '978-0-14-143951-9',
    '0-14-143951-4',
    '978014143951X',
    'ISBN-13: 9780141439519',
    '９７８０１４１４３９５１９',
  ])('is true for %s', (text) => {
    expect(isMistypedIsbn(text)).toBe(true);
  });

  it.each(['978-0-14-143951-8', '1984', 'Catch-22'])('is false for %s', (text) => {
    expect(isMistypedIsbn(text)).toBe(false);
  });
});
