import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { createRef, Suspense } from 'react';
import { NativeModules, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { camera } from '@/device/camera';
import { visionCamera } from '@/device/visionCamera';
import type { BarcodeViewProps, PhotoViewHandle } from '@/services/camera';

import { setCameraDevices } from './support/visionCameraMock';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./support/visionCameraMock').loadVisionCamera(),
);

const PHOTO_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/photos`;

function renderBarcodeView(overrides: Partial<BarcodeViewProps> = {}) {
  const handlers = { onError: jest.fn(), onCodesScanned: jest.fn() };
  render(<visionCamera.BarcodeView isActive isTorchOn={false} {...handlers} {...overrides} />);
  return handlers;
}

function renderPhotoView() {
  const ref = createRef<PhotoViewHandle>();
  render(<visionCamera.PhotoView ref={ref} isActive isTorchOn={false} onError={jest.fn()} />);
  return ref;
}

beforeEach(() => setCameraDevices([{ hasTorch: true }]));

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['not-determined', 'denied'],
    ['restricted', 'denied'],
    ['denied', 'denied'],
  ])('reads the status %s as %s', async (nativeStatus, expected) => {
    NativeModules.CameraView.getCameraPermissionStatus.mockReturnValue(nativeStatus);

    expect(await visionCamera.getPermission()).toBe(expected);
  });

  it.each(['granted', 'denied'])('returns the prompt result %s', async (result) => {
    NativeModules.CameraView.requestCameraPermission.mockResolvedValue(result);

    expect(await visionCamera.requestPermission()).toBe(result);
  });
});

describe('getBackDevice', () => {
  it.each([true, false])('reports hasTorch=%s', async (hasTorch) => {
    setCameraDevices([{ hasTorch }]);

    expect(await visionCamera.getBackDevice()).toEqual({ hasTorch });
  });

  it('returns null when there is only a front camera', async () => {
    setCameraDevices([{ position: 'front' }]);

    expect(await visionCamera.getBackDevice()).toBeNull();
  });
});

describe('BarcodeView', () => {
  it('scans EAN-13 and UPC-A codes', () => {
    renderBarcodeView();

    expect(screen.root.props.codeScannerOptions.codeTypes).toEqual(['ean-13', 'upc-a']);
  });

  it('reports every decoded value in a frame', () => {
    const { onCodesScanned } = renderBarcodeView();
    const codes = [
      { type: 'upc-a', value: '036000291452' },
      { type: 'ean-13' },
      { type: 'ean-13', value: '9780141439518' },
    ];

    fireEvent(screen.root, 'codeScanned', { nativeEvent: { codes } });

    expect(onCodesScanned).toHaveBeenCalledWith(['036000291452', '9780141439518']);
  });

  it('ignores a frame without a decoded value', () => {
    const { onCodesScanned } = renderBarcodeView();

    fireEvent(screen.root, 'codeScanned', { nativeEvent: { codes: [{ type: 'ean-13' }] } });

    expect(onCodesScanned).not.toHaveBeenCalled();
  });

  it('reports a session failure as an Error', () => {
    const { onError } = renderBarcodeView();
    const nativeEvent = { code: 'device/camera-already-in-use', message: 'Camera in use' };

    fireEvent(screen.root, 'error', { nativeEvent });

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });

  it('stops the session when isActive is false', () => {
    renderBarcodeView({ isActive: false });

    expect(screen.root).toHaveProp('isActive', false);
  });

  it.each([
    { hasTorch: true, isActive: true, expected: 'on' },
    { hasTorch: true, isActive: false, expected: 'off' },
    { hasTorch: false, isActive: true, expected: 'off' },
  ])(
    'sets a requested torch $expected when hasTorch=$hasTorch and isActive=$isActive',
    ({ hasTorch, isActive, expected }) => {
      setCameraDevices([{ hasTorch }]);

      renderBarcodeView({ isActive, isTorchOn: true });

      expect(screen.root).toHaveProp('torch', expected);
    },
  );

  it('prefers a dual-lens device at its neutral zoom, on iOS only', () => {
    setCameraDevices([
      { id: 'wide' },
      { id: 'ultra-wide', physicalDevices: ['ultra-wide-angle-camera'] },
      {
        id: 'dual',
        physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
        neutralZoom: 2,
      },
    ]);

    renderBarcodeView();

    const { cameraId, zoom } = screen.root.props;
    expect([cameraId, zoom]).toEqual(Platform.select({ ios: ['dual', 2], android: ['wide', 1] }));
  });
});

describe('PhotoView', () => {
  it('enables photo capture', () => {
    renderPhotoView();

    expect(screen.root).toHaveProp('photo', true);
  });

  it('resolves takePhoto to a file URI in the photo directory', async () => {
    const ref = renderPhotoView();

    expect(await ref.current?.takePhoto()).toBe(`file://${PHOTO_DIRECTORY}/page.jpg`);
  });

  it('creates the photo directory', async () => {
    const ref = renderPhotoView();

    await ref.current?.takePhoto();

    expect(existsSync(PHOTO_DIRECTORY)).toBe(true);
  });

  it('rejects takePhoto when there is no back camera', async () => {
    setCameraDevices([]);
    const ref = renderPhotoView();

    await expect(ref.current?.takePhoto()).rejects.toThrow('requires a mounted back camera');
  });
});

describe('lazily loaded camera', () => {
  it('delegates getBackDevice', async () => {
    expect(await camera.getBackDevice()).toEqual(await visionCamera.getBackDevice());
  });

  it('attaches the ref of PhotoView once it has loaded', async () => {
    const ref = createRef<PhotoViewHandle>();

    await renderAsync(
      <Suspense>
        <camera.PhotoView ref={ref} isActive isTorchOn={false} onError={jest.fn()} />
      </Suspense>,
    );

    expect(ref.current).toEqual({ takePhoto: expect.any(Function) });
  });
});
