import type { Bounds, PdfPage } from '../../support/readPdf';
import { exportClosingLines, PROSE } from './exportPdf';

const CAPTION_AND_FOOTER_LINE_COUNT = 5;

const getBodyLines = (page: PdfPage) => page.lines.slice(0, -CAPTION_AND_FOOTER_LINE_COUNT);
const getCenterX = ({ left, right }: Bounds) => (left + right) / 2;
const getWidth = ({ left, right }: Bounds) => right - left;

it('decreases the font size as the closing line lengthens', async () => {
  const pages = await exportClosingLines(...[1, 2, 5, 25].map((count) => PROSE.repeat(count)));

  const fontSizes = pages.map((page) => page.lines[0].fontSize);
  expect(fontSizes).toEqual([...new Set(fontSizes)].sort((a, b) => b - a));
});

it('centers each line of a short ending', async () => {
  const [page] = await exportClosingLines(PROSE);

  const centers = page.lines.map(getCenterX);
  expect(Math.max(...centers) - Math.min(...centers)).toBeLessThan(0.5);
});

it('balances the line lengths of a short ending', async () => {
  const [page] = await exportClosingLines('And then at last the old lamp went out.');

  expect(getBodyLines(page).map((line) => line.text)).toEqual([
    'And then at last the',
    'old lamp went out.',
  ]);
});

it('start-aligns a long ending', async () => {
  const [page] = await exportClosingLines(PROSE.repeat(5));

  expect(new Set(getBodyLines(page).map((line) => line.left)).size).toBe(1);
});

it('preserves a blank line', async () => {
  const [page] = await exportClosingLines('snow\n\n  then nothing');

  const [firstLine, lastLine] = getBodyLines(page);
  expect(lastLine.top - firstLine.top).toBeGreaterThan(2.5 * firstLine.fontSize);
});

it('preserves an indent', async () => {
  const [page] = await exportClosingLines('snow\n\n  then nothing');

  const [firstLine, lastLine] = getBodyLines(page);
  expect(lastLine.left - firstLine.left).toBeGreaterThan(4);
});

it('reduces the font size to keep lines of verse unwrapped', async () => {
  const verseLines = ['The tide went out and took the harbor lights along,', 'and we stayed.'];

  const [page] = await exportClosingLines(verseLines.join('\n'));

  expect(getBodyLines(page).map((line) => line.text)).toEqual(verseLines);
});

it('reduces the font size to keep a long word unbroken', async () => {
  const word = 'Donaudampfschifffahrtsgesellschaftskapitän';

  const [page] = await exportClosingLines(word);

  expect(page.lines[0].text).toBe(word);
});

it('keeps the line breaks of verse that fits at 8 pt', async () => {
  const [page] = await exportClosingLines('rain\n'.repeat(29));

  expect(getBodyLines(page)).toMatchObject(Array(29).fill({ text: 'rain', fontSize: 8 }));
});

it('joins verse with slashes when it overflows at 8 pt', async () => {
  const [page] = await exportClosingLines('rain\n'.repeat(30));

  expect(page.text).toContain(Array(30).fill('rain').join(' / '));
});

it('mirrors the wider inner margin on facing pages', async () => {
  const [leftPage, rightPage] = await exportClosingLines('Dusk.', 'Dusk.');

  const rightPageCenterX = getCenterX(rightPage.lines[0]);
  expect(rightPageCenterX).toBeGreaterThan(rightPage.width / 2 + 5);
  expect(getCenterX(leftPage.lines[0])).toBeCloseTo(leftPage.width - rightPageCenterX, 0);
});

it('applies kerning', async () => {
  const pages = await exportClosingLines('AV', 'A', 'V');

  const [pairWidth, firstWidth, secondWidth] = pages.map((page) => getWidth(page.lines[0]));
  expect(pairWidth).toBeLessThan(firstWidth + secondWidth - 1);
});

it.each([
  ['decomposed accents', 'Cafe\u0301', 'Café'],
  ['CRLF and a tab', 'snow\r\n\train', 'snow\n    rain'],
  ['a narrow no-break space', 'Fin\u202f!', 'Fin\u00a0!'],
  ['a no-break hyphen', 'half\u2011light', 'half-light'],
  ['non-printing characters', '\ufefftwi\u00adlight\u0000', 'twilight'],
  ['surrounding whitespace', ' \n  Dusk. \n\n', 'Dusk.'],
])('prints text with %s like clean text', async (_, typedText, cleanText) => {
  const [typedPage, , cleanPage] = await exportClosingLines(typedText, 'Odd page', cleanText);

  expect(typedPage.images).toEqual([]);
  expect(getBodyLines(typedPage)).toEqual(getBodyLines(cleanPage));
});
