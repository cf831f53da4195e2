import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { nativeCamera } from './camera';
import { nativeImageProcessor } from './imageProcessor';
import { nativePhotoLibrary } from './photoLibrary';
import { nativeTextRecognizer } from './textRecognizer';
import { normalizePhoto } from '../scan/scannedPages';

const mockFileUris = new Set();

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: jest.fn(), scanFromURLAsync: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri) => ({
    exists: mockFileUris.has(uri),
    delete: () => mockFileUris.delete(uri),
  })),
}));

const IMAGE = { uri: 'file:///cache/page.jpg', width: 1200, height: 1600 };

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
  mockFileUris.add(IMAGE.uri);
});

describe('camera', () => {
  function renderPreview(props) {
    render(<nativeCamera.Preview {...props} />);
    return CameraView.mock.lastCall[0];
  }

  it('reports a permanent denial as not granted', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: false,
      expires: 'never',
    });

    expect(await nativeCamera.requestPermission()).toBe(false);
  });

  it('returns the URI of a photo', async () => {
    const ref = createRef();
    renderPreview({ ref }).ref.current = {
      takePictureAsync: async () => ({ ...IMAGE, format: 'jpg' }),
    };

    expect(await ref.current.captureImage()).toBe(IMAGE.uri);
  });

  it('prefers the raw QR content to Android’s display value', () => {
    const onQrCode = jest.fn();

    renderPreview({ onQrCode }).onBarcodeScanned({
      type: 'qr',
      data: '5550100',
      raw: 'tel:5550100',
    });

    expect(onQrCode).toHaveBeenCalledWith('tel:5550100');
  });

  it.each([
    [[{ type: 'qr', data: '48213' }], '48213'],
    [[], null],
  ])('reads the results %j of an image as %j', async (results, expected) => {
    Camera.scanFromURLAsync.mockResolvedValue(results);

    expect(await nativeCamera.readQrCode(IMAGE.uri)).toBe(expected);
  });
});

describe('photo library', () => {
  it('returns no photos after a cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoLibrary.pickPhotos(1)).toEqual([]);
  });

  it('limits the selection and keeps its order', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'b.heic' }, { uri: 'a.jpg' }],
    });

    expect(await nativePhotoLibrary.pickPhotos(3)).toEqual(['b.heic', 'a.jpg']);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 3, orderedSelection: true }),
    );
  });
});

describe('image processor', () => {
  function mockManipulator() {
    const steps = [];
    const bitmap = { saveAsync: jest.fn(async () => IMAGE), release: jest.fn() };
    const context = {
      rotate: () => steps.push('rotate'),
      crop: () => steps.push('crop'),
      resize: () => steps.push('resize'),
      renderAsync: async () => bitmap,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { steps, bitmap, context };
  }

  it('replaces a HEIC photo with a JPEG', async () => {
    const { bitmap } = mockManipulator();
    mockFileUris.add('file:///cache/photo.heic');

    await normalizePhoto(nativeImageProcessor, 'file:///cache/photo.heic');

    expect(bitmap.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect([...mockFileUris]).toEqual([IMAGE.uri]);
  });

  it('rotates, then crops, then resizes', async () => {
    const { steps } = mockManipulator();

    await nativeImageProcessor.transformImage(IMAGE.uri, {
      rotationDegrees: 90,
      crop: { originX: 0, originY: 0, width: 800, height: 600 },
      resize: { width: 400, height: 300 },
      jpegQuality: 0.7,
    });

    expect(steps).toEqual(['rotate', 'crop', 'resize']);
  });

  it('releases native memory when saving fails', async () => {
    const { bitmap, context } = mockManipulator();
    bitmap.saveAsync.mockRejectedValue(new Error('ERR_IMAGE_WRITE_FAILED'));

    await expect(
      nativeImageProcessor.transformImage(IMAGE.uri, { jpegQuality: 1 }),
    ).rejects.toThrow('WRITE_FAILED');
    expect(bitmap.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  it('deletes no file outside the cache', () => {
    mockFileUris.add('file:///DCIM/original.jpg');

    nativeImageProcessor.deleteImage('file:///DCIM/original.jpg');

    expect(mockFileUris).toContain('file:///DCIM/original.jpg');
  });
});

describe('text recognizer', () => {
  it('returns the lines of every block, with or without a frame', async () => {
    const frame = { left: 10, top: 20, width: 80, height: 16 };
    TextRecognition.recognize.mockResolvedValue({
      text: 'TOTAL\n84.50',
      blocks: [
        { text: 'TOTAL', lines: [{ text: 'TOTAL', frame, elements: [], recognizedLanguages: [] }] },
        { text: '84.50', lines: [{ text: '84.50', elements: [], recognizedLanguages: [] }] },
      ],
    });

    expect(await nativeTextRecognizer.recognizeLines(IMAGE)).toEqual([
      { text: 'TOTAL', frame },
      { text: '84.50' },
    ]);
  });

  it('passes no missing file to ML Kit', async () => {
    mockFileUris.clear();

    await expect(nativeTextRecognizer.recognizeLines(IMAGE)).rejects.toThrow('does not exist');
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });

  it('rejects instead of throwing when the native module is not linked', async () => {
    const unlinkedLibrary = jest.requireActual('@react-native-ml-kit/text-recognition').default;
    TextRecognition.recognize.mockImplementation(unlinkedLibrary.recognize);

    await expect(nativeTextRecognizer.recognizeLines(IMAGE)).rejects.toThrow('linked');
  });
});
