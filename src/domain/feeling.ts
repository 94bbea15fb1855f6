import { z } from 'zod';

import {
  collapseWhitespace,
  foldCase,
  isBlank,
  normalizeApostrophes,
  removeInvisibleMarks,
} from '@/lib/text';

import { createSingleLineSchema } from './textField';

const MAX_LABEL_LENGTH = 30;

export const feelingLabelSchema = createSingleLineSchema(MAX_LABEL_LENGTH).refine(
  (label) => !isBlank(label),
  'Give the feeling a name',
);

export const feelingSchema = z.object({
  id: z.uuid(),
  label: feelingLabelSchema,
  isPreset: z.boolean(),
  isHidden: z.boolean(),
  sortOrder: z.int32().nonnegative(),
});
export type Feeling = z.infer<typeof feelingSchema>;

export interface FeelingWithCount extends Feeling {
  endingCount: number;
}

const PRESET_LABELS = [
  'Haunted',
  'Hopeful',
  'Heartbroken',
  'Peaceful',
  'Unsettled',
  'Grateful',
  'Bittersweet',
  'Stunned',
];

/** The ids are the same on every phone, so a backup's presets match those of a new install. */
export const PRESET_FEELINGS: Feeling[] = PRESET_LABELS.map((label, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index + 1}`,
  label,
  isPreset: true,
  isHidden: false,
  sortOrder: index,
}));

/** Returns a key that is equal for labels that are duplicates. The database stores it. */
export function getFeelingKey(label: string): string {
  const plainLabel = collapseWhitespace(normalizeApostrophes(removeInvisibleMarks(label)));
  return foldCase(plainLabel.normalize('NFD')).normalize('NFC');
}

export function findFeelingByLabel(feelings: Feeling[], label: string): Feeling | undefined {
  const key = getFeelingKey(label);
  return feelings.find((feeling) => getFeelingKey(feeling.label) === key);
}

/** Returns the feelings that `feelingIds` name, in that order, omitting unknown ids. */
export function selectFeelings(feelings: Feeling[], feelingIds: string[]): Feeling[] {
  return feelingIds.flatMap((id) => feelings.find((feeling) => feeling.id === id) ?? []);
}

export function getFeelingLabels(feelings: Feeling[], feelingIds: string[]): string[] {
  return selectFeelings(feelings, feelingIds).map(({ label }) => label);
}
