const COVER_ASPECT_RATIO = 2 / 3;

/** An image this close to 2:3 is cropped to it, which keeps a row of books level. */
const CROP_TOLERANCE = 0.07;

export interface CoverSize {
  width: number;
  height: number;
}

/** Fits an image with `aspectRatio` into a 2:3 slot of `slotWidth`, without distortion. */
export function getCoverSize(
  slotWidth: number,
  aspectRatio: number = COVER_ASPECT_RATIO,
): CoverSize {
  const slotHeight = slotWidth / COVER_ASPECT_RATIO;
  if (aspectRatio > COVER_ASPECT_RATIO + CROP_TOLERANCE) {
    return { width: slotWidth, height: slotWidth / aspectRatio };
  }
  if (aspectRatio < COVER_ASPECT_RATIO - CROP_TOLERANCE) {
    return { width: slotHeight * aspectRatio, height: slotHeight };
  }
  return { width: slotWidth, height: slotHeight };
}
