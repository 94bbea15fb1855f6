import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { layout } from '@/theme/layout';
import { radii } from '@/theme/metrics';
import { getSpineBackground, spineColors } from '@/theme/spineColors';
import { MIN_SERIF_LINE_HEIGHT_RATIO, typography } from '@/theme/typography';

import { SpineArtwork } from './SpineArtwork';
import { getSpineSize } from './spineSize';
import { clampFontSize, estimateTextEms, isFullWidthText, stackCharacters } from './titleFit';

/** Fractions of the spine's height, between the foil lines of drawSpineArtwork. */
const TITLE_LENGTH_RATIO = 0.76;
const TITLE_CENTER_RATIO = 0.478;

const MIN_TITLE_SCALE = 0.84;

interface GeneratedSpineProps {
  title: string;
  bandColor: string | undefined;
}

export function GeneratedSpine({ title, bandColor }: GeneratedSpineProps): ReactElement {
  const { width, height } = getSpineSize(title);
  const titleLength = height * TITLE_LENGTH_RATIO;
  const { fontSize: maxFontSize, lineHeight } = typography.spineTitle;
  const fontSize = clampFontSize(
    titleLength / estimateTextEms(title),
    maxFontSize,
    MIN_TITLE_SCALE,
  );
  // Chinese, Japanese and Korean spines stack upright characters; other scripts are rotated.
  const isUpright = isFullWidthText(title);
  const titleBox = isUpright
    ? { width, height: titleLength }
    : { width: titleLength, height: width };
  const titlePosition = {
    left: (width - titleBox.width) / 2,
    top: height * TITLE_CENTER_RATIO - titleBox.height / 2,
  };

  return (
    <View
      aria-hidden
      style={[styles.spine, { width, height, backgroundColor: getSpineBackground(title) }]}
    >
      <View style={[styles.band, { backgroundColor: bandColor }]} />
      <SpineArtwork shape="spine" width={width} height={height} />
      <View
        style={[
          layout.centered,
          styles.titleBox,
          titleBox,
          titlePosition,
          !isUpright && styles.rotated,
        ]}
      >
        {isUpright ? (
          <Text allowFontScaling={false} style={styles.title}>
            {stackCharacters(title, Math.floor(titleLength / lineHeight))}
          </Text>
        ) : (
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.title, { fontSize, lineHeight: fontSize * MIN_SERIF_LINE_HEIGHT_RATIO }]}
          >
            {title}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spine: { overflow: 'hidden', borderRadius: radii.spine },
  band: { position: 'absolute', bottom: 0, width: '100%', height: '5.5%' },
  titleBox: { position: 'absolute' },
  rotated: { transform: [{ rotate: '90deg' }] },
  title: { ...typography.spineTitle, color: spineColors.text, textAlign: 'center' },
});
