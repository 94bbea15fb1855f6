import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useSchemaForm } from '@/components/useSchemaForm';
import { WriteErrorNotice } from '@/components/WriteErrorNotice';
import { feelingLabelSchema } from '@/domain/feeling';

interface FeelingLabelFormProps {
  initialLabel?: string;
  submitLabel: string;
  /** Returns the message for a label that conflicts with another feeling. */
  getConflictMessage?: (label: string) => string | undefined;
  submission: { isPending: boolean; isError: boolean };
  onSubmit: (label: string) => void;
}

export function FeelingLabelForm({
  initialLabel = '',
  submitLabel,
  getConflictMessage,
  submission,
  onSubmit,
}: FeelingLabelFormProps): ReactElement {
  const labelSchema = feelingLabelSchema.superRefine((label, context) => {
    const message = getConflictMessage?.(label);
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  });
  const { control, submitForm } = useSchemaForm({
    schema: z.object({ label: labelSchema }),
    defaultValues: { label: initialLabel },
    onSubmit: ({ label }) => onSubmit(label),
  });

  return (
    <>
      <TextField
        control={control}
        name="label"
        label="Feeling"
        placeholder="Wistful, furious, homesick…"
        autoFocus={initialLabel === ''}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {submission.isError && <WriteErrorNotice title="Couldn't save this feeling" />}
      <Button label={submitLabel} isBusy={submission.isPending} onPress={submitForm} />
    </>
  );
}
