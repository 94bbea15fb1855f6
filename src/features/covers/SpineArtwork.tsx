import { Skia } from '@shopify/react-native-skia';
import { Image, type ImageSource } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ARTWORK_PIXEL_RATIO,
  ARTWORK_SIZES,
  drawCoverArtwork,
  drawSpineArtwork,
} from './drawSpineArtwork';

type ArtworkShape = keyof typeof ARTWORK_SIZES;

const artworkCache: Partial<Record<ArtworkShape, ImageSource>> = {};

// A Skia Canvas view per book exhausts GPU contexts, so each shape is rasterized once on the CPU.
function renderArtwork(shape: ArtworkShape): ImageSource {
  const { width, height } = ARTWORK_SIZES[shape];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for width=${width}, height=${height}`);
  const drawArtwork = shape === 'cover' ? drawCoverArtwork : drawSpineArtwork;
  drawArtwork(surface.getCanvas());
  return { uri: `data:image/png;base64,${surface.makeImageSnapshot().encodeToBase64()}` };
}

function getArtwork(shape: ArtworkShape): ImageSource {
  return (artworkCache[shape] ??= renderArtwork(shape));
}

interface SpineArtworkProps {
  shape: ArtworkShape;
  width: number;
  height: number;
}

/** Cloth texture, shading and gold foil. It is translucent, so it serves every background color. */
export const SpineArtwork = memo(function SpineArtwork({
  shape,
  width,
  height,
}: SpineArtworkProps): ReactElement {
  // The layout size is constant and a transform fits it, because iOS reloads a resized image.
  const layoutSize = {
    width: ARTWORK_SIZES[shape].width / ARTWORK_PIXEL_RATIO,
    height: ARTWORK_SIZES[shape].height / ARTWORK_PIXEL_RATIO,
  };
  const transform = [{ scaleX: width / layoutSize.width }, { scaleY: height / layoutSize.height }];
  return (
    <Image
      testID="spine-artwork"
      source={getArtwork(shape)}
      allowDownscaling={false}
      cachePolicy="memory"
      style={[styles.artwork, layoutSize, { transform }]}
    />
  );
});

const styles = StyleSheet.create({
  artwork: { position: 'absolute', transformOrigin: 'left top' },
});
