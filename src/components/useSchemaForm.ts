import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

interface SchemaFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** While true, a repeated submission, such as from the return key, is ignored. */
  isBusy?: boolean;
  /** Receives the values as `schema` normalizes them. */
  onSubmit: (values: Values) => void;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => void;
}

/** A form that validates on submit, and on each change after that. */
export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  isBusy = false,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function submitForm(): void {
    if (!isBusy) void form.handleSubmit((values) => onSubmit(values))();
  }

  return { ...form, submitForm };
}
