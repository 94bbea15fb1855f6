import type { Frame, Point, RecognizedLine } from '@/services/textRecognizer';

import { getMedian, getSum, listAdjacentPairs } from './arrays';

/** An edge of at least this fraction of the longest one is taken as parallel to the baselines. */
const LONG_EDGE_RATIO = 0.5;

function getLength(vector: Point): number {
  return Math.hypot(vector.x, vector.y);
}

/** Returns the first two edges of a line's quadrilateral, or none without `cornerPoints`. */
function listEdges(line: RecognizedLine): Point[] {
  const corners = line.cornerPoints?.slice(0, 3) ?? [];
  return listAdjacentPairs(corners).map(([from, to]) => ({ x: to.x - from.x, y: to.y - from.y }));
}

/** Reverses `vector` if it points against `reference`. */
function alignDirection(vector: Point, reference: Point): Point {
  const dotProduct = vector.x * reference.x + vector.y * reference.y;
  return dotProduct < 0 ? { x: -vector.x, y: -vector.y } : vector;
}

function getAngleFromEdges(edges: Point[]): number {
  const longestEdge = edges.reduce((a, b) => (getLength(b) > getLength(a) ? b : a));
  const longEdges = edges
    .filter((edge) => getLength(edge) >= LONG_EDGE_RATIO * getLength(longestEdge))
    .map((edge) => alignDirection(edge, longestEdge));
  return Math.atan2(getSum(longEdges.map(({ y }) => y)), getSum(longEdges.map(({ x }) => x)));
}

/** Frames are axis-aligned, so skew shows only as the slope of the margins (Theil-Sen estimator). */
function getMarginSkew(frames: Frame[]): number {
  // A line cannot be steeper than the diagonal of its frame; a larger slope is an indent.
  const maxSlope = Math.min(...frames.map((frame) => frame.height / frame.width));
  const slopes = frames.flatMap((upper) =>
    frames
      .filter((lower) => lower.top > upper.top)
      .flatMap((lower) => {
        const leftOffset = upper.left - lower.left;
        const rightOffset = leftOffset + upper.width - lower.width;
        return [leftOffset, rightOffset].map((offset) => offset / (lower.top - upper.top));
      }),
  );
  return Math.atan(getMedian(slopes.filter((slope) => Math.abs(slope) < maxSlope)) ?? 0);
}

function transposeFrame({ left, top, width, height }: Frame): Frame {
  return { left: top, top: left, width: height, height: width };
}

function getAngleFromFrames(frames: Frame[]): number {
  const totalWidth = getSum(frames.map((frame) => frame.width));
  const totalHeight = getSum(frames.map((frame) => frame.height));
  if (totalWidth >= totalHeight) return getMarginSkew(frames);
  return Math.PI / 2 - getMarginSkew(frames.map(transposeFrame));
}

/** Returns the angle of the baselines in radians. It can be off by a half turn. */
export function getTextAngle(lines: RecognizedLine[]): number {
  const edges = lines.flatMap(listEdges);
  if (edges.length > 0) return getAngleFromEdges(edges);
  return getAngleFromFrames(lines.flatMap((line) => line.frame ?? []));
}
