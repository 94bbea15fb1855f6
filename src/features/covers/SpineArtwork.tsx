import { Skia } from '@shopify/react-native-skia';
import { Image, type ImageSource } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ARTWORK_SIZES, drawCoverArtwork, drawSpineArtwork } from './drawSpineArtwork';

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

/** Cloth texture, shading and gold foil. It is translucent, so it serves every background color. */
export const SpineArtwork = memo(function SpineArtwork({
  shape,
}: {
  shape: ArtworkShape;
}): ReactElement {
  return (
    <Image
      testID="spine-artwork"
      source={getArtwork(shape)}
      contentFit="fill"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
});
