import { writeFileAtomically } from '@gable/mobile/src/services/files/writeFile';
import { jest } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { SAMPLE_JPEG } from '../sampleFiles';
import { pressButton } from './interactions';

function CameraPreviewStandIn({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ captureImage: async () => 'file:///camera/photo.jpg' }));
  useEffect(onReady, [onReady]);
  return createElement(View, { 'aria-label': 'Camera preview', ...props });
}

/** Points the open camera at a QR code. */
export async function showQrCode(content) {
  await fireEventAsync(await screen.findByLabelText('Camera preview'), 'qrCode', content);
}

/** Takes and accepts a photo of the text `rows` with the open camera. */
export async function scanPhoto(phone, rows) {
  phone.services.textRecognizer.recognizeLines.mockResolvedValue(rows.map((text) => ({ text })));
  await pressButton('Take photo');
  await pressButton('Use photo');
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
        const { uri } = await writeFileAtomically(
          fileStore,
          `cache/images/${createId()}.jpg`,
          (writeChunk) => writeChunk(SAMPLE_JPEG),
        );
        return { uri, width: 1200, height: 1600 };
      }),
      deleteImage: jest.fn(),
    },
    textRecognizer: { recognizeLines: jest.fn(async () => []) },
  };
}
