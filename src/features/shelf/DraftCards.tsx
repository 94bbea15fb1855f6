import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { PressableRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BookCover } from '@/features/covers/BookCover';
import { useDrafts } from '@/features/endings/endingHooks';
import { collapseWhitespace } from '@/lib/text';
import type { RootNavigation } from '@/navigation/types';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';

/** Offers to continue each stored draft. */
export function DraftCards(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const draftsQuery = useDrafts();

  if (draftsQuery.isError) {
    return (
      <View style={styles.container}>
        <Notice
          title="Couldn't read your unfinished endings"
          message="Nothing has been changed or lost."
          action={{ label: 'Retry', onPress: () => void draftsQuery.refetch() }}
        />
      </View>
    );
  }
  if (!draftsQuery.data?.length) return null;

  return (
    <View style={styles.container}>
      <RowGroup>
        {draftsQuery.data.map(({ id, book, closingLine }) => (
          <PressableRow
            key={id}
            accessibilityLabel={`Continue writing, ${book.title}`}
            onPress={() => navigation.navigate('WriteEnding', { endingId: id })}
          >
            <BookCover book={book} width={sizes.coverSmall} />
            <View style={layout.fill}>
              <AppText variant="caption" color="accent">
                Continue writing
              </AppText>
              <AppText variant="bookTitle" numberOfLines={1}>
                {book.title}
              </AppText>
              <AppText variant="small" color="textSecondary" numberOfLines={1}>
                {collapseWhitespace(closingLine) || 'No closing line yet'}
              </AppText>
            </View>
          </PressableRow>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
