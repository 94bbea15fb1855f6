import { exportBytes, exportClosingLines, exportPdf } from './exportPdf';
import { getInkBounds, hasInkOnEdge } from './pixels';

async function exportImages(...closingLines: string[]) {
  const pages = await exportClosingLines(...closingLines);
  return pages.map((page) => page.images[0]);
}

it('prints Polish and Russian as text, and Japanese and Arabic as images', async () => {
  const closingLines = ['Zażółć', 'Конец', '終わり。', 'النهاية'];

  const { pages } = await exportPdf(closingLines.map((closingLine) => ({ closingLine })));

  expect(pages.map((page) => page.images.length)).toEqual([0, 0, 0, 1, 1]);
  expect([pages[1].lines[0].text, pages[2].lines[0].text]).toEqual(['Zażółć', 'Конец']);
});

it('rasterizes only the field that has a character missing from Literata', async () => {
  const { pages } = await exportPdf([{ title: '雪国' }]);

  expect(pages[1].images).toHaveLength(1);
  expect(pages[1].text).toContain('And the lamp went out. Ada Marsh');
});

it('draws a character of each script differently from a missing glyph', async () => {
  const unassignedCharacter = '\u0378';
  const characters = [unassignedCharacter, '終', '结', '끝', 'จ', 'ن', 'ס', 'अ', '🌙'];

  const images = await exportImages(...characters);

  expect(new Set(images.map((image) => image.pixelsBase64)).size).toBe(characters.length);
});

it('joins Arabic letters', async () => {
  const [joinedImage, isolatedImage] = await exportImages('النهاية', [...'النهاية'].join('\u200c'));

  expect(joinedImage.widthPx).toBeLessThan(0.9 * isolatedImage.widthPx);
});

it('draws the full stop of right-to-left text at the left', async () => {
  const [image] = await exportImages('انتهت الرحلة (2024).');

  const lineBounds = getInkBounds(image);
  const lineHeightPx = lineBounds.bottom - lineBounds.top;
  const leftGlyphBounds = getInkBounds(image, lineBounds.left + lineHeightPx / 5);
  expect(leftGlyphBounds.bottom - leftGlyphBounds.top).toBeLessThan(lineHeightPx / 4);
});

it('does not clip tall or stacked marks', async () => {
  const images = await exportImages('ที่สุดนี้', 'إِنَّهُۥ', 'र्द्ध्रूँ', `ن${'\u0651\u064b'.repeat(6)}`);

  expect(images.map(hasInkOnEdge)).toEqual([false, false, false, false]);
});

it('embeds images at 300 dpi', async () => {
  const [{ widthPx, left, right }] = await exportImages('終わり。');

  expect((widthPx / (right - left)) * 72).toBeCloseTo(300);
});

it('embeds images without an alpha mask', async () => {
  const source = (await exportBytes([{ closingLine: '終わり。' }])).toString('latin1');

  expect(source).toContain('/Subtype /Image');
  expect(source).not.toContain('/SMask');
});
