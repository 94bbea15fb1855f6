import type { ReactElement } from 'react';

import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { Stack } from './Stack';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <Stack gap="xs">
      <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </Stack>
  );
}
