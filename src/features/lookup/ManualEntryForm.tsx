import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useSchemaForm } from '@/components/useSchemaForm';
import { bookFieldsSchema } from '@/domain/book';
import type { LookupContext, LookupQuery } from '@/domain/lookupQuery';

import { BookFieldInputs } from './BookFieldInputs';
import { createManualBook, getQueryFields } from './lookupQueries';
import { useSelectBook } from './useSelectBook';

interface ManualEntryFormProps {
  title: string;
  subtitle: string;
  query: LookupQuery;
  context: LookupContext;
  /** Buttons below Continue. */
  children?: ReactNode;
}

export function ManualEntryForm({
  title,
  subtitle,
  query,
  context,
  children,
}: ManualEntryFormProps): ReactElement {
  const selectBook = useSelectBook(context);
  const defaultValues = getQueryFields(query);
  const form = useSchemaForm({
    schema: bookFieldsSchema,
    defaultValues,
    onSubmit: (fields) => selectBook(createManualBook(fields, context)),
  });

  return (
    <Screen
      footer={
        <>
          <Button label="Continue" onPress={form.submitForm} />
          {children}
        </>
      }
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      <BookFieldInputs form={form} returnKeyType="done" autoFocus={defaultValues.title === ''} />
      {typeof context.unmatchedIsbn === 'string' && (
        <AppText variant="caption" color="textSecondary">
          ISBN {context.unmatchedIsbn}
        </AppText>
      )}
    </Screen>
  );
}
