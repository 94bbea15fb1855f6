import { getMedian, listAdjacentPairs } from './arrays';
import {
  DEFAULT_LINE_PITCH_CHARS,
  getCenterY,
  getCharacterWidth,
  getWidth,
  type PageLine,
  type TextBox,
} from './geometry';
import type { MeasuredLine } from './lineBoxes';
import { countCharacterCells } from './textPatterns';

/** Large enough to count as a gap, and below 1 so that a block fits between its neighbors. */
const BLOCK_GAP_LINES = 0.6;

/** A line with geometry. `index` is its position in the result. */
interface Anchor extends TextBox {
  index: number;
  blockIndex: number;
}

const ORIGIN: Anchor = { text: '', index: 0, blockIndex: 0, left: 0, right: 0, top: 0, bottom: 0 };

/** The pitch is negative when the page is upside down. */
function getSignedLinePitch(anchors: Anchor[]): number {
  const pitches = listAdjacentPairs(anchors)
    .filter(([a, b]) => a.blockIndex === b.blockIndex)
    .map(([a, b]) => (getCenterY(b) - getCenterY(a)) / (b.index - a.index));
  return getMedian(pitches) ?? DEFAULT_LINE_PITCH_CHARS * getCharacterWidth(anchors);
}

function findLowestCostAnchor(anchors: Anchor[], getCost: (anchor: Anchor) => number): Anchor {
  return [...anchors].sort((a, b) => getCost(a) - getCost(b))[0] ?? ORIGIN;
}

/** Positions each line without geometry relative to the nearest measured line in result order. */
export function estimateMissingBoxes(lines: MeasuredLine[]): PageLine[] {
  const anchors = lines.flatMap(({ box, ...line }, index) =>
    box ? { ...line, ...box, index } : [],
  );
  const characterWidth = getCharacterWidth(anchors);
  const linePitch = getSignedLinePitch(anchors);

  return lines.map(({ text, blockIndex, box }, index) => {
    if (box) return { ...box, text, blockIndex, isEstimated: false };

    const blockAnchors = anchors.filter((anchor) => anchor.blockIndex === blockIndex);
    const candidates = blockAnchors.length > 0 ? blockAnchors : anchors;
    // The lines of an unmeasured block share one anchor, which keeps them together.
    const targetIndex =
      blockAnchors.length > 0 ? index : lines.findIndex((line) => line.blockIndex === blockIndex);
    const nearest = findLowestCostAnchor(candidates, (anchor) =>
      Math.abs(anchor.index - targetIndex),
    );
    const { left } = findLowestCostAnchor(candidates, (anchor) => -getWidth(anchor));
    const lineOffset = index - nearest.index + BLOCK_GAP_LINES * (blockIndex - nearest.blockIndex);
    const y = getCenterY(nearest) + lineOffset * linePitch;
    const right = left + countCharacterCells(text) * characterWidth;
    return { left, right, top: y, bottom: y, text, blockIndex, isEstimated: true };
  });
}
