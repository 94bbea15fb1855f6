import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { QueryFallbackScreen } from '@/components/QueryFallbackScreen';
import { Screen } from '@/components/Screen';
import { useEndingSummaries } from '@/features/endings/endingHooks';
import { ExportView } from '@/features/export/ExportView';
import { useOpenAddBook } from '@/features/lookup/addBookContext';
import { isPremium } from '@/features/premium/trustedEntitlement';
import { useEntitlement } from '@/features/premium/useEntitlement';
import type { RootScreenProps } from '@/navigation/types';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
  const openAddBook = useOpenAddBook();
  const endingsQuery = useEndingSummaries();
  const isLocked = !isPremium(useEntitlement());

  useEffect(() => {
    if (isLocked) navigation.replace('Premium');
  }, [isLocked, navigation]);

  if (isLocked) return <Screen />;
  if (!endingsQuery.data) return <QueryFallbackScreen query={endingsQuery} />;
  if (endingsQuery.data.length > 0) return <ExportView endingCount={endingsQuery.data.length} />;

  return (
    <Screen>
      <MessageView
        illustration={<IconTile icon={BookOpen} />}
        title="Add an ending first"
        message="Your Book of Endings gets a page for every book on your shelf."
      >
        <Button icon={Plus} label="Add a book" onPress={openAddBook} />
      </MessageView>
    </Screen>
  );
}
