import { isChapterLabel } from '@/features/capture/lastPage/chapterLabel';

describe('isChapterLabel', () => {
  it.each([
    'Chapter XII',
    'CHAPTER TWENTY-ONE',
    'Chapter 9: The Return',
    'Chapter the Last',
    'Epilogue',
    'Book III',
    'Book II, Chapter 4',
    'Canto 33',
    'XIV',
    'Épilogue',
    'Troisième partie',
    'Zwölftes Kapitel',
    'Capítulo XVH',
    '第十二章',
    '제3장',
  ])('accepts "%s"', (header) => {
    expect(isChapterLabel(header)).toBe(true);
  });

  it.each([
    '',
    'The Book Thief',
    'Book of Days',
    'Part of the Furniture',
    'Canto General',
    'Civil',
    '1984',
    'Edith Marlowe',
  ])('rejects "%s"', (header) => {
    expect(isChapterLabel(header)).toBe(false);
  });
});
