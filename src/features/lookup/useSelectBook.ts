import { useNavigation } from '@react-navigation/native';

import type { Book } from '@/domain/book';
import type { LookupContext } from '@/domain/lookupQuery';
import type { RootNavigation } from '@/navigation/types';
import { useServices } from '@/services/servicesContext';

/** Returns the function that ends a lookup by passing its book to a new or an open editor. */
export function useSelectBook({ openEndingId, pageText }: LookupContext): (book: Book) => void {
  const navigation = useNavigation<RootNavigation>();
  const { createUuid } = useServices();

  return (book) => {
    // The second tap of a double tap would open another editor.
    if (!navigation.isFocused()) return;
    if (openEndingId === undefined)
      navigation.push('WriteEnding', { endingId: createUuid(), book, pageText });
    else navigation.popTo('WriteEnding', { endingId: openEndingId, book }, { merge: true });
  };
}
