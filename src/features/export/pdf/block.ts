export const FONT_NAMES = ['regular', 'italic', 'semiBold'] as const;

export type FontName = (typeof FONT_NAMES)[number];

/** The distance between baselines, as a multiple of the font size. */
export const LINE_HEIGHT_RATIO = 1.45;

const SHRINK_FACTOR = 0.95;

/** Lengths are in points. */
export interface TextStyle {
  fontName: FontName;
  fontSize: number;
  color: string;
  /** 'center' also balances line lengths. 'start' centers the block on its longest line. */
  alignment: 'center' | 'start';
}

/** Measured content that is not yet on a page. */
export interface Block {
  height: number;
  draw: (centerX: number, top: number) => void;
}

export interface TextBlock extends Block {
  lineCount: number;
  /** True when a word is wider than `maxWidth` and continues on the next line. */
  hasBrokenWord: boolean;
}

/** Wraps normalized `text` at `maxWidth`. */
export type LayOutText = (text: string, style: TextStyle, maxWidth: number) => TextBlock;

export function createSpacer(height: number): Block {
  return { height, draw: () => undefined };
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    height: blocks.reduce((sum, block) => sum + block.height, 0),
    draw: (centerX, top) => {
      let blockTop = top;
      for (const block of blocks) {
        block.draw(centerX, blockTop);
        blockTop += block.height;
      }
    },
  };
}

export function scaleStyle(style: TextStyle, scale: number): TextStyle {
  return { ...style, fontSize: style.fontSize * scale };
}

/** Reduces `initialSize` until the block from `layOutBlock` is at most `maxHeight` high. */
export function shrinkToFit(
  initialSize: number,
  maxHeight: number,
  layOutBlock: (size: number) => Block,
): Block {
  for (let size = initialSize; ; size *= SHRINK_FACTOR) {
    const block = layOutBlock(size);
    if (block.height <= maxHeight) return block;
  }
}
