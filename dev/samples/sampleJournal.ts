import { subHours } from 'date-fns/subHours';

import type { Ending } from '@/domain/ending';
import { findFeelingByLabel, PRESET_FEELINGS } from '@/domain/feeling';
import type { Journal } from '@/domain/journal';
import { getCyclicItem } from '@/lib/arrays';
import { toCalendarDate } from '@/lib/dates';

import { SAMPLE_ENDINGS } from './sampleEndings';

const HOURS_BETWEEN_SAMPLES = 24 * 24 + 7;
/** Beyond the samples the dates are closer, so that 5,000 endings span about 30 years. */
const HOURS_BETWEEN_VOLUMES = 49;

function createSampleEnding(index: number): Ending {
  const { closingLine, feelingLabels, ...book } = getCyclicItem(SAMPLE_ENDINGS, index);
  const volumeNumber = Math.floor(index / SAMPLE_ENDINGS.length) + 1;
  const sampleCount = Math.min(index, SAMPLE_ENDINGS.length);
  const ageHours =
    sampleCount * HOURS_BETWEEN_SAMPLES + (index - sampleCount) * HOURS_BETWEEN_VOLUMES;
  const savedAt = subHours(new Date(new Date().getFullYear() - 1, 11, 28, 23, 14), ageHours);
  const volume = { title: `${book.title}, Volume ${volumeNumber}`, isbn: null, olWorkKey: null };

  return {
    id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
    book: { ...book, ...(volumeNumber > 1 && volume), source: 'typed' },
    closingLine,
    feelingIds: feelingLabels.flatMap(
      (label) => findFeelingByLabel(PRESET_FEELINGS, label)?.id ?? [],
    ),
    finishedOn: toCalendarDate(savedAt),
    savedAt: savedAt.toISOString(),
    updatedAt: savedAt.toISOString(),
  };
}

/** Returns `endingCount` endings with fixed ids. The samples repeat as further volumes. */
export function createSampleJournal(endingCount: number): Journal {
  return {
    feelings: PRESET_FEELINGS,
    endings: Array.from({ length: endingCount }, (_, index) => createSampleEnding(index)),
  };
}
