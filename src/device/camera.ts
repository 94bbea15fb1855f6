import { lazy } from 'react';

import type { Camera } from '@/services/camera';

// react-native-vision-camera lists the cameras once, when its module is evaluated. On Android the
// list is empty if that happens at launch, before CameraX is ready.
async function loadCamera(): Promise<Camera> {
  return (await import('./visionCamera')).visionCamera;
}

export const camera: Camera = {
  getPermission: async () => (await loadCamera()).getPermission(),
  requestPermission: async () => (await loadCamera()).requestPermission(),
  getBackDevice: async () => (await loadCamera()).getBackDevice(),
  BarcodeView: lazy(async () => ({ default: (await loadCamera()).BarcodeView })),
  PhotoView: lazy(async () => ({ default: (await loadCamera()).PhotoView })),
};
