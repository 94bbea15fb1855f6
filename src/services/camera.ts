import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from './permission';

export interface CameraViewProps {
  /** The capture session runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Reports a failure of the capture session, such as a camera that another app holds. */
  onError: (error: Error) => void;
}

export interface BarcodeViewProps extends CameraViewProps {
  /** Receives every code in a frame, once per frame. */
  onCodesScanned: (codes: string[]) => void;
}

export interface PhotoViewHandle {
  /** Resolves to the `file://` URI of a temporary photo, which `MediaStore.remove` deletes. */
  takePhoto: () => Promise<string>;
}

export interface PhotoViewProps extends CameraViewProps {
  ref: Ref<PhotoViewHandle>;
}

export interface CameraDevice {
  hasTorch: boolean;
}

/** Both views fill their parent, and may suspend on their first render. */
export interface Camera extends PermissionSource {
  getBackDevice: () => Promise<CameraDevice | null>;
  BarcodeView: ComponentType<BarcodeViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
