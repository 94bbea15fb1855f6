import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { Stack } from '@/components/Stack';
import { useScreenInsets } from '@/components/useScreenInsets';
import { useOpenAddBook } from '@/features/lookup/addBookContext';
import type { RootNavigation } from '@/navigation/types';
import { layout } from '@/theme/layout';

import { DraftCards } from './DraftCards';
import { EmptyShelfIllustration } from './EmptyShelfIllustration';
import { HEADER_COLLAPSE_DISTANCE } from './useHeaderCollapse';

interface EmptyShelfProps {
  feelingLabel: string | undefined;
  searchText: string;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

function EmptyShelfMessage({
  feelingLabel,
  searchText,
  onClearFilter,
  onClearSearch,
}: EmptyShelfProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const openAddBook = useOpenAddBook();

  if (searchText !== '') {
    const scope = feelingLabel === undefined ? 'on your shelf' : `tagged ${feelingLabel}`;
    // The wrapper keeps the message at the top, above the keyboard.
    return (
      <View>
        <MessageView
          illustration={<IconTile icon={SearchX} />}
          title="No books found"
          message={`No title or author ${scope} matches “${searchText}”.`}
        >
          <Button variant="secondary" label="Clear search" onPress={onClearSearch} />
        </MessageView>
      </View>
    );
  }

  if (feelingLabel !== undefined) {
    return (
      <MessageView
        illustration={<EmptyShelfIllustration hasBook={false} />}
        title={`No endings tagged ${feelingLabel}`}
        message="No book has left you feeling this way yet."
      >
        <Button variant="secondary" label="Clear filter" onPress={onClearFilter} />
      </MessageView>
    );
  }

  return (
    <MessageView
      illustration={<EmptyShelfIllustration hasBook />}
      title="No endings yet"
      message="When a book ends, keep its last line and how it left you."
    >
      <Stack gap="sm">
        <Button icon={Plus} label="Add your first book" onPress={openAddBook} />
        <Button
          variant="text"
          label="Restore from a backup"
          onPress={() => navigation.navigate('Backup')}
        />
      </Stack>
    </MessageView>
  );
}

export function EmptyShelf(props: EmptyShelfProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.grow,
        { paddingTop: HEADER_COLLAPSE_DISTANCE, paddingBottom: insets.bottom },
      ]}
    >
      <DraftCards />
      <View style={[layout.grow, layout.contentColumn]}>
        <EmptyShelfMessage {...props} />
      </View>
    </ScrollView>
  );
}
