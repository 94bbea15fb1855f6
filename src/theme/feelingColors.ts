import { PRESET_FEELINGS } from '@/domain/feeling';
import { getCyclicItem } from '@/lib/arrays';
import { hashText } from '@/lib/hash';

import type { ColorScheme } from './colors';

/** In the order of `PRESET_FEELINGS`. */
const FEELING_COLORS: Record<ColorScheme, string[]> = {
  dark: ['#b3a4ee', '#a5cf7c', '#f08f9b', '#7fcdc4', '#f0a06a', '#e8cb6b', '#dd9bd0', '#84b9f2'],
  light: ['#6450b8', '#44701c', '#b2354b', '#176f67', '#a54a10', '#7d6300', '#983d87', '#2463ab'],
};

export function getFeelingColor(feelingId: string, colorScheme: ColorScheme): string {
  const preset = PRESET_FEELINGS.find(({ id }) => id === feelingId);
  return getCyclicItem(FEELING_COLORS[colorScheme], preset?.sortOrder ?? hashText(feelingId));
}
