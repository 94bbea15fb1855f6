import { LEAF_PATH, LEAF_VIEW_BOX_SIZE } from '@/theme/leaf';
import { PRINT_COLORS } from '@/theme/print';

import type { Block } from './block';

export function createLeafBlock(pdf: PDFKit.PDFDocument, size: number): Block {
  return {
    height: size,
    draw: (centerX, top) => {
      pdf.save();
      pdf.translate(centerX - size / 2, top).scale(size / LEAF_VIEW_BOX_SIZE);
      pdf.fillColor(PRINT_COLORS.ink).path(LEAF_PATH).fill();
      pdf.restore();
    },
  };
}
