import { formatLongDate } from '@/lib/dates';
import { PRINT_TEXT_STYLES } from '@/theme/print';

import {
  type Block,
  createSpacer,
  scaleStyle,
  shrinkToFit,
  stackBlocks,
  type TextStyle,
} from './block';
import { createLeafBlock } from './leafBlock';
import { normalizeSingleLineText } from './normalizeText';
import type { PdfEntry } from './pdfEntry';
import type { Typesetter } from './typesetter';

// Points on A5.
const GAP_ABOVE_LEAF = 26;
const LEAF_SIZE = 12;
const GAP_BELOW_LEAF = 22;
const GAP_BELOW_TITLE = 2;
const GAP_ABOVE_DETAILS = 14;
const GAP_ABOVE_DATE = 1.5;

/** The largest fraction of the text height that a caption can take from the closing line. */
const MAX_HEIGHT_RATIO = 0.42;

// The no-break space prevents a line from starting with the dot.
const FEELING_SEPARATOR = '\u00a0· ';

/** Lays out everything below the closing line: leaf, title, author, feelings and finish date. */
export function layOutCaption({ pdf, geometry, layOutText }: Typesetter, entry: PdfEntry): Block {
  const title = normalizeSingleLineText(entry.title);
  const author = normalizeSingleLineText(entry.author ?? '');
  const feelings = entry.feelingLabels.map(normalizeSingleLineText).join(FEELING_SEPARATOR);
  const finishDate = `Finished ${formatLongDate(entry.finishedOn)}`;

  return shrinkToFit(geometry.scale, geometry.textHeight * MAX_HEIGHT_RATIO, (scale) => {
    function layOutField(text: string, style: TextStyle): Block {
      if (text === '') return createSpacer(0);
      return layOutText(text, scaleStyle(style, scale), geometry.textWidth);
    }

    return stackBlocks([
      createSpacer(GAP_ABOVE_LEAF * scale),
      createLeafBlock(pdf, LEAF_SIZE * scale),
      createSpacer(GAP_BELOW_LEAF * scale),
      layOutField(title, PRINT_TEXT_STYLES.title),
      createSpacer(GAP_BELOW_TITLE * scale),
      layOutField(author, PRINT_TEXT_STYLES.author),
      createSpacer(GAP_ABOVE_DETAILS * scale),
      layOutField(feelings, PRINT_TEXT_STYLES.details),
      createSpacer(GAP_ABOVE_DATE * scale),
      layOutField(finishDate, PRINT_TEXT_STYLES.details),
    ]);
  });
}
