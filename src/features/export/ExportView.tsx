import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useAnnouncement } from '@/components/useAnnouncement';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { formatCount } from '@/lib/text';

import { BookPreview } from './BookPreview';
import { ExportProgress } from './ExportProgress';
import type { PaperSize } from './paperSize';
import { PaperSizePicker } from './PaperSizePicker';
import { BOOK_TITLE } from './titlePageText';
import { usePdfExport } from './usePdfExport';

const DONE_TITLE = 'Your book is ready';

export function ExportView({ endingCount }: { endingCount: number }): ReactElement {
  const navigation = useNavigation();
  const [paperSize, setPaperSize] = useState<PaperSize>('A5');
  const { status, completedPageCount, hasShareFailed, startExport, cancelExport, sharePdf } =
    usePdfExport();
  const pageCount = endingCount + 1;
  const pageCountText = formatCount(pageCount, 'page');
  useAnnouncement(status === 'success' ? DONE_TITLE : null);

  if (status === 'success') {
    const footer = (
      <>
        {hasShareFailed && (
          <Notice
            title="Couldn't share the PDF"
            message="It is still here. Try again, or choose another app."
          />
        )}
        <Button icon={Share} label="Share PDF" onPress={sharePdf} />
        <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
      </>
    );
    return (
      <Screen footer={footer}>
        <ScreenTitle title={DONE_TITLE} subtitle={`${pageCountText} on ${paperSize} paper`} />
        <BookPreview paperSize={paperSize} arrangement="side-by-side" />
        <AppText color="textSecondary">
          To bind it, print on both sides at actual size and flip on the long edge. The inner
          margins leave room for the binding.
        </AppText>
      </Screen>
    );
  }

  const footer =
    status === 'pending' ? (
      <>
        <ExportProgress completedPageCount={completedPageCount} pageCount={pageCount} />
        <Button
          key="cancel"
          variant="secondary"
          hasActivationDelay
          label="Cancel"
          onPress={cancelExport}
        />
      </>
    ) : (
      <>
        {status === 'error' && <WriteErrorNotice title="Couldn't make the PDF" />}
        <Button label="Generate PDF" onPress={() => startExport(paperSize)} />
      </>
    );

  return (
    <Screen footer={footer}>
      <ScreenTitle
        title={BOOK_TITLE}
        subtitle={`${pageCountText}: a title page and ${formatCount(endingCount, 'ending')}`}
      />
      <BookPreview paperSize={paperSize} arrangement="side-by-side" />
      <PaperSizePicker
        value={paperSize}
        isDisabled={status === 'pending'}
        onChange={setPaperSize}
      />
    </Screen>
  );
}
