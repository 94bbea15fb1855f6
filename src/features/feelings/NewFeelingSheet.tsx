import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import { findOrCreateFeeling } from '@/database/feelings';
import { useJournalMutation } from '@/database/journalHooks';
import { useServices } from '@/services/servicesContext';

import { FeelingLabelForm } from './FeelingLabelForm';

interface NewFeelingSheetProps {
  controller: SheetController;
  /** Receives the id of the new feeling, or of the existing one that the label duplicates. */
  onAdd: (feelingId: string) => void;
}

function NewFeelingForm({ controller, onAdd }: NewFeelingSheetProps): ReactElement {
  const { createUuid } = useServices();
  const createMutation = useJournalMutation((database, label: string) =>
    findOrCreateFeeling(database, { id: createUuid(), label }),
  );

  const addFeeling = (label: string): void =>
    createMutation.mutate(label, {
      onSuccess: (feeling) => {
        onAdd(feeling.id);
        controller.close();
      },
    });

  return (
    <FeelingLabelForm submitLabel="Add feeling" submission={createMutation} onSubmit={addFeeling} />
  );
}

export function NewFeelingSheet(props: NewFeelingSheetProps): ReactElement {
  return (
    <Sheet controller={props.controller} title="New feeling">
      <NewFeelingForm {...props} />
    </Sheet>
  );
}
