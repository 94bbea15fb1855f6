import { hashText } from '@/lib/hash';

const MIN_SPINE_WIDTH = 32;
const WIDTH_STEP_COUNT = 7;
const HEIGHT_STEP_COUNT = 29;

export const MAX_SPINE_HEIGHT = 168;

export interface SpineSize {
  width: number;
  height: number;
}

/** Returns a size in points that is always the same for `title`. */
export function getSpineSize(title: string): SpineSize {
  const hash = hashText(title);
  return {
    width: MIN_SPINE_WIDTH + (hash % WIDTH_STEP_COUNT),
    height: MAX_SPINE_HEIGHT - (hash % HEIGHT_STEP_COUNT),
  };
}
