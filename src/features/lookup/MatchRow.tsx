import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableRow } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { Book } from '@/domain/book';
import { BookCover } from '@/features/covers/BookCover';
import { useReadings } from '@/features/endings/endingHooks';
import { sizes, spacing } from '@/theme/metrics';

const ON_SHELF_LABEL = 'On your shelf';

interface MatchRowProps {
  book: Book;
  firstYear: number | null;
  onPress: (book: Book) => void;
}

export function MatchRow({ book, firstYear, onPress }: MatchRowProps): ReactElement {
  const isOnShelf = Boolean(useReadings(book).data?.length);
  return (
    <PressableRow
      accessibilityLabel={[book.title, book.author, firstYear, isOnShelf && ON_SHELF_LABEL]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(book)}
    >
      <BookCover book={book} width={sizes.coverMedium} />
      <Stack gap="xxs" style={styles.text}>
        <AppText variant="bookTitle" numberOfLines={3}>
          {book.title}
        </AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {book.author ?? 'Author unknown'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {firstYear}
          {firstYear !== null && isOnShelf && ' · '}
          {isOnShelf && (
            <AppText variant="caption" color="accent">
              {ON_SHELF_LABEL.replaceAll(' ', '\u00a0')}
            </AppText>
          )}
        </AppText>
      </Stack>
    </PressableRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, marginLeft: spacing.xs } });
