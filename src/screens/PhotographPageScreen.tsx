import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { CameraInstructions } from '@/features/capture/CameraInstructions';
import { CameraScreen } from '@/features/capture/CameraScreen';
import { ShutterButton } from '@/features/capture/ShutterButton';
import { type CaptureStatus, usePageCapture } from '@/features/capture/usePageCapture';
import { Viewfinder } from '@/features/capture/Viewfinder';
import { TypeTitleButton } from '@/features/lookup/TypeTitleButton';
import type { PhotoViewHandle } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

const INSTRUCTIONS: Record<CaptureStatus, { title: string; message: string }> = {
  framing: {
    title: 'Fit the whole page in the frame',
    message:
      'The photo and the closing line stay on this phone. A few words from higher up the page go to Open Library to find the book.',
  },
  recognizing: {
    title: 'Reading the page…',
    message:
      'The text is recognized here on your phone, without a connection. The photo is deleted as soon as that is done.',
  },
  'no-text': {
    title: 'No text found',
    message: 'Hold the page flat in good light, and fill the frame with it.',
  },
  failed: { title: "Couldn't read the photo", message: 'Nothing was kept or sent.' },
};

export function PhotographPageScreen(): ReactElement {
  const { PhotoView } = useServices().camera;
  const cameraRef = useRef<PhotoViewHandle>(null);
  const { status, capturePage, resetCapture } = usePageCapture(cameraRef);
  const isError = status === 'no-text' || status === 'failed';

  return (
    <CameraScreen
      title="Last page"
      purpose="It reads the last page so that you don't have to type it. The photo never leaves this phone, and is deleted at once."
      renderCamera={(props) => <PhotoView {...props} ref={cameraRef} />}
      viewfinder={<Viewfinder shape="page" />}
    >
      <CameraInstructions {...INSTRUCTIONS[status]} isError={isError} />
      {isError ? (
        <Stack gap="sm">
          <Button icon={Camera} label="Retake" onPress={resetCapture} />
          <TypeTitleButton />
        </Stack>
      ) : (
        <ShutterButton isBusy={status === 'recognizing'} onPress={capturePage} />
      )}
    </CameraScreen>
  );
}
