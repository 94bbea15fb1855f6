const BISECTION_STEP_COUNT = 7;

/** Bisects the range for the smallest width whose line count equals that at `maxWidth`. */
export function findBalancedWidth(
  minWidth: number,
  maxWidth: number,
  countLines: (width: number) => number,
): number {
  const lineCount = countLines(maxWidth);
  if (lineCount <= 1 || minWidth >= maxWidth) return maxWidth;

  let lowerBound = minWidth;
  let upperBound = maxWidth;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const width = (lowerBound + upperBound) / 2;
    if (countLines(width) > lineCount) lowerBound = width;
    else upperBound = width;
  }
  return upperBound;
}
