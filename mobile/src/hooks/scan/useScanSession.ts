import { useEffect, useRef, useState } from 'react';

import type { LocalImage } from '../../services/device/imageProcessor';
import type { CropSelection } from '../../services/scan/cropGeometry';
import {
  createScannedPage,
  normalizePhoto,
  type ScannedPage,
} from '../../services/scan/scannedPages';
import { useServices } from '../core/contexts';

export interface ScanRequest {
  /** The default is 1. */
  maxPageCount?: number;
  /** Absent when only QR codes are scanned. */
  onPages?: (pages: ScannedPage[]) => void;
  onQrCode?: (content: string) => void;
}

export interface ScanSession {
  /** The photo that is being cropped. Without one the camera shows. */
  photo: LocalImage | undefined;
  /** The photos that wait for their crop, `photo` included. */
  photoCount: number;
  pageCount: number;
  /** Whether the limit leaves room for a page after `photo`. */
  canAddPage: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  capturePhoto: (captureImage: () => Promise<string>) => void;
  pickFromLibrary: () => void;
  discardPhoto: () => void;
  /** Turns `photo` into a page and, if `isLast`, ends the scan. */
  acceptPhoto: (selection: CropSelection, isLast: boolean) => void;
  finishScan: () => void;
}

const UNREADABLE_PHOTO_MESSAGE = 'Couldn’t open one of the photos. Try another.';

/** The steps from the camera or the library, through the crop, to pages with their text. */
export function useScanSession({ maxPageCount = 1, onPages, onQrCode }: ScanRequest): ScanSession {
  const services = useServices();
  const { camera, imageProcessor, photoLibrary, reportError } = services;
  const [photos, setPhotos] = useState<LocalImage[]>([]);
  const [pages, setPages] = useState<ScannedPage[]>([]);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isBusyRef = useRef(false);
  const isOpenRef = useRef(true);
  const [photo, ...laterPhotos] = photos;

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  /** Ignores a second tap while a step runs. */
  function startStep(step: () => Promise<void>, failureMessage: string): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    step()
      .catch((error: unknown) => {
        reportError(error);
        setErrorMessage(failureMessage);
      })
      .finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
  }

  async function pickPhotos(): Promise<void> {
    const maxCount = maxPageCount - pages.length;
    const uris = await photoLibrary.pickPhotos(maxCount);
    // Android's older picker ignores the limit.
    if (uris.length > maxCount) setErrorMessage(`Only the first ${maxCount} photos fit.`);
    const pickedPhotos: LocalImage[] = [];
    // One at a time, to bound the memory of decoded photos.
    for (const uri of uris.slice(0, maxCount)) {
      try {
        pickedPhotos.push(await normalizePhoto(imageProcessor, uri));
      } catch {
        setErrorMessage(UNREADABLE_PHOTO_MESSAGE);
      }
    }
    setPhotos(pickedPhotos);
  }

  async function pickQrCode(): Promise<void> {
    const [uri] = await photoLibrary.pickPhotos(1);
    if (uri === undefined) return;
    const content = await camera.readQrCode(uri).finally(() => imageProcessor.deleteImage(uri));
    if (content === null) setErrorMessage('No QR code found in that photo.');
    else if (isOpenRef.current) onQrCode?.(content);
  }

  async function addPage(selection: CropSelection, isLast: boolean): Promise<void> {
    if (!photo) return;
    const nextPages = [...pages, await createScannedPage(services, photo, selection)];
    if (!isOpenRef.current) return;
    if (isLast) return onPages?.(nextPages);
    setPages(nextPages);
    setPhotos(laterPhotos);
  }

  return {
    photo,
    photoCount: photos.length,
    pageCount: pages.length,
    canAddPage: pages.length + photos.length < maxPageCount,
    isBusy,
    errorMessage,
    capturePhoto: (captureImage) =>
      startStep(
        async () => setPhotos([await normalizePhoto(imageProcessor, await captureImage())]),
        'Couldn’t take the photo. Try again.',
      ),
    pickFromLibrary: () => startStep(onPages ? pickPhotos : pickQrCode, UNREADABLE_PHOTO_MESSAGE),
    discardPhoto: () => {
      if (!photo || isBusyRef.current) return;
      imageProcessor.deleteImage(photo.uri);
      setPhotos(laterPhotos);
    },
    acceptPhoto: (selection, isLast) =>
      startStep(
        () => addPage(selection, isLast),
        'Couldn’t save the photo. Free up some space and try again.',
      ),
    finishScan: () => onPages?.(pages),
  };
}
