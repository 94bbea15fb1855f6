import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import { hashText } from '@/lib/hash';
import { LEAF_PATH, LEAF_VIEW_BOX_SIZE } from '@/theme/leaf';
import { spineColors } from '@/theme/spineColors';

export const ARTWORK_PIXEL_RATIO = 3;

/** These sizes, and every coordinate in this file, are in pixels. */
export const ARTWORK_SIZES = {
  cover: { width: 320, height: 480 },
  spine: { width: 120, height: 480 },
} as const;

type Size = { width: number; height: number };

/** A horizontal position from 0 to 1, and a brightness from -1 (black) to 1 (white). */
type ShadingStop = [position: number, brightness: number];

const THREAD_WIDTH = 2;
/** Rows that repeat within deflate's window make the PNG several times smaller. */
const WEFT_PERIOD = 22;
const THREAD_CONTRAST = 0.06;
const FOIL_LINE_WIDTH = 2.5;
const LEAF_SIZE = 40;

const COVER_SHADING: ShadingStop[] = [
  [0, -0.34],
  [0.04, -0.04],
  [0.12, -0.22],
  [0.148, -0.46],
  [0.158, 0.12],
  [0.19, 0.03],
  [0.6, 0],
  [1, -0.16],
];
const SPINE_SHADING: ShadingStop[] = [
  [0, -0.42],
  [0.14, -0.04],
  [0.34, 0.13],
  [0.66, 0],
  [1, -0.46],
];

function createShade(brightness: number): Float32Array {
  const color = Skia.Color(brightness > 0 ? spineColors.highlight : spineColors.shade);
  color[3] = Math.abs(brightness);
  return color;
}

/** Draws warp and weft threads, each with a fixed pseudo-random brightness. */
function drawCloth(canvas: SkCanvas, { width, height }: Size): void {
  const paint = Skia.Paint();
  const drawThread = (x: number, y: number, threadWidth: number, threadHeight: number): void => {
    const noise = (hashText(`${x},${y % WEFT_PERIOD},thread`) % 1000) / 1000;
    paint.setColor(createShade((noise * 1.5 - 1) * THREAD_CONTRAST));
    canvas.drawRect(Skia.XYWHRect(x, y, threadWidth, threadHeight), paint);
  };
  for (let x = 0; x < width; x += THREAD_WIDTH) drawThread(x, 0, THREAD_WIDTH, height);
  for (let y = 0; y < height; y += THREAD_WIDTH) drawThread(0, y, width, THREAD_WIDTH);
}

function drawShading(canvas: SkCanvas, { width }: Size, stops: ShadingStop[]): void {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, 0),
      Skia.Point(width, 0),
      stops.map(([, brightness]) => createShade(brightness)),
      stops.map(([position]) => position),
      TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

/** A diagonal metallic gradient that repeats every `period` units. */
function createFoilPaint(period: number): SkPaint {
  const { accentShade, accent, accentHighlight } = spineColors;
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, 0),
      Skia.Point(period, period / 3),
      [accentShade, accent, accentHighlight].map((color) => Skia.Color(color)),
      null,
      TileMode.Mirror,
    ),
  );
  return paint;
}

function drawFoilLines(canvas: SkCanvas, width: number, yPositions: number[]): void {
  const paint = createFoilPaint(width / 2);
  for (const y of yPositions) canvas.drawRect(Skia.XYWHRect(0, y, width, FOIL_LINE_WIDTH), paint);
}

function drawFoilLeaf(canvas: SkCanvas, centerX: number, centerY: number): void {
  const path = Skia.Path.MakeFromSVGString(LEAF_PATH);
  if (!path) throw new Error('LEAF_PATH is not valid SVG path data');
  canvas.save();
  canvas.translate(centerX - LEAF_SIZE / 2, centerY - LEAF_SIZE / 2);
  canvas.scale(LEAF_SIZE / LEAF_VIEW_BOX_SIZE, LEAF_SIZE / LEAF_VIEW_BOX_SIZE);
  canvas.drawPath(path, createFoilPaint(LEAF_VIEW_BOX_SIZE));
  canvas.restore();
}

export function drawCoverArtwork(canvas: SkCanvas): void {
  drawCloth(canvas, ARTWORK_SIZES.cover);
  drawShading(canvas, ARTWORK_SIZES.cover, COVER_SHADING);
  drawFoilLines(canvas, 46, [46, 58, 420, 432]);

  const framePaint = createFoilPaint(140);
  framePaint.setStyle(PaintStyle.Stroke);
  framePaint.setStrokeWidth(FOIL_LINE_WIDTH);
  canvas.drawRect(Skia.XYWHRect(66, 22, 236, 436), framePaint);
  drawFoilLeaf(canvas, 184, 300);
}

export function drawSpineArtwork(canvas: SkCanvas): void {
  drawCloth(canvas, ARTWORK_SIZES.spine);
  drawFoilLines(canvas, ARTWORK_SIZES.spine.width, [20, 31, 425, 436]);
  drawShading(canvas, ARTWORK_SIZES.spine, SPINE_SHADING);
}
