import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { InfoRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useAnnouncement } from '@/components/useAnnouncement';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { importJournal } from '@/database/journal';
import { useJournalMutation } from '@/database/journalHooks';
import { formatLongDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { RootNavigation } from '@/navigation/types';
import { useServices } from '@/services/servicesContext';

import type { RestorePreview } from './backupTransfer';

interface RestoreViewProps {
  preview: RestorePreview;
  onCancel: () => void;
}

/** Previews a validated backup, restores it on confirmation, and shows the result. */
export function RestoreView({
  preview: { backup, counts },
  onCancel,
}: RestoreViewProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { createUuid } = useServices();
  const restoreMutation = useJournalMutation((database) =>
    importJournal(database, backup, createUuid),
  );
  const hasNewContent = counts.newEndingCount + counts.newFeelingCount > 0;
  const title = hasNewContent ? 'Restore this backup?' : 'Nothing to restore';
  useAnnouncement(title);

  if (restoreMutation.isSuccess) {
    return (
      <Screen footer={<Button label="See your shelf" onPress={() => navigation.popTo('Shelf')} />}>
        <MessageView
          illustration={<IconTile icon={CircleCheck} />}
          title={`${formatCount(restoreMutation.data.newEndingCount, 'ending')} restored`}
          message="Everything is back on your shelf, with its dates and feelings."
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          {hasNewContent && (
            <Button
              label="Restore"
              isBusy={restoreMutation.isPending}
              onPress={restoreMutation.mutate}
            />
          )}
          <Button
            variant="secondary"
            label={hasNewContent ? 'Cancel' : 'Done'}
            isDisabled={restoreMutation.isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      <ScreenTitle title={title} subtitle={`Backed up on ${formatLongDate(backup.exportedAt)}`} />
      <RowGroup footnote="No ending on this phone is replaced or removed.">
        <InfoRow label="Endings to add" value={counts.newEndingCount.toLocaleString('en')} />
        <InfoRow
          label="Already on your shelf"
          value={counts.existingEndingCount.toLocaleString('en')}
        />
        <InfoRow label="Feelings to add" value={counts.newFeelingCount.toLocaleString('en')} />
      </RowGroup>
      {restoreMutation.isError && (
        <WriteErrorNotice title="Couldn't restore. Nothing has changed" />
      )}
    </Screen>
  );
}
