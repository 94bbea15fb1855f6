import { feelingLabelSchema, getFeelingKey } from '@/domain/feeling';

describe('getFeelingKey', () => {
  it.each([
    ['Тоска', 'тоска'],
    ['Żal', 'z\u0307al'],
    [' At  peace\u00a0', 'at peace'],
    ['Süß', 'SÜSS'],
    ['Νόστος', 'ΝΌΣΤΟΣ'],
    ['Wistful\u200b', 'wistful'],
    ['It’s over', "It's over"],
  ])('is equal for %j and %j', (first, second) => {
    expect(getFeelingKey(first)).toBe(getFeelingKey(second));
  });

  it.each([
    ['Żal', 'Zal'],
    ['Мой', 'Мои'],
    ['Kır', 'Kir'],
  ])('differs for %j and %j', (first, second) => {
    expect(getFeelingKey(first)).not.toBe(getFeelingKey(second));
  });
});

describe('feelingLabelSchema', () => {
  it.each([
    ['30 code points', true, '🍂'.repeat(30)],
    ['31 code points', false, 'a'.repeat(31)],
    ['only whitespace', false, ' \u00a0'],
  ])('for %s has success=%s', (_, expectedSuccess, label) => {
    expect(feelingLabelSchema.safeParse(label).success).toBe(expectedSuccess);
  });
});
