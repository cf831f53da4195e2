import { type ReactElement, useState } from 'react';

import { CameraStep, type CameraStepProps } from './CameraStep';
import { CropStep } from './CropStep';
import type { ScanSession } from '../../hooks/scan/useScanSession';

type ScanStepsProps = Omit<CameraStepProps, 'isTorchOn' | 'onToggleTorch'>;

/** Going back undoes one step, and keeps the pages that were already scanned. */
export function leaveScanStep(session: ScanSession, onClose: () => void): void {
  if (session.photo) session.discardPhoto();
  else if (session.pageCount > 0) session.finishScan();
  else onClose();
}

/** The camera, or the crop of the photo that it took. */
export function ScanSteps(props: ScanStepsProps): ReactElement {
  const { session, onClose } = props;
  // Held here, so that the torch stays on from one page to the next.
  const [isTorchOn, setIsTorchOn] = useState(false);
  return session.photo ? (
    <CropStep key={session.photo.uri} photo={session.photo} session={session} />
  ) : (
    <CameraStep
      {...props}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onClose={() => leaveScanStep(session, onClose)}
    />
  );
}
