import type { Book } from '@/domain/book';
import { type Draft, draftSchema, type Ending } from '@/domain/ending';
import { type Feeling, PRESET_FEELINGS } from '@/domain/feeling';

export const [HAUNTED, HOPEFUL] = PRESET_FEELINGS.map(({ id }) => id);

let idCount = 0;

export function createId(): string {
  return `aaaaaaaa-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export type EndingOverrides = Partial<Omit<Ending, 'book'> & Book>;

export function buildEnding({
  id = createId(),
  closingLine = 'And the lamp went out.',
  feelingIds = [HAUNTED],
  finishedOn = '2024-03-01',
  savedAt = '2024-03-01T12:00:00.000Z',
  updatedAt = savedAt,
  ...book
}: EndingOverrides = {}): Ending {
  return {
    id,
    book: {
      title: 'The Lamp',
      author: 'Ada Wren',
      isbn: null,
      olWorkKey: null,
      coverId: null,
      source: 'manual',
      ...book,
    },
    closingLine,
    feelingIds,
    finishedOn,
    savedAt,
    updatedAt,
  };
}

export function buildDraft(overrides: EndingOverrides = {}): Draft {
  return draftSchema.parse(buildEnding(overrides));
}

export function buildCustomFeeling(label: string, sortOrder = PRESET_FEELINGS.length): Feeling {
  return { id: createId(), label, isPreset: false, isHidden: false, sortOrder };
}
