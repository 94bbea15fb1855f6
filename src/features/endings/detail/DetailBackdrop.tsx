import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getSpineBackground } from '@/theme/spineColors';
import { useTheme } from '@/theme/theme';

const HEIGHT = 400;
const TOP_OPACITY = { dark: 0.55, light: 0.22 };

/** A gradient in the book's spine color behind the top of the screen. */
export function DetailBackdrop({ title }: { title: string }): ReactElement {
  const { colorScheme } = useTheme();
  const gradientId = useId();
  const color = getSpineBackground(title);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={TOP_OPACITY[colorScheme]} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
