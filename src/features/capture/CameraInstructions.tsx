import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { useAnnouncement } from '@/components/useAnnouncement';

interface CameraInstructionsProps {
  title: string;
  message: string;
  isError?: boolean;
}

export function CameraInstructions({
  title,
  message,
  isError = false,
}: CameraInstructionsProps): ReactElement {
  useAnnouncement(title);
  return (
    <Stack gap="xs" accessible>
      <AppText variant="barTitle" color={isError ? 'danger' : 'textPrimary'} isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {message}
      </AppText>
    </Stack>
  );
}
