import { countCodePoints } from '@/lib/text';
import type { TextVariant } from '@/theme/typography';

const MAX_LARGE_LENGTH = 130;
const MAX_MEDIUM_LENGTH = 260;

export interface ClosingLineLayout {
  variant: TextVariant;
  isCentered: boolean;
}

/** Short prose is large and centered. Long text and verse are small and start-aligned. */
export function getClosingLineLayout(closingLine: string): ClosingLineLayout {
  const length = countCodePoints(closingLine);
  if (length > MAX_MEDIUM_LENGTH || closingLine.includes('\n')) {
    return { variant: 'closingLineSmall', isCentered: false };
  }
  return {
    variant: length > MAX_LARGE_LENGTH ? 'closingLineMedium' : 'closingLineLarge',
    isCentered: true,
  };
}
