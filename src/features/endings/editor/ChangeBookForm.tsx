import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { SheetController } from '@/components/sheet/useSheet';
import { Stack } from '@/components/Stack';
import { SwitchIndicator } from '@/components/SwitchIndicator';
import { useSchemaForm } from '@/components/useSchemaForm';
import type { BookFields } from '@/domain/book';
import { BookFieldInputs } from '@/features/lookup/BookFieldInputs';
import {
  createManualBook,
  createTypedQuery,
  typedQuerySchema,
} from '@/features/lookup/lookupQueries';
import type { RootNavigation } from '@/navigation/types';

import { isTitleCorrection } from './bookChanges';
import { updateDraft, useEditorState, useEditorStore } from './editorStore';

export function ChangeBookForm({ sheet }: { sheet: SheetController }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const store = useEditorStore();
  const { id, book } = useEditorState(({ draft }) => draft);
  const [sameBookChoice, setSameBookChoice] = useState<boolean>();
  const isSameBook = (title: string): boolean =>
    sameBookChoice ?? isTitleCorrection(book.title, title);

  function lookUpBook(fields: BookFields): void {
    const unmatchedIsbn = book.olWorkKey === null && isSameBook(fields.title) ? book.isbn : null;
    const context = { openEndingId: id, unmatchedIsbn };
    sheet.close(() => navigation.push('ConfirmBook', { query: createTypedQuery(fields), context }));
  }

  function applyFields(fields: BookFields): void {
    const manualBook = createManualBook(fields, {});
    const { title, author } = manualBook;
    updateDraft(store, { book: isSameBook(title) ? { ...book, title, author } : manualBook });
    sheet.close();
  }

  const form = useSchemaForm({
    schema: typedQuerySchema,
    defaultValues: { title: book.title, author: book.author ?? '' },
    onSubmit: (fields) =>
      createTypedQuery(fields).type === 'isbn' ? lookUpBook(fields) : applyFields(fields),
  });
  const typedTitle = useWatch({ control: form.control, name: 'title' });
  const hasIdentifier = book.isbn !== null || book.olWorkKey !== null;

  return (
    <>
      <BookFieldInputs form={form} returnKeyType="done" />
      {hasIdentifier && (typedTitle !== book.title || sameBookChoice !== undefined) && (
        <RowGroup>
          <ActionRow
            role="switch"
            aria-checked={isSameBook(typedTitle)}
            label="It's the same book"
            description="Keeps its cover and ISBN"
            trailing={<SwitchIndicator isOn={isSameBook(typedTitle)} />}
            onPress={() => setSameBookChoice(!isSameBook(typedTitle))}
          />
        </RowGroup>
      )}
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
