import { getSum } from './arrays';
import { countCharacterCells } from './textPatterns';

/** A rectangle in pixels, in coordinates whose x axis is parallel to the text. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TextBox extends Box {
  text: string;
}

export interface PageLine extends TextBox {
  blockIndex: number;
  /** True when the recognizer reported neither `frame` nor `cornerPoints`. */
  isEstimated: boolean;
}

/** The typical distance between baselines in a book, in character widths. */
export const DEFAULT_LINE_PITCH_CHARS = 2.8;

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function getBounds(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** The measure of type size. Box height is unsuitable: it varies with ascenders and descenders. */
export function getCharacterWidth(boxes: TextBox[]): number {
  const cellCount = getSum(boxes.map((box) => countCharacterCells(box.text)));
  return cellCount === 0 ? 1 : getSum(boxes.map(getWidth)) / cellCount;
}

export function sortTopToBottom<Item extends Box>(boxes: Item[]): Item[] {
  return [...boxes].sort((a, b) => getCenterY(a) - getCenterY(b) || a.left - b.left);
}
