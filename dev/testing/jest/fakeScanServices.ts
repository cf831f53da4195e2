import { writeFile } from '@gable/mobile/src/services/files/writeFile';
import { jest } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function CameraPreviewStandIn({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera/photo.jpg' }));
  useEffect(onReady, [onReady]);
  return createElement(View, { 'aria-label': 'Camera preview', ...props });
}

/** Points the open camera at a QR code. */
export async function showQrCode(content) {
  await fireEventAsync(await screen.findByLabelText('Camera preview'), 'qrCode', content);
}

/** The camera is allowed, the library is empty and no photo has text until a test says otherwise. */
export function createFakeScanServices({ fileStore, createId }) {
  return {
    camera: {
      Preview: CameraPreviewStandIn,
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      readQrCode: jest.fn(async () => null),
    },
    photoLibrary: { pickPhotos: jest.fn(async () => []) },
    imageProcessor: {
      transformImage: jest.fn(async () => {
        const { uri } = await writeFile(fileStore, `cache/images/${createId()}.jpg`, JPEG_BYTES);
        return { uri, width: 1200, height: 1600 };
      }),
      deleteImage: jest.fn(),
    },
    textRecognizer: { recognizeLines: jest.fn(async () => []) },
  };
}
