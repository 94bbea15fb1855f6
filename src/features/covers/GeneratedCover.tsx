import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getSpineBackground, spineColors } from '@/theme/spineColors';
import { fonts, MIN_SERIF_LINE_HEIGHT_RATIO } from '@/theme/typography';

import { getCoverSize } from './coverSize';
import { SpineArtwork } from './SpineArtwork';
import { fitCoverTitle } from './titleFit';

/** Fractions of the cover's width. */
const TITLE_WIDTH_RATIO = 0.67;
const TITLE_HEIGHT_RATIO = 0.72;
const MAX_TITLE_FONT_SIZE_RATIO = 0.135;
const AUTHOR_FONT_SIZE_RATIO = 0.055;

interface GeneratedCoverProps {
  title: string;
  author: string | null;
  width: number;
}

/** The generated spine of a book, seen from the front. It fills its parent. */
export function GeneratedCover({ title, author, width }: GeneratedCoverProps): ReactElement {
  const fontSize = fitCoverTitle(
    title,
    width * TITLE_WIDTH_RATIO,
    width * MAX_TITLE_FONT_SIZE_RATIO,
  );
  const lineHeight = fontSize * MIN_SERIF_LINE_HEIGHT_RATIO;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: getSpineBackground(title) }]}>
      <SpineArtwork shape="cover" {...getCoverSize(width)} />
      <View style={[styles.textArea, styles.titleArea]}>
        <Text
          allowFontScaling={false}
          numberOfLines={Math.floor((width * TITLE_HEIGHT_RATIO) / lineHeight)}
          style={[styles.title, { fontSize, lineHeight }]}
        >
          {title}
        </Text>
      </View>
      <View style={[styles.textArea, styles.authorArea]}>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.author, { fontSize: width * AUTHOR_FONT_SIZE_RATIO }]}
        >
          {author}
        </Text>
      </View>
    </View>
  );
}

// The text areas lie inside the foil frame of drawCoverArtwork, above and below its leaf.
const styles = StyleSheet.create({
  textArea: {
    position: 'absolute',
    left: '24%',
    width: `${TITLE_WIDTH_RATIO * 100}%`,
    justifyContent: 'center',
  },
  titleArea: { top: '8%', height: '49%' },
  authorArea: { top: '74%', height: '17%' },
  title: { fontFamily: fonts.serifSemiBold, color: spineColors.text, textAlign: 'center' },
  author: {
    fontFamily: fonts.sansMedium,
    color: spineColors.text,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
