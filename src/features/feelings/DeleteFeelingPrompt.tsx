import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LoadErrorView } from '@/components/LoadErrorView';
import { Notice } from '@/components/Notice';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Confirmation } from '@/components/sheet/Confirmation';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { listEndingsWithOnlyFeeling } from '@/database/endingQueries';
import { deleteCustomFeeling } from '@/database/feelings';
import { useJournalMutation, useJournalQuery } from '@/database/journalHooks';
import type { FeelingWithCount } from '@/domain/feeling';
import { BookCover } from '@/features/covers/BookCover';
import { formatCount } from '@/lib/text';
import { sizes } from '@/theme/metrics';

const MAX_LISTED_BOOK_COUNT = 50;

interface DeleteFeelingPromptProps {
  feeling: FeelingWithCount;
  onDone: () => void;
  onEditEnding: (endingId: string) => void;
}

/** Asks for confirmation, or lists the books that block the deleteMutation. */
export function DeleteFeelingPrompt({
  feeling,
  onDone,
  onEditEnding,
}: DeleteFeelingPromptProps): ReactElement | null {
  const blockersQuery = useJournalQuery(['feeling-blockers', feeling.id], (database) =>
    listEndingsWithOnlyFeeling(database, feeling.id),
  );
  const deleteMutation = useJournalMutation((database) =>
    deleteCustomFeeling(database, feeling.id),
  );

  if (blockersQuery.isPending) return null;
  if (blockersQuery.isError) return <LoadErrorView onRetry={blockersQuery.refetch} />;

  const blockers = blockersQuery.data;
  if (blockers.length === 0) {
    return (
      <Confirmation
        message={
          feeling.endingCount === 0
            ? 'No ending has this feeling.'
            : `It will be removed from ${formatCount(feeling.endingCount, 'ending')}. The endings and their other feelings stay.`
        }
        confirmLabel="Delete feeling"
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: () => onDone() })}
        onCancel={onDone}
      >
        {deleteMutation.isError && <WriteErrorNotice title="Couldn't delete this feeling" />}
      </Confirmation>
    );
  }

  return (
    <>
      <Notice
        tone="info"
        title={`It is the only feeling on ${formatCount(blockers.length, 'book')}`}
        message="Every ending needs one, so choose another first."
      />
      <RowGroup>
        {blockers.slice(0, MAX_LISTED_BOOK_COUNT).map((ending) => (
          <ActionRow
            key={ending.id}
            leading={<BookCover book={ending} width={sizes.coverSmall} />}
            label={ending.title}
            description={ending.author ?? undefined}
            onPress={() => onEditEnding(ending.id)}
          />
        ))}
      </RowGroup>
      {blockers.length > MAX_LISTED_BOOK_COUNT && (
        <AppText variant="small" color="textSecondary" isCentered>
          and {formatCount(blockers.length - MAX_LISTED_BOOK_COUNT, 'more book')}
        </AppText>
      )}
      <Button variant="secondary" label="Keep feeling" onPress={onDone} />
    </>
  );
}
