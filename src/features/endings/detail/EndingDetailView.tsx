import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { LeafMark } from '@/components/LeafMark';
import { Stack } from '@/components/Stack';
import type { Ending } from '@/domain/ending';
import { type Feeling, selectFeelings } from '@/domain/feeling';
import { BookCover } from '@/features/covers/BookCover';
import { formatLongDate } from '@/lib/dates';
import { getFeelingColor } from '@/theme/feelingColors';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { getDirectionStyle } from '../directionStyle';
import { getClosingLineLayout } from './closingLineLayout';
import { OtherReadings } from './OtherReadings';

const LONG_TITLE_LENGTH = 80;

interface EndingDetailViewProps {
  ending: Ending;
  feelings: Feeling[];
}

export function EndingDetailView({ ending, feelings }: EndingDetailViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { book, closingLine } = ending;
  const { variant, isCentered } = getClosingLineLayout(closingLine);

  return (
    <Stack gap="xl" style={styles.content}>
      <Stack gap="gutter" style={layout.centered}>
        <BookCover book={book} width={sizes.coverLarge} />
        <Stack gap="xxs" style={styles.fullWidth}>
          <AppText
            role="heading"
            variant={book.title.length > LONG_TITLE_LENGTH ? 'bookTitle' : 'heading'}
            isCentered
          >
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText color="textSecondary" isCentered>
              {book.author}
            </AppText>
          )}
        </Stack>
      </Stack>
      <View aria-hidden style={[layout.row, layout.centered]}>
        <Divider style={styles.rule} />
        <LeafMark size={sizes.iconSmall} color={colors.accent} />
        <Divider style={styles.rule} />
      </View>
      <AppText
        selectable
        variant={variant}
        style={[
          getDirectionStyle(closingLine),
          isCentered ? styles.centeredText : styles.centeredBlock,
        ]}
      >
        {closingLine}
      </AppText>
      <View style={styles.feelings}>
        {selectFeelings(feelings, ending.feelingIds).map(({ id, label }) => (
          <Chip key={id} label={label} color={getFeelingColor(id, colorScheme)} />
        ))}
      </View>
      <View>
        <AppText isCentered>Finished {formatLongDate(ending.finishedOn)}</AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          Saved {format(ending.savedAt, 'd MMMM yyyy, HH:mm')}
        </AppText>
      </View>
      <OtherReadings ending={ending} feelings={feelings} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  fullWidth: { width: '100%' },
  rule: { width: sizes.touchTarget },
  centeredBlock: { alignSelf: 'center', maxWidth: '100%' },
  centeredText: { textAlign: 'center', paddingHorizontal: spacing.md },
  feelings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
