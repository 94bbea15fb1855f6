import { AlphaType, ColorType, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { PRINT_COLORS } from '@/theme/print';

/** The PNG is opaque: pdfkit copies its data as is, but decodes an alpha channel in JavaScript. */
export function renderPng(
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas) => void,
): ArrayBuffer {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width}x${height} px`);

  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(PRINT_COLORS.paper));
    drawContent(canvas);

    const imageInfo = {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    };
    const pixels = canvas.readPixels(0, 0, imageInfo);
    if (!(pixels instanceof Uint8Array)) throw new Error(`Cannot read ${width}x${height} px`);

    const pixelData = Skia.Data.fromBytes(pixels);
    const image = Skia.Image.MakeImage(imageInfo, pixelData, pixels.length / height);
    pixelData.dispose();
    if (!image) throw new Error(`Cannot create an image of ${width}x${height} px`);
    const png = image.encodeToBytes();
    image.dispose();
    return png.slice().buffer;
  } finally {
    surface.dispose();
  }
}
