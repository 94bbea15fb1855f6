import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Notice, type NoticeProps } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { BookPreview } from '@/features/export/BookPreview';

interface PremiumHeroProps {
  title: string;
  /** Replaces the description. */
  notice: NoticeProps | null;
}

export function PremiumHero({ title, notice }: PremiumHeroProps): ReactElement {
  return (
    <Stack gap={notice ? 'sm' : 'xs'}>
      <BookPreview paperSize="A5" arrangement="overlapping" />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {notice ? (
        <Notice {...notice} />
      ) : (
        <AppText color="textSecondary" isCentered>
          Every ending typeset on its own page, ready to print, bind or share.
        </AppText>
      )}
    </Stack>
  );
}
