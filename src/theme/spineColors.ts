import { getCyclicItem } from '@/lib/arrays';
import { hashText } from '@/lib/hash';

export const SPINE_BACKGROUNDS = [
  '#1f3554',
  '#6e2a2c',
  '#35553f',
  '#7a4d1c',
  '#4a3a63',
  '#27454f',
  '#8a3d26',
  '#2e2b29',
] as const;

/** The same in both color schemes. */
export const spineColors = {
  accent: '#e7c87f',
  accentHighlight: '#fbeec2',
  accentShade: '#b8924a',
  text: '#f1dfb4',
  highlight: '#ffffff',
  shade: '#000000',
  hingeHighlight: 'rgba(255, 255, 255, 0.2)',
  hingeShade: 'rgba(0, 0, 0, 0.16)',
} as const;

export function getSpineBackground(title: string): string {
  return getCyclicItem(SPINE_BACKGROUNDS, hashText(title));
}
