import { getBookKey } from '@/domain/book';
import { filterEndings } from '@/features/shelf/filterEndings';

function countMatches(searchText: string, title: string, author: string | null) {
  return filterEndings([{ bookKey: getBookKey({ title, author }), feelingIds: [] }], {
    feelingId: null,
    searchText,
  }).length;
}

describe('filterEndings', () => {
  it.each([
    ['stanislaw', 'Solaris', 'Stanisław Lem'],
    ['moby dick', 'Moby-Dick', null],
    ["handmaid's", 'The Handmaid’s Tale', null],
    ['  austen   EMMA ', 'Emma', 'Jane Austen'],
    ['федор', 'Идиот', 'Фёдор Достоевский'],
    ['猫', '吾輩は猫である', null],
    ['grass', 'Die Blechtrommel', 'Günter Graß'],
    ['kirmizi', 'Benim Adım Kırmızı', null],
  ])('matches %j to %j', (searchText, title, author) => {
    expect(countMatches(searchText, title, author)).toBe(1);
  });

  it('requires every word', () => {
    expect(countMatches('emma bronte', 'Emma', 'Jane Austen')).toBe(0);
  });
});
