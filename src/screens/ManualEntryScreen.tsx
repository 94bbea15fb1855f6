import type { ReactElement } from 'react';

import { ManualEntryForm } from '@/features/lookup/ManualEntryForm';
import type { RootScreenProps } from '@/navigation/types';

export function ManualEntryScreen({ route }: RootScreenProps<'ManualEntry'>): ReactElement {
  return (
    <ManualEntryForm
      title="Name the book"
      subtitle="It gets a cloth binding on your shelf, and you can find its cover later."
      {...route.params}
    />
  );
}
