import type { ReactElement, ReactNode } from 'react';

import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import type { ScanRequest, ScanSession } from '../../hooks/scan/useScanSession';

export interface ScanStepsProps {
  title: string;
  /** What to point the camera at. */
  hint: string;
  request: ScanRequest;
  session: ScanSession;
  /** Replaces the hint. */
  prompt?: ReactNode;
  onClose: () => void;
}

/** Going back undoes one step, and keeps the pages that were already scanned. */
export function leaveScanStep(session: ScanSession, onClose: () => void): void {
  if (session.photo) session.discardPhoto();
  else if (session.pageCount > 0) session.finishScan();
  else onClose();
}

/** The camera, or the crop of the photo that it took. */
export function ScanSteps(props: ScanStepsProps): ReactElement {
  const { session, onClose } = props;
  return session.photo ? (
    <CropStep key={session.photo.uri} photo={session.photo} session={session} />
  ) : (
    <CameraStep {...props} onClose={() => leaveScanStep(session, onClose)} />
  );
}
