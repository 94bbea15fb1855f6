import { getTextDirection } from '@/lib/textDirection';

it.each([
  ['انتهت الرحلة (2024).', 'rtl'],
  ['«1948» סוף', 'rtl'],
  ['The word was سلام.', 'ltr'],
  ['2024', 'ltr'],
])('getTextDirection(%j) is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
