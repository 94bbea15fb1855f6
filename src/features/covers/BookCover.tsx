import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@/domain/book';
import { useServices } from '@/services/servicesContext';
import { motion, radii, sizes, spacing } from '@/theme/metrics';
import { spineColors } from '@/theme/spineColors';
import { createThemedStyles } from '@/theme/theme';

import { getCoverSize } from './coverSize';
import { GeneratedCover } from './GeneratedCover';

interface BookCoverProps {
  book: Pick<Book, 'title' | 'author' | 'coverId'>;
  width: number;
}

/** The cover image above the generated spine, which shows while the image loads or if it fails. */
export function BookCover({ book, width }: BookCoverProps): ReactElement {
  const { openLibrary } = useServices();
  const styles = useStyles();
  const [loadedImage, setLoadedImage] = useState<{ url: string; aspectRatio: number }>();
  const imageSize = width > sizes.coverMedium ? 'L' : 'M';
  const url = book.coverId === null ? null : openLibrary.getCoverUrl(book.coverId, imageSize);
  // A recycled list cell still holds the previous book's loadedImage.
  const size = getCoverSize(width, loadedImage?.url === url ? loadedImage.aspectRatio : undefined);

  return (
    <View aria-hidden style={[styles.cover, size]}>
      <View style={styles.clip}>
        <GeneratedCover title={book.title} author={book.author} width={width} />
        {url !== null && (
          <>
            <Image
              testID="cover-image"
              source={url}
              recyclingKey={url}
              cachePolicy="memory-disk"
              transition={motion.fadeMs}
              onLoad={({ source }) =>
                setLoadedImage({ url, aspectRatio: source.width / source.height })
              }
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.hinge} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    borderRadius: radii.book,
    boxShadow: `${spacing.xxs}px ${spacing.xxs}px ${spacing.sm}px ${colors.shadow}`,
  },
  clip: { flex: 1, overflow: 'hidden', borderRadius: radii.book },
  hinge: {
    width: '5%',
    height: '100%',
    borderRightWidth: sizes.border,
    borderColor: spineColors.hingeHighlight,
    backgroundColor: spineColors.hingeShade,
  },
}));
