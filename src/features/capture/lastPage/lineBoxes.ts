import { collapseWhitespace, isBlank } from '@/lib/text';
import type { Frame, Point, RecognizedLine, TextRecognition } from '@/services/textRecognizer';

import { type Box, getBounds } from './geometry';
import { getTextAngle } from './textAngle';

export interface MeasuredLine {
  text: string;
  blockIndex: number;
  box: Box | null;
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
