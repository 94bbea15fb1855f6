import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Book } from '@/domain/book';
import { useServices } from '@/services/servicesContext';
import { layout } from '@/theme/layout';
import { getSpineBackground } from '@/theme/spineColors';
import { useTheme } from '@/theme/theme';

const HEIGHT = 380;
const BLUR_RADIUS = 30;

/** The opacity of the screen's background at the top edge. It rises to 1 at the bottom edge. */
const TOP_OVERLAY_OPACITY = { dark: 0.5, light: 0.72 };

/** Tints the top of the screen with the blurred cover, or else with the book's spine color. */
export function DetailBackdrop({ book }: { book: Book }): ReactElement {
  const { openLibrary } = useServices();
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: getSpineBackground(book.title) }]}
    >
      {book.coverId !== null && (
        <Image
          source={openLibrary.getCoverUrl(book.coverId, 'L')}
          blurRadius={BLUR_RADIUS}
          style={[layout.fill, styles.cover]}
        />
      )}
      <Svg width="101%" height="101%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.background}
              stopOpacity={TOP_OVERLAY_OPACITY[colorScheme]}
            />
            <Stop offset="0.97" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

// The image and the gradient overflow the backdrop, so that no blurred or rounded edge shows.
const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: HEIGHT, overflow: 'hidden' },
  cover: { transform: [{ scale: 1.5 }] },
});
