import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { BarcodeViewProps, Camera, CameraViewProps, PhotoViewProps } from '@/services/camera';
import type { MediaStore } from '@/services/files';
import type { PermissionStatus } from '@/services/permission';

import { SAMPLE_PAGES } from '../samples/samplePages';
import { BackCoverScene, PageScene } from './cameraScenes';
import type { ConditionsStore } from './conditions';

const SCAN_INTERVAL_MS = 1200;

interface CameraSession {
  isActive: boolean;
  isTorchOn: boolean;
}

export interface FakeCamera extends Camera {
  session: StoreApi<CameraSession>;
  /** Reports one frame's codes to the mounted `BarcodeView`. */
  emitCodes: (codes: string[]) => void;
}

export function createFakeCamera(conditions: ConditionsStore, mediaStore: MediaStore): FakeCamera {
  const session = createStore<CameraSession>(() => ({ isActive: false, isTorchOn: false }));
  const codeListeners = new Set<(codes: string[]) => void>();

  function useSession({ isActive, isTorchOn, onError }: CameraViewProps): void {
    const { camera } = useStore(conditions);
    useEffect(() => {
      session.setState({ isActive, isTorchOn });
      return () => session.setState(session.getInitialState());
    }, [isActive, isTorchOn]);
    useEffect(() => {
      if (camera === 'in-use') onError(new Error('device/camera-already-in-use'));
    }, [camera, onError]);
    if (camera === 'render-error') throw new Error('Simulated render error: camera=render-error');
  }

  function BarcodeView({ onCodesScanned, ...props }: BarcodeViewProps): ReactElement {
    const { barcode } = useStore(conditions);
    const reportCodes = useEffectEvent(onCodesScanned);
    useSession(props);
    useEffect(() => {
      const listener = (codes: string[]): void => reportCodes(codes);
      codeListeners.add(listener);
      return () => void codeListeners.delete(listener);
    }, []);
    useEffect(() => {
      if (!props.isActive || barcode === 'none') return;
      const timer = setInterval(() => reportCodes([barcode]), SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [props.isActive, barcode]);
    return <BackCoverScene code={barcode === 'none' ? null : barcode} />;
  }

  function PhotoView({ ref, ...props }: PhotoViewProps): ReactElement {
    const { page } = useStore(conditions);
    useSession(props);
    useImperativeHandle(ref, () => ({
      takePhoto: () => mediaStore.put('photo.jpg', [new Uint8Array(1)]),
    }));
    return <PageScene page={page === 'blank' ? null : SAMPLE_PAGES[page]} />;
  }

  function getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(conditions.getState().cameraPermission);
  }

  return {
    session,
    emitCodes: (codes) => codeListeners.forEach((listener) => listener(codes)),
    getPermission,
    requestPermission: getPermission,
    getBackDevice: () =>
      Promise.resolve(conditions.getState().camera === 'missing' ? null : { hasTorch: true }),
    BarcodeView,
    PhotoView,
  };
}
