import { type CalendarDate, getYear } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export const BOOK_TITLE = 'Book of Endings';

export function formatSubtitle(entryCount: number): string {
  return `The last lines of ${formatCount(entryCount, 'book')}`;
}

export function formatYearRange(entries: readonly { finishedOn: CalendarDate }[]): string {
  const years = [...new Set(entries.map((entry) => getYear(entry.finishedOn)))].sort();
  return years.length > 1 ? `${years[0]} – ${years.at(-1)}` : years.join('');
}
