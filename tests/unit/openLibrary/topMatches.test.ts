import { selectTopMatches } from '@/api/openLibrary/topMatches';

const MATCH = {
  title: 'Salt',
  authors: ['Ada Reed'],
  firstYear: null,
  coverId: null,
  workKey: '/works/OL1W',
  isbn: null,
};

it('merges matches with the same workKey and different titles', () => {
  const matches = selectTopMatches([MATCH, { ...MATCH, title: 'Salt: A Novel', coverId: 9 }]);

  expect(matches).toEqual([{ ...MATCH, coverId: 9 }]);
});
