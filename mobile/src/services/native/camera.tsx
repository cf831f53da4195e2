import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  CameraView,
  Camera as ExpoCamera,
} from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../device/camera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/** On Android `data` is ML Kit's display value, which may omit part of the content. */
function getQrContent({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data;
}

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onStartError,
  onQrCode,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    captureImage: async () => {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onQrCode && ((result) => onQrCode(getQrContent(result)))}
      onCameraReady={onReady}
      onMountError={onStartError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  Preview: CameraPreview,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  readQrCode: async (uri) => {
    const [result] = await ExpoCamera.scanFromURLAsync(uri, ['qr']);
    return result ? getQrContent(result) : null;
  },
};
