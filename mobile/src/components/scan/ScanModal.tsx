import type { ReactElement } from 'react';

import { leaveScanStep, ScanSteps } from './ScanSteps';
import { type ScanRequest, useScanSession } from '../../hooks/scan/useScanSession';
import { FullScreenModal } from '../layout/FullScreenModal';

interface ScanModalProps extends ScanRequest {
  title: string;
  hint: string;
  onClose: () => void;
}

/** Scans for the screen below it, which unmounts the modal when it receives the result. */
export function ScanModal({ title, hint, onClose, ...request }: ScanModalProps): ReactElement {
  const session = useScanSession(request);
  return (
    <FullScreenModal label={title} onRequestClose={() => leaveScanStep(session, onClose)}>
      <ScanSteps title={title} hint={hint} request={request} session={session} onClose={onClose} />
    </FullScreenModal>
  );
}
