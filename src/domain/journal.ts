import type { Ending } from './ending';
import {
  type Feeling,
  type FeelingWithCount,
  findFeelingByLabel,
  PRESET_FEELINGS,
} from './feeling';

/** Everything that a backup holds. `feelings` are in `sortOrder`; `endings` are in shelf order. */
export interface Journal {
  feelings: Feeling[];
  endings: Ending[];
}

function isUnusedDefaultPreset(feeling: FeelingWithCount): boolean {
  const hasDefaultLabel = PRESET_FEELINGS.some(
    ({ id, label }) => id === feeling.id && label === feeling.label,
  );
  return hasDefaultLabel && !feeling.isHidden && feeling.endingCount === 0;
}

/** Copies the label and visibility of each of `changes`, omitting those whose label is in use. */
function applyPresetChanges(existing: Feeling[], changes: Feeling[]): Feeling[] {
  const feelings = existing.map((feeling) => {
    const { label, isHidden } = changes.find(({ id }) => id === feeling.id) ?? feeling;
    return { ...feeling, label, isHidden };
  });
  const conflict = changes.find(({ id, label }) =>
    findFeelingByLabel(
      feelings.filter((other) => other.id !== id),
      label,
    ),
  );
  if (!conflict) return feelings;
  return applyPresetChanges(
    existing,
    changes.filter((change) => change !== conflict),
  );
}

/** A preset has the same id on every phone, whatever it was renamed to, so only its label counts. */
function findMatchingFeeling(feelings: Feeling[], imported: Feeling): Feeling | undefined {
  const sameCustomFeeling = feelings.find(({ id, isPreset }) => !isPreset && id === imported.id);
  return sameCustomFeeling ?? findFeelingByLabel(feelings, imported.label);
}

/**
 * Returns the existing feelings followed by the imported ones that match none, and the imported
 * endings with their `feelingIds` remapped. No label of an existing ending changes.
 */
export function mergeFeelings(
  existing: FeelingWithCount[],
  imported: Journal,
  createUuid: () => string,
): Journal {
  const unusedPresetIds = existing.filter(isUnusedDefaultPreset).map(({ id }) => id);
  const presetChanges = imported.feelings.filter(({ id }) => unusedPresetIds.includes(id));
  const feelings = applyPresetChanges(existing, presetChanges);

  function appendFeeling({ id, label, sortOrder }: Feeling): Feeling {
    const feeling = {
      id: feelings.some((other) => other.id === id) ? createUuid() : id,
      label,
      isPreset: false,
      isHidden: false,
      sortOrder: Math.max(sortOrder, (feelings.at(-1)?.sortOrder ?? 0) + 1),
    };
    feelings.push(feeling);
    return feeling;
  }

  const mergedIds = new Map<string, string>();
  for (const feeling of imported.feelings) {
    mergedIds.set(
      feeling.id,
      (findMatchingFeeling(feelings, feeling) ?? appendFeeling(feeling)).id,
    );
  }

  const endings = imported.endings.map((ending) => ({
    ...ending,
    feelingIds: [...new Set(ending.feelingIds.map((id) => mergedIds.get(id) ?? id))],
  }));
  return { feelings, endings };
}
