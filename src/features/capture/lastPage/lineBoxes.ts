import { collapseWhitespace, isBlank } from '@/lib/text';
import type { Frame, Point, RecognizedLine, TextRecognition } from '@/services/textRecognizer';

import { type Box, getBounds, getMedian, getSum, listAdjacentPairs } from './geometry';

const LONG_EDGE_RATIO = 0.5;

export interface MeasuredLine {
  text: string;
  blockIndex: number;
  box: Box | null;
}

function getLength(vector: Point): number {
  return Math.hypot(vector.x, vector.y);
}

/** Returns the first two edges of a line's quadrilateral, or none without `cornerPoints`. */
function listEdges(line: RecognizedLine): Point[] {
  const corners = line.cornerPoints?.slice(0, 3) ?? [];
  return listAdjacentPairs(corners).map(([from, to]) => ({ x: to.x - from.x, y: to.y - from.y }));
}

function getAngleFromEdges(edges: Point[]): number {
  const longestEdge = edges.reduce((a, b) => (getLength(b) > getLength(a) ? b : a));
  const longEdges = edges
    .filter((edge) => getLength(edge) >= LONG_EDGE_RATIO * getLength(longestEdge))
    .map(({ x, y }) => (x * longestEdge.x + y * longestEdge.y < 0 ? { x: -x, y: -y } : { x, y }));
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
function getTextAngle(lines: RecognizedLine[]): number {
  const edges = lines.flatMap(listEdges);
  if (edges.length > 0) return getAngleFromEdges(edges);
  return getAngleFromFrames(lines.flatMap((line) => line.frame ?? []));
}

/** The midpoints of a frame's sides stay close to a skewed line, whereas its corners do not. */
function listSideMidpoints({ left, top, width, height }: Frame): Point[] {
  return [
    { x: left, y: top + height / 2 },
    { x: left + width, y: top + height / 2 },
    { x: left + width / 2, y: top },
    { x: left + width / 2, y: top + height },
  ];
}

function getRotatedBounds(points: readonly Point[], angle: number): Box {
  return getBounds(
    points.map((point) => {
      const x = point.x * Math.cos(angle) + point.y * Math.sin(angle);
      const y = point.y * Math.cos(angle) - point.x * Math.sin(angle);
      return { left: x, right: x, top: y, bottom: y };
    }),
  );
}

function measureLine({ cornerPoints, frame }: RecognizedLine, angle: number): Box | null {
  if (cornerPoints?.length) return getRotatedBounds(cornerPoints, angle);
  return frame ? getRotatedBounds(listSideMidpoints(frame), angle) : null;
}

/** Lists the non-blank lines in result order, rotated so that their baselines are horizontal. */
export function measureLines({ blocks }: TextRecognition): MeasuredLine[] {
  const angle = getTextAngle(blocks.flatMap((block) => block.lines));
  return blocks.flatMap((block, blockIndex) =>
    block.lines
      .filter((line) => !isBlank(line.text))
      .map((line) => ({
        text: collapseWhitespace(line.text),
        blockIndex,
        box: measureLine(line, angle),
      })),
  );
}
