import { getSpineSize } from '@/features/covers/spineSize';
import { BOOK_GAPS, buildShelfRows, getShelfLayout } from '@/features/shelf/shelfRows';

import { createSampleJournal } from '../../../dev/samples/sampleJournal';

const SUMMARIES = createSampleJournal(300).endings.map(({ book, ...ending }) => ({
  ...book,
  ...ending,
}));

function listBookRows(view, screenWidth: number) {
  return buildShelfRows(SUMMARIES, getShelfLayout(view, screenWidth)).filter(
    ({ type }) => type !== 'year',
  );
}

describe('buildShelfRows', () => {
  it.each([
    [320, 3],
    [390, 3],
    [411.43, 3],
    [820, 6],
  ])('at width %d puts %i covers in a row', (screenWidth, expectedCount) => {
    expect(listBookRows('covers', screenWidth)[0].endings).toHaveLength(expectedCount);
  });

  it.each(['covers', 'spines'])('lists every ending once and in order as %s', (view) => {
    expect(listBookRows(view, 390).flatMap(({ endings }) => endings)).toEqual(SUMMARIES);
  });

  it.each([320, 390, 820])(
    'keeps each row of spines within the gutters at width %i',
    (screenWidth) => {
      const rowWidths = listBookRows('spines', screenWidth).map(({ endings }) =>
        endings.reduce(
          (width, { title }) => width + getSpineSize(title).width + BOOK_GAPS.spines,
          -BOOK_GAPS.spines,
        ),
      );

      expect(Math.max(...rowWidths)).toBeLessThanOrEqual(screenWidth - 40);
    },
  );

  it('starts each year with a heading and a new row', () => {
    const endings = ['2024-01-01', '2023-12-31', '2023-01-01'].map((finishedOn, index) => ({
      ...SUMMARIES[index],
      finishedOn,
    }));

    expect(buildShelfRows(endings, getShelfLayout('covers', 390))).toMatchObject([
      { year: '2024', bookCount: 1 },
      { endings: endings.slice(0, 1) },
      { year: '2023', bookCount: 2 },
      { endings: endings.slice(1) },
    ]);
  });
});
