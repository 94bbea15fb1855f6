import type { PdfPage } from '../../support/readPdf';
import { buildEntry, exportPdf, PROSE, repeatToLength } from './exportPdf';
import { hasInkOnEdge } from './pixels';

const MIN_MARGIN_POINTS = 36;
const VERSE = Array.from({ length: 200 }, (_, index) => `line ${index}`).join('\n');

function buildLongestEntry(text: string) {
  return buildEntry({
    closingLine: repeatToLength(text, 2000),
    title: repeatToLength(text, 300),
    author: repeatToLength(text, 200),
    feelingLabels: Array(5).fill(repeatToLength(text, 30)),
  });
}

/** Returns the lines and images that enter a margin or overlap the one above. */
function findMisplacedBounds({ lines, images, width, height }: PdfPage) {
  return [...lines, ...images]
    .map(({ left, right, top, bottom }) => ({ left, right, top, bottom }))
    .sort((a, b) => a.top - b.top)
    .filter(
      ({ left, right, top, bottom }, index, sortedBounds) =>
        Math.min(left, top, width - right, height - bottom) < MIN_MARGIN_POINTS ||
        top < (sortedBounds[index - 1]?.bottom ?? 0),
    );
}

const removeSeparators = (text: string) => text.replace(/[\s/·]/g, '');

describe.each(['A5', 'A4', 'Letter'] as const)('on %s', (paperSize) => {
  it.each([
    ['2,000 characters', buildEntry({ closingLine: repeatToLength(PROSE, 2000) })],
    ['200 verse lines', buildEntry({ closingLine: VERSE })],
    ['a 300-character title', buildEntry({ title: repeatToLength(PROSE, 300) })],
    ['every field at its limit', buildLongestEntry(PROSE)],
    ['every field as one word', buildLongestEntry('WMf)')],
  ])('prints all of %s within the margins of one page', async (_, entry) => {
    const { pageCount, pages } = await exportPdf([entry], paperSize);

    const expectedText = [entry.closingLine, entry.title, entry.author, ...entry.feelingLabels];
    expect(pageCount).toBe(2);
    expect(removeSeparators(pages[1].text)).toContain(removeSeparators(expectedText.join('')));
    expect(findMisplacedBounds(pages[1])).toEqual([]);
  });

  it.each([
    ['Japanese', '雨は静かに降り続いた。'],
    ['emoji', '🌙'],
    ['mixed-script verse with long words', `終 🌙 نهاية\n\n${'W'.repeat(90)}\n`],
  ])('fits every field of %s at its limit without clipping', async (_, text) => {
    const { pageCount, pages } = await exportPdf([buildLongestEntry(text)], paperSize);

    expect(pageCount).toBe(2);
    expect(pages[1].images.map(hasInkOnEdge)).toEqual([false, false, false, false]);
    expect(findMisplacedBounds(pages[1])).toEqual([]);
  });
});
