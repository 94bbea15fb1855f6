import type { EndingSummary } from '@/domain/ending';
import { getSpineSize } from '@/features/covers/spineSize';
import { getYear } from '@/lib/dates';
import type { Settings } from '@/state/settings';
import { spacing } from '@/theme/metrics';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COVER_WIDTH = 112;

export const BOOK_GAPS = { covers: spacing.lg, spines: spacing.xxs } as const;

export interface ShelfLayout {
  view: Settings['shelfView'];
  rowWidth: number;
  coverWidth: number;
}

interface YearRow {
  type: 'year';
  key: string;
  year: string;
  bookCount: number;
}

interface BookRow {
  type: ShelfLayout['view'];
  key: string;
  endings: EndingSummary[];
}

export type ShelfListRow = YearRow | BookRow;

export function getShelfLayout(view: ShelfLayout['view'], screenWidth: number): ShelfLayout {
  const rowWidth = screenWidth - 2 * spacing.gutter;
  const gap = BOOK_GAPS.covers;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((rowWidth + gap) / (PREFERRED_COVER_WIDTH + gap)),
  );
  return { view, rowWidth, coverWidth: Math.floor((rowWidth + gap) / columnCount - gap) };
}

/** Packs `endings`, which are in shelf order, into rows. Each year starts with a heading row. */
export function buildShelfRows(
  endings: EndingSummary[],
  { view, rowWidth, coverWidth }: ShelfLayout,
): ShelfListRow[] {
  const rows: ShelfListRow[] = [];
  let yearRow: YearRow | undefined;
  let rowEndings: EndingSummary[] = [];
  let freeWidth = 0;

  for (const ending of endings) {
    const year = getYear(ending.finishedOn);
    if (yearRow?.year !== year) {
      yearRow = { type: 'year', key: year, year, bookCount: 0 };
      rows.push(yearRow);
      freeWidth = 0;
    }
    const bookWidth = view === 'covers' ? coverWidth : getSpineSize(ending.title).width;
    if (bookWidth > freeWidth) {
      rowEndings = [];
      rows.push({ type: view, key: ending.id, endings: rowEndings });
      freeWidth = rowWidth;
    }
    rowEndings.push(ending);
    yearRow.bookCount++;
    freeWidth -= bookWidth + BOOK_GAPS[view];
  }
  return rows;
}

export function findEndingRowIndex(rows: ShelfListRow[], endingId: string): number {
  return rows.findIndex(
    (row) => row.type !== 'year' && row.endings.some(({ id }) => id === endingId),
  );
}
