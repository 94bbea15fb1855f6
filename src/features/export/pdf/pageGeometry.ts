import { PAPER_SIZES, type PaperSize } from '../paperSize';

// Points on A5.
const TEXT_WIDTH = 312;
const TOP_MARGIN = 54;
const BOTTOM_MARGIN = 68;
const BINDING_OFFSET = 8;

/** Lengths are in points. */
export interface PageGeometry {
  width: number;
  height: number;
  /** The factor by which lengths designed for A5 grow on this paper. */
  scale: number;
  textTop: number;
  textWidth: number;
  textHeight: number;
}

export function getPageGeometry(paperSize: PaperSize): PageGeometry {
  const { width, height } = PAPER_SIZES[paperSize];
  const scale = Math.min(width / PAPER_SIZES.A5.width, height / PAPER_SIZES.A5.height);
  return {
    width,
    height,
    scale,
    textTop: TOP_MARGIN * scale,
    textWidth: TEXT_WIDTH * scale,
    textHeight: height - (TOP_MARGIN + BOTTOM_MARGIN) * scale,
  };
}

/** Text moves away from the binding: an odd page is bound at its left, an even one at its right. */
export function getTextCenterX({ width, scale }: PageGeometry, pageNumber: number): number {
  const direction = pageNumber % 2 === 1 ? 1 : -1;
  return width / 2 + direction * BINDING_OFFSET * scale;
}
