export type PaperSize = 'A5' | 'A4' | 'Letter';

/** Portrait dimensions in PDF points (1/72 inch). */
export const PAPER_SIZES: Record<PaperSize, { width: number; height: number }> = {
  A5: { width: 419.53, height: 595.28 },
  A4: { width: 595.28, height: 841.89 },
  Letter: { width: 612, height: 792 },
};
