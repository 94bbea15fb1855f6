import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Row';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { showToast } from '@/components/Toast';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { useEndingSummaries } from '@/features/endings/endingHooks';
import { formatCount } from '@/lib/text';
import type { RootNavigation } from '@/navigation/types';

import { useDeleteAllData } from './useDeleteAllData';

export function DeleteAllDataRow(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const endingCount = useEndingSummaries().data?.length ?? 0;
  const deletion = useDeleteAllData();
  const sheet = useSheet();

  function showEmptyShelf(): void {
    showToast('All data deleted');
    navigation.popTo('Shelf');
  }

  return (
    <>
      <ActionRow
        icon={Trash}
        label="Delete all data"
        isDestructive
        trailing={null}
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title="Delete all data?">
        <Confirmation
          message={`This erases ${formatCount(endingCount, 'ending')}, your drafts and your own feelings from this phone, and turns the reminder off. It can't be undone. Your account and any backup files stay.`}
          confirmLabel="Delete everything"
          isBusy={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(undefined, { onSuccess: () => sheet.close(showEmptyShelf) })
          }
          onCancel={sheet.close}
        >
          {deletion.isError && <WriteErrorNotice title="Couldn't delete everything" />}
        </Confirmation>
      </Sheet>
    </>
  );
}
