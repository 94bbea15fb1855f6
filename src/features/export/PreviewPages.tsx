import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { LeafMark } from '@/components/LeafMark';
import { Stack } from '@/components/Stack';
import type { EndingSummary } from '@/domain/ending';
import { formatLongDate } from '@/lib/dates';
import { sizes, spacing } from '@/theme/metrics';
import {
  CLOSING_LINE_FONT_SIZES,
  MAX_SHORT_LINE_LENGTH,
  PRINT_COLORS,
  PRINT_TEXT_STYLES,
} from '@/theme/print';
import { fonts } from '@/theme/typography';

import type { PdfEntry } from './pdf/pdfEntry';
import { BOOK_TITLE, formatSubtitle, formatYearRange } from './titlePageText';

const FONT_STYLES = {
  regular: { fontFamily: fonts.serif },
  // iOS selects a family's face by fontStyle; Android would look for another file.
  italic: { fontFamily: fonts.serifItalic, fontStyle: Platform.OS === 'ios' ? 'italic' : 'normal' },
  semiBold: { fontFamily: fonts.serifSemiBold },
} as const;
const MAX_LINE_COUNT = 12;

function PrintText({
  variant,
  text,
}: {
  variant: keyof typeof PRINT_TEXT_STYLES;
  text: string;
}): ReactElement {
  const { fontName, fontSize, color } = PRINT_TEXT_STYLES[variant];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.centered, FONT_STYLES[fontName], { fontSize, color }]}
    >
      {text}
    </Text>
  );
}

// These pages approximate the PDF's layout in A5 points, without loading the PDF code.

export function TitlePagePreview({ endings }: { endings: EndingSummary[] }): ReactElement {
  return (
    <View style={styles.page}>
      <Stack gap="md" style={styles.body}>
        <LeafMark size={sizes.iconLarge} color={PRINT_COLORS.ink} />
        <PrintText variant="heading" text={BOOK_TITLE} />
        {endings.length > 0 && (
          <PrintText variant="subtitle" text={formatSubtitle(endings.length)} />
        )}
      </Stack>
      <PrintText variant="yearRange" text={formatYearRange(endings)} />
    </View>
  );
}

export function EndingPagePreview({ entry }: { entry: PdfEntry }): ReactElement {
  const isShort =
    entry.closingLine.length <= MAX_SHORT_LINE_LENGTH && !entry.closingLine.includes('\n');
  return (
    <View style={styles.page}>
      <Stack gap="gutter" style={styles.body}>
        <Text
          allowFontScaling={false}
          numberOfLines={MAX_LINE_COUNT}
          style={[styles.line, isShort && [styles.shortLine, styles.centered]]}
        >
          {entry.closingLine}
        </Text>
        <LeafMark size={spacing.md} color={PRINT_COLORS.ink} />
        <Stack gap="xxs" style={styles.caption}>
          <PrintText variant="title" text={entry.title} />
          <PrintText variant="author" text={entry.author ?? ''} />
        </Stack>
        <Stack gap="xxs" style={styles.caption}>
          <PrintText variant="details" text={entry.feelingLabels.join(' · ')} />
          <PrintText variant="details" text={`Finished ${formatLongDate(entry.finishedOn)}`} />
        </Stack>
      </Stack>
      <PrintText variant="pageNumber" text="2" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: '12%', paddingBottom: '10%' },
  body: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
  line: {
    maxWidth: '100%',
    fontFamily: fonts.serif,
    fontSize: CLOSING_LINE_FONT_SIZES.long,
    color: PRINT_COLORS.ink,
  },
  shortLine: { fontSize: CLOSING_LINE_FONT_SIZES.short },
});
