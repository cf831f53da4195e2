import { MAX_PAGE_COUNT } from '@gable/domain';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QrCodePrompt } from '../../components/scan/QrCodePrompt';
import { leaveScanStep, ScanSteps } from '../../components/scan/ScanSteps';
import { useQrCodeRouting } from '../../hooks/scan/useQrCodeRouting';
import { type ScanRequest, useScanSession } from '../../hooks/scan/useScanSession';
import type { RouteProps } from '../../navigation/routes';

/** Starts a new document. Unless that document is for a record, it reads QR codes too. */
export function ScanScreen({ navigation, route: { params } }: RouteProps<'Scan'>): ReactElement {
  const { offeredFields, routeQrCode, openTaskForm } = useQrCodeRouting();
  const request: ScanRequest = {
    maxPageCount: MAX_PAGE_COUNT,
    onPages: (pages) => navigation.replace('DocumentForm', { ...params, pages }),
    onQrCode: params.owner ? undefined : routeQrCode,
  };
  const session = useScanSession(request);

  usePreventRemove(session.photoCount + session.pageCount > 0, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    if (action.type === 'REPLACE') leaveScreen();
    else leaveScanStep(session, leaveScreen);
  });

  return (
    <ScanSteps
      title="Scan"
      hint={params.owner ? 'Fit the whole page in view' : 'Point at a document or a QR code'}
      request={request}
      session={session}
      prompt={
        offeredFields && (
          <QrCodePrompt fields={offeredFields} onAddTask={() => openTaskForm(offeredFields)} />
        )
      }
      onClose={() => navigation.goBack()}
    />
  );
}
