import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { CameraDevice } from 'react-native-vision-camera';

/** Returns the real react-native-vision-camera on mocks of its native modules. */
export function loadVisionCamera() {
  NativeModules.CameraView = {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  };
  NativeModules.CameraDevices = {
    getConstants: () => ({ availableCameraDevices: [] }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const library = jest.requireActual('react-native-vision-camera');
  // The real method needs a native view tag. Its result is a URI on iOS and a path on Android.
  library.Camera.prototype.takePhoto = async ({ path }: { path: string }) => ({
    path: Platform.select({ ios: `file://${path}/page.jpg`, android: `${path}/page.jpg` }),
  });
  return library;
}

const BACK_DEVICE: Partial<CameraDevice> = {
  id: 'wide',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  hardwareLevel: 'full',
  hasTorch: true,
  neutralZoom: 1,
};

/** Each element overrides fields of a back wide-angle camera with a torch. */
export function setCameraDevices(overrides: Partial<CameraDevice>[]) {
  const devices = overrides.map((override) => ({ ...BACK_DEVICE, ...override }));
  DeviceEventEmitter.emit('CameraDevicesChanged', devices);
}
