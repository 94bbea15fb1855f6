import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  type CameraDevice as VisionCameraDevice,
  type CameraProps,
  type CodeType,
  type DeviceFilter,
  getCameraDevice,
  useCameraDevice,
  useCodeScanner,
  Camera as VisionCamera,
} from 'react-native-vision-camera';

import type {
  BarcodeViewProps,
  Camera,
  CameraDevice,
  CameraViewProps,
  PhotoViewProps,
} from '@/services/camera';
import type { PermissionStatus } from '@/services/permission';

import { ensureDirectory, getCachePath, TEMPORARY_DIRECTORY_NAMES, toFileUri } from './fileSystem';

/** Older paperbacks carry only a UPC-A code, which Android does not report as EAN-13. */
const CODE_TYPES: CodeType[] = ['ean-13', 'upc-a'];

/**
 * The wide lens of an iPhone Pro cannot focus on a close barcode. A device that includes the
 * ultra-wide lens switches to it automatically.
 */
const DEVICE_FILTER: DeviceFilter =
  Platform.OS === 'ios'
    ? { physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'] }
    : {};

function getSessionProps(
  device: VisionCameraDevice,
  { isActive, isTorchOn, onError }: CameraViewProps,
): CameraProps {
  return {
    device,
    isActive,
    onError,
    // The session fails if the torch is requested on a device without one.
    torch: isActive && isTorchOn && device.hasTorch ? 'on' : 'off',
    zoom: device.neutralZoom,
    // A SurfaceView ignores its parent's clipping and opacity.
    androidPreviewViewType: 'texture-view',
    style: StyleSheet.absoluteFill,
  };
}

function BarcodeView({ onCodesScanned, ...viewProps }: BarcodeViewProps): ReactElement | null {
  const device = useCameraDevice('back', DEVICE_FILTER);
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: (codes) => {
      const values = codes.flatMap((code) => code.value ?? []);
      if (values.length > 0) onCodesScanned(values);
    },
  });

  if (!device) return null;
  return <VisionCamera {...getSessionProps(device, viewProps)} codeScanner={codeScanner} />;
}

async function takePhoto(visionCamera: VisionCamera | null): Promise<string> {
  if (!visionCamera) throw new Error('takePhoto requires a mounted back camera');

  const directoryPath = getCachePath(TEMPORARY_DIRECTORY_NAMES.pagePhotos);
  await ensureDirectory(directoryPath);
  const photo = await visionCamera.takePhoto({ path: directoryPath, enableShutterSound: false });
  // photo.path is a file:// URI on iOS and a plain path on Android.
  return Platform.OS === 'ios' ? photo.path : toFileUri(photo.path);
}

function PhotoView({ ref, ...viewProps }: PhotoViewProps): ReactElement | null {
  const device = useCameraDevice('back', DEVICE_FILTER);
  const cameraRef = useRef<VisionCamera>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraRef.current) }), []);

  if (!device) return null;
  return (
    <VisionCamera
      {...getSessionProps(device, viewProps)}
      ref={cameraRef}
      photo
      // The orientation sensor is unreliable while the phone is held flat above a page.
      outputOrientation="preview"
    />
  );
}

function getBackDevice(): Promise<CameraDevice | null> {
  const device = getCameraDevice(VisionCamera.getAvailableCameraDevices(), 'back', DEVICE_FILTER);
  return Promise.resolve(device ? { hasTorch: device.hasTorch } : null);
}

function getPermission(): Promise<PermissionStatus> {
  const isGranted = VisionCamera.getCameraPermissionStatus() === 'granted';
  return Promise.resolve(isGranted ? 'granted' : 'denied');
}

function requestPermission(): Promise<PermissionStatus> {
  return VisionCamera.requestCameraPermission();
}

export const visionCamera: Camera = {
  getPermission,
  requestPermission,
  getBackDevice,
  BarcodeView,
  PhotoView,
};
