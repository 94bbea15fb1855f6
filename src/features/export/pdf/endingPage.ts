import { PRINT_TEXT_STYLES } from '@/theme/print';

import { scaleStyle, stackBlocks } from './block';
import { layOutCaption } from './caption';
import { layOutClosingLine } from './closingLine';
import { normalizeSingleLineText } from './normalizeText';
import { getTextCenterX } from './pageGeometry';
import type { PdfEntry } from './pdfEntry';
import type { Typesetter } from './typesetter';

/** The fraction of the unused height above the content; a page's optical center is above 0.5. */
const TOP_SPACE_RATIO = 0.42;

/** From the bottom edge of the page to the top of the page number, in points on A5. */
const PAGE_NUMBER_OFFSET = 50;

export function addEndingPage(typesetter: Typesetter, entry: PdfEntry, pageNumber: number): void {
  const { pdf, geometry, layOutText } = typesetter;
  const { height, scale, textTop, textWidth, textHeight } = geometry;

  const caption = layOutCaption(typesetter, entry);
  const closingLine = layOutClosingLine(typesetter, entry.closingLine, textHeight - caption.height);
  const content = stackBlocks([closingLine, caption]);
  const footerStyle = scaleStyle(PRINT_TEXT_STYLES.pageNumber, scale);
  const footer = layOutText(String(pageNumber), footerStyle, textWidth);

  const centerX = getTextCenterX(geometry, pageNumber);
  pdf.addPage();
  content.draw(centerX, textTop + (textHeight - content.height) * TOP_SPACE_RATIO);
  footer.draw(centerX, height - PAGE_NUMBER_OFFSET * scale);
  pdf.outline.addItem(normalizeSingleLineText(entry.title));
}
