import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Stack } from '@/components/Stack';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { renameFeeling, setPresetHidden } from '@/database/feelings';
import { useJournalMutation } from '@/database/journalHooks';
import { type Feeling, findFeelingByLabel } from '@/domain/feeling';

import { FeelingLabelForm } from './FeelingLabelForm';

interface EditFeelingFormProps {
  feeling: Feeling;
  feelings: Feeling[];
  onDone: () => void;
  onRequestDelete: () => void;
}

export function EditFeelingForm({
  feeling,
  feelings,
  onDone,
  onRequestDelete,
}: EditFeelingFormProps): ReactElement {
  const { id, isHidden } = feeling;
  const renameMutation = useJournalMutation((database, label: string) =>
    renameFeeling(database, { id, label }),
  );
  const visibilityMutation = useJournalMutation((database) =>
    setPresetHidden(database, { id, isHidden: !isHidden }),
  );

  function getConflictMessage(label: string): string | undefined {
    const duplicate = findFeelingByLabel(feelings, label);
    if (!duplicate || duplicate.id === id) return undefined;
    return `You already have a feeling called “${duplicate.label}”`;
  }

  return (
    <>
      <FeelingLabelForm
        initialLabel={feeling.label}
        submitLabel="Rename"
        getConflictMessage={getConflictMessage}
        submission={renameMutation}
        onSubmit={(label) => renameMutation.mutate(label, { onSuccess: () => onDone() })}
      />
      <Divider />
      {visibilityMutation.isError && <WriteErrorNotice title="Couldn't change this feeling" />}
      {feeling.isPreset ? (
        <Stack gap="sm">
          <Button
            variant="secondary"
            icon={isHidden ? Eye : EyeOff}
            label={isHidden ? 'Show feeling' : 'Hide feeling'}
            onPress={() => visibilityMutation.mutate(undefined, { onSuccess: () => onDone() })}
          />
          <AppText variant="small" color="textSecondary" isCentered>
            A hidden feeling stays on the endings that have it.
          </AppText>
        </Stack>
      ) : (
        <Button variant="secondary" icon={Trash} label="Delete feeling" onPress={onRequestDelete} />
      )}
    </>
  );
}
