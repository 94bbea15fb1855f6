import { hasDuplicates } from '@/lib/arrays';

import type { Ending } from './ending';
import { type Feeling, findFeelingByLabel, getFeelingKey, PRESET_FEELINGS } from './feeling';

/** Everything that a backup holds. `feelings` are in `sortOrder`; `endings` are in shelf order. */
export interface Journal {
  feelings: Feeling[];
  endings: Ending[];
}

function isUnchangedPreset(feeling: Feeling): boolean {
  return (
    !feeling.isHidden &&
    PRESET_FEELINGS.some(({ id, label }) => id === feeling.id && label === feeling.label)
  );
}

/** Gives each unchanged preset its imported label and visibility, unless labels would collide. */
function applyPresetChanges(existing: Feeling[], imported: Feeling[]): Feeling[] {
  const changed = existing.map((feeling) => {
    const source = imported.find(({ id }) => id === feeling.id);
    if (!source || !isUnchangedPreset(feeling)) return feeling;
    return { ...feeling, label: source.label, isHidden: source.isHidden };
  });
  return hasDuplicates(changed.map(({ label }) => getFeelingKey(label))) ? existing : changed;
}

/**
 * Matches each imported feeling to an existing one by id, then by label, and appends the rest.
 * Returns all feelings, and the imported endings with their `feelingIds` remapped.
 */
export function mergeFeelings(existingFeelings: Feeling[], imported: Journal): Journal {
  const feelings = [...applyPresetChanges(existingFeelings, imported.feelings)];
  const matchedIds = new Map<string, string>();

  for (const { id, label, sortOrder } of imported.feelings) {
    const match =
      feelings.find((feeling) => feeling.id === id) ?? findFeelingByLabel(feelings, label);
    if (match) {
      matchedIds.set(id, match.id);
      continue;
    }
    const nextSortOrder = Math.max(sortOrder, (feelings.at(-1)?.sortOrder ?? 0) + 1);
    feelings.push({ id, label, isPreset: false, isHidden: false, sortOrder: nextSortOrder });
  }

  const endings = imported.endings.map((ending) => ({
    ...ending,
    feelingIds: [...new Set(ending.feelingIds.map((id) => matchedIds.get(id) ?? id))],
  }));
  return { feelings, endings };
}
