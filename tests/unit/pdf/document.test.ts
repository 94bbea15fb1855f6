import { exportBytes, exportPdf } from './exportPdf';

it('has a title page and one page per entry, in the given order', async () => {
  const { pages } = await exportPdf(['C', 'B', 'A'].map((closingLine) => ({ closingLine })));

  expect(pages.map((page) => page.lines[0].text)).toEqual(['Book of Endings', 'C', 'B', 'A']);
});

it.each([
  [['2026-01-01', '2024-12-31'], 'The last lines of 2 books 2024 – 2026'],
  [['2026-06-01'], 'The last lines of 1 book 2026'],
])('prints the count and years of %j on the title page', async (dates, expectedText) => {
  const { pages } = await exportPdf(dates.map((finishedOn) => ({ finishedOn })));

  expect(pages[0].text).toBe(`Book of Endings ${expectedText}`);
});

it('prints each field of an entry and the page number', async () => {
  const { pages } = await exportPdf([{}]);

  expect(pages[1].lines.map((line) => line.text)).toEqual([
    'And the lamp went out.',
    'The Lamp',
    'Ada Marsh',
    'Bittersweet · Haunted',
    'Finished 28 December 2026',
    '2',
  ]);
});

it('omits a null author', async () => {
  const { pages } = await exportPdf([{ author: null }]);

  expect(pages[1].text).toContain('The Lamp Bittersweet');
});

it.each([
  ['A5', 419.53, 595.28],
  ['A4', 595.28, 841.89],
  ['Letter', 612, 792],
] as const)('sizes every page as %s', async (paperSize, width, height) => {
  const { pages } = await exportPdf([{}], paperSize);

  expect(pages).toMatchObject([
    { width, height },
    { width, height },
  ]);
});

it('bookmarks each ending by its title', async () => {
  const { bookmarks } = await exportPdf([{ title: 'Dusk' }, { title: '雪国' }]);

  expect(bookmarks).toEqual([
    { title: 'Dusk', pageNumber: 2 },
    { title: '雪国', pageNumber: 3 },
  ]);
});

it('treats PDF syntax in an entry as text', async () => {
  const text = ') Tj ET \\ (endstream %%EOF';

  const { pages, bookmarks } = await exportPdf([{ title: text, closingLine: `終 ${text}` }]);

  expect(pages[1].text).toContain(text);
  expect(bookmarks[0].title).toBe(text);
});

it('has the title and creator in its metadata', async () => {
  const { metadata } = await exportPdf([{}]);

  expect(metadata).toMatchObject({ Title: 'Book of Endings', Creator: 'Lastleaf' });
});

it('has no author or custom field in its metadata', async () => {
  const { metadata } = await exportPdf([{}]);

  expect(metadata).not.toHaveProperty('Author');
  expect(metadata).not.toHaveProperty('Custom');
});

it('embeds the three Literata fonts and references no other', async () => {
  const source = (await exportBytes([{}])).toString('latin1');

  expect(new Set(source.match(/(?<=\/BaseFont \/(\w+\+)?)[\w-]+$/gm))).toEqual(
    new Set(['Literata-Regular', 'Literata-Italic', 'Literata-SemiBold']),
  );
  expect(source.match(/\/FontFile2/g)).toHaveLength(3);
});
