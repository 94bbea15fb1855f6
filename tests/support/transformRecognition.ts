import type { Point, RecognizedLine, TextRecognition } from '@/services/textRecognizer';

import { getFrame } from '../../dev/fakes/buildRecognition';

export function mapLines(
  { blocks }: TextRecognition,
  mapLine: (line: RecognizedLine) => RecognizedLine,
): TextRecognition {
  return { blocks: blocks.map((block) => ({ lines: block.lines.map(mapLine) })) };
}

export function mapPoints(
  recognition: TextRecognition,
  mapPoint: (point: Point) => Point,
): TextRecognition {
  return mapLines(recognition, (line) => {
    const cornerPoints = (line.cornerPoints ?? []).map(mapPoint);
    return { text: line.text, cornerPoints, frame: getFrame(cornerPoints) };
  });
}

export function rotateRecognition(recognition: TextRecognition, degrees: number): TextRecognition {
  const radians = (degrees * Math.PI) / 180;
  return mapPoints(recognition, ({ x, y }) => ({
    x: Math.round(x * Math.cos(radians) - y * Math.sin(radians)),
    y: Math.round(x * Math.sin(radians) + y * Math.cos(radians)),
  }));
}
