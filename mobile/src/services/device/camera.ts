import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the photo's URI. Its pixels may be rotated, as its EXIF orientation says. */
  captureImage: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `captureImage` fails before this call. */
  onReady: () => void;
  onStartError: () => void;
  /** Called repeatedly for as long as a code is in view. */
  onQrCode?: (content: string) => void;
}

export interface Camera {
  /** Fills its parent. Only one can be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
  hasPermission: () => Promise<boolean>;
  /** Prompts only while the system still allows it. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** The content of the first QR code in an image, or null. */
  readQrCode: (uri: string) => Promise<string | null>;
}
