import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { BookPreview } from '@/features/export/BookPreview';

export function PremiumHero({ title }: { title: string }): ReactElement {
  return (
    <Stack gap="xs">
      <BookPreview paperSize="A5" arrangement="overlapping" />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        Every ending typeset on its own page, ready to print, bind or share.
      </AppText>
    </Stack>
  );
}
