import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import type { SchemaForm } from '@/components/useSchemaForm';
import type { BookFields } from '@/domain/book';

interface BookFieldInputsProps {
  form: SchemaForm<BookFields>;
  returnKeyType: 'search' | 'done';
  autoFocus?: boolean;
}

/** The title and author fields. The return key submits from either one. */
export function BookFieldInputs({
  form,
  returnKeyType,
  autoFocus = false,
}: BookFieldInputsProps): ReactElement {
  const sharedProps = {
    control: form.control,
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType,
    onSubmitEditing: form.submitForm,
  } as const;

  return (
    <>
      <TextField
        {...sharedProps}
        name="title"
        label="Title"
        placeholder={returnKeyType === 'search' ? 'Title or ISBN' : 'As on the cover'}
        autoFocus={autoFocus}
      />
      <TextField {...sharedProps} name="author" label="Author" placeholder="Optional" />
    </>
  );
}
