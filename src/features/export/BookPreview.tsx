import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useJournalQuery } from '@/database/journalHooks';
import { useEndingSummaries } from '@/features/endings/endingHooks';
import { getToday } from '@/lib/dates';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { PRINT_COLORS } from '@/theme/print';
import { createThemedStyles } from '@/theme/theme';

import { PAPER_SIZES, type PaperSize } from './paperSize';
import { findPdfEntry } from './pdfEntries';
import { EndingPagePreview, TitlePagePreview } from './PreviewPages';

const OVERLAPPING_PAGE_WIDTH = 128;

/** Shown in the preview while the shelf is empty. */
const EXAMPLE_ENTRY = {
  title: 'The Great Gatsby',
  author: 'F. Scott Fitzgerald',
  closingLine: 'So we beat on, boats against the current, borne back ceaselessly into the past.',
  feelingLabels: ['Bittersweet'],
};

interface ScaledPageProps {
  paperSize: PaperSize;
  width: number;
  style: ViewStyle | false;
  children: ReactNode;
}

/** Lays out its children at the height of an A5 page, then scales them to `width`. */
function ScaledPage({ paperSize, width, style, children }: ScaledPageProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = PAPER_SIZES[paperSize].width / PAPER_SIZES[paperSize].height;
  const layoutSize = { width: PAPER_SIZES.A5.height * aspectRatio, height: PAPER_SIZES.A5.height };
  return (
    <View style={[layout.centered, styles.page, { width, height: width / aspectRatio }, style]}>
      <View style={[layoutSize, { transform: [{ scale: width / layoutSize.width }] }]}>
        {children}
      </View>
    </View>
  );
}

interface BookPreviewProps {
  paperSize: PaperSize;
  arrangement: 'overlapping' | 'side-by-side';
}

/** The title page and the first ending of the reader's own book. */
export function BookPreview({ paperSize, arrangement }: BookPreviewProps): ReactElement {
  const styles = useStyles();
  const contentWidth =
    Math.min(useSafeAreaFrame().width, sizes.contentMaxWidth) - 2 * spacing.gutter;
  const endings = useEndingSummaries().data ?? [];
  const firstId = endings[0]?.id ?? '';
  const firstEntry = useJournalQuery(['pdf-entry', firstId], (database) =>
    findPdfEntry(database, firstId),
  ).data;
  const isOverlapping = arrangement === 'overlapping';
  const width = isOverlapping ? OVERLAPPING_PAGE_WIDTH : (contentWidth - spacing.md) / 2;

  return (
    <View aria-hidden style={[layout.row, layout.centered, isOverlapping && styles.overlapping]}>
      <ScaledPage paperSize={paperSize} width={width} style={isOverlapping && styles.leftPage}>
        <TitlePagePreview endings={endings} />
      </ScaledPage>
      <ScaledPage paperSize={paperSize} width={width} style={isOverlapping && styles.rightPage}>
        {firstEntry !== undefined && (
          <EndingPagePreview entry={firstEntry ?? { ...EXAMPLE_ENTRY, finishedOn: getToday() }} />
        )}
      </ScaledPage>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    backgroundColor: PRINT_COLORS.paper,
    boxShadow: `0 ${spacing.xxs}px ${spacing.md}px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  overlapping: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  leftPage: { marginRight: -spacing.md, transform: [{ rotate: '-5deg' }] },
  rightPage: { transform: [{ rotate: '4deg' }] },
}));
