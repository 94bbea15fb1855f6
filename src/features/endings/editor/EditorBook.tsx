import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { BookCover } from '@/features/covers/BookCover';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/metrics';

import { ChangeBookForm } from './ChangeBookForm';
import { useEditorState } from './editorStore';

export function EditorBook(): ReactElement {
  const book = useEditorState(({ draft }) => draft.book);
  const sheet = useSheet();
  return (
    <View style={layout.row}>
      <BookCover book={book} width={sizes.coverSmall} />
      <View accessible style={layout.fill}>
        <AppText variant="bookTitle" numberOfLines={2}>
          {book.title}
        </AppText>
        {book.author !== null && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {book.author}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        isCompact
        label="Change"
        accessibilityHint="Corrects the title and author"
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title="Change book">
        <ChangeBookForm sheet={sheet} />
      </Sheet>
    </View>
  );
}
