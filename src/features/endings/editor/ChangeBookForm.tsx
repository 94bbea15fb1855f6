import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { SheetController } from '@/components/sheet/useSheet';
import { Stack } from '@/components/Stack';
import { useSchemaForm } from '@/components/useSchemaForm';
import { type BookFields, bookFieldsSchema } from '@/domain/book';
import { BookFieldInputs } from '@/features/lookup/BookFieldInputs';
import { createTypedQuery } from '@/features/lookup/lookupQueries';
import type { RootNavigation } from '@/navigation/types';

import { updateDraft, useEditorState, useEditorStore } from './editorStore';

export function ChangeBookForm({ sheet }: { sheet: SheetController }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const store = useEditorStore();
  const { id, book } = useEditorState(({ draft }) => draft);

  const form = useSchemaForm({
    schema: bookFieldsSchema,
    defaultValues: { title: book.title, author: book.author ?? '' },
    onSubmit: ({ title, author }) => {
      updateDraft(store, { book: { ...book, title, author: author || null } });
      sheet.close();
    },
  });

  function lookUpBook(fields: BookFields): void {
    const context = { openEndingId: id, unmatchedIsbn: book.olWorkKey === null ? book.isbn : null };
    sheet.close(() => navigation.push('ConfirmBook', { query: createTypedQuery(fields), context }));
  }

  return (
    <>
      <BookFieldInputs form={form} returnKeyType="done" />
      <Stack gap="sm">
        <Button label="Done" onPress={form.submitForm} />
        <Button
          variant="secondary"
          icon={Search}
          label={book.coverId === null ? 'Find its cover' : 'Look it up again'}
          onPress={() => void form.handleSubmit(lookUpBook)()}
        />
      </Stack>
    </>
  );
}
