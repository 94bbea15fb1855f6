import { type Draft, MAX_CLOSING_LINE_LENGTH, normalizeClosingLine } from '@/domain/ending';
import { formatExcessLength } from '@/domain/textField';
import { countCodePoints, isBlank } from '@/lib/text';

export interface DraftValidation {
  /** In code points, after normalization. */
  closingLineLength: number;
  isOverLengthLimit: boolean;
  /** What the reader must do before the draft can be saved, or null. */
  saveRequirement: string | null;
}

function describeMissingInput(hasClosingLine: boolean, hasFeeling: boolean): string | null {
  if (!hasClosingLine && !hasFeeling) return 'Add the line and a feeling to save';
  if (!hasClosingLine) return 'Write the closing line to save';
  return hasFeeling ? null : 'Choose a feeling to save';
}

export function validateDraft({ closingLine, feelingIds }: Draft): DraftValidation {
  const text = normalizeClosingLine(closingLine);
  const closingLineLength = countCodePoints(text);
  const isOverLengthLimit = closingLineLength > MAX_CLOSING_LINE_LENGTH;
  const saveRequirement = isOverLengthLimit
    ? `${formatExcessLength(text, MAX_CLOSING_LINE_LENGTH)}. Shorten it to save`
    : describeMissingInput(!isBlank(text), feelingIds.length > 0);
  return { closingLineLength, isOverLengthLimit, saveRequirement };
}
