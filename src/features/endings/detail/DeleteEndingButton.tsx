import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { showToast } from '@/components/Toast';
import { deleteEnding } from '@/database/endingMutations';
import { useJournalMutation } from '@/database/journalHooks';
import type { Ending } from '@/domain/ending';
import { truncateText } from '@/lib/text';

const MAX_QUOTED_TITLE_LENGTH = 60;

export function DeleteEndingButton({ ending }: { ending: Ending }): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  // Leaves before the queries refetch, so that the screen does not go blank first.
  const deleteMutation = useJournalMutation(async (database) => {
    await deleteEnding(database, ending.id);
    showToast('Ending deleted');
    navigation.goBack();
  });

  function confirmDeletion(): void {
    deleteMutation.mutate(undefined, {
      onError: () => showToast("Couldn't delete this ending. Try again."),
    });
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={sheet.open} />
      <Sheet controller={sheet} title="Delete this ending?">
        <Confirmation
          message={`“${truncateText(ending.book.title, MAX_QUOTED_TITLE_LENGTH)}” and its closing line will leave your shelf. This can't be undone.`}
          confirmLabel="Delete ending"
          onConfirm={() => sheet.close(confirmDeletion)}
          onCancel={sheet.close}
        />
      </Sheet>
    </>
  );
}
