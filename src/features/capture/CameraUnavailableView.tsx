import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { HeaderBar } from '@/components/HeaderBar';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { useOpenSystemSettings } from '@/components/useOpenSystemSettings';
import { TypeTitleButton } from '@/features/lookup/TypeTitleButton';

const MESSAGES = {
  missing: {
    title: 'No camera found',
    message: "This device has no back camera. You can type the book's title or its ISBN instead.",
  },
  failed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Close that app and try again.',
  },
};

interface CameraUnavailableViewProps {
  reason: 'denied' | 'missing' | 'failed';
  /** Why this screen needs the camera. */
  purpose: string;
  onRetry: () => void;
}

export function CameraUnavailableView({
  reason,
  purpose,
  onRetry,
}: CameraUnavailableViewProps): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  const text =
    reason === 'denied'
      ? { title: 'Lastleaf needs the camera', message: purpose }
      : MESSAGES[reason];

  return (
    <Screen
      header={<HeaderBar backLabel="Close" />}
      footer={
        <>
          <TypeTitleButton variant="primary" />
          {reason === 'denied' && (
            <Button variant="secondary" label="Open Settings" onPress={openSystemSettings} />
          )}
          {reason === 'failed' && <Button variant="secondary" label="Retry" onPress={onRetry} />}
        </>
      }
    >
      <MessageView illustration={<IconTile icon={CameraOff} />} {...text} />
    </Screen>
  );
}
