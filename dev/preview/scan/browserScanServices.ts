import type { AppServices } from '@gable/mobile/src/services/appServices';

import { chooseFiles } from '../chooseFiles';
import { canvasImageProcessor, readQrCode } from './canvasImages';
import { SampleCameraPreview } from './SampleCameraPreview';
import { tesseractRecognizer } from './tesseractRecognizer';

/** `?camera=denied` in the preview's address denies the camera. */
function hasPermission(): Promise<boolean> {
  return Promise.resolve(new URLSearchParams(location.search).get('camera') !== 'denied');
}

export const browserScanServices: Pick<
  AppServices,
  'camera' | 'photoLibrary' | 'imageProcessor' | 'textRecognizer'
> = {
  camera: {
    Preview: SampleCameraPreview,
    hasPermission,
    requestPermission: hasPermission,
    readQrCode,
  },
  photoLibrary: {
    pickPhotos: async (maxCount) =>
      (await chooseFiles('image/*', maxCount > 1)).map((file) => URL.createObjectURL(file)),
  },
  imageProcessor: canvasImageProcessor,
  textRecognizer: tesseractRecognizer,
};
