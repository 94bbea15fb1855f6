import type { EndingSummary } from '@/domain/ending';
import { type Feeling, getFeelingLabels } from '@/domain/feeling';
import { formatLongDate } from '@/lib/dates';

/** The accessible name of a book on the shelf: title, author, finish date and feelings. */
export function describeEnding(ending: EndingSummary, feelings: Feeling[]): string {
  const labels = getFeelingLabels(feelings, ending.feelingIds);
  return [ending.title, ending.author, `finished ${formatLongDate(ending.finishedOn)}`, ...labels]
    .filter(Boolean)
    .join(', ');
}
