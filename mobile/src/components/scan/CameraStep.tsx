import { formatCount } from '@gable/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { useServices } from '../../hooks/core/contexts';
import { useCameraPermission } from '../../hooks/scan/useCameraPermission';
import type { ScanRequest, ScanSession } from '../../hooks/scan/useScanSession';
import type { CameraHandle } from '../../services/device/camera';
import { DARK_THEME, GUTTER, RADIUS, SPACING } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { MediaScreen } from '../layout/MediaScreen';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

export interface CameraStepProps {
  title: string;
  /** What to point the camera at. */
  hint: string;
  request: ScanRequest;
  session: ScanSession;
  /** Replaces the hint. */
  prompt?: ReactNode;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onClose: () => void;
}

export function CameraStep({
  title,
  hint,
  request,
  session,
  prompt,
  isTorchOn,
  onToggleTorch,
  onClose,
}: CameraStepProps): ReactElement {
  const { Preview } = useServices().camera;
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const lastQrContentRef = useRef<string | null>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  function captureImage(): void {
    if (cameraRef.current) session.capturePhoto(cameraRef.current.captureImage);
  }

  function reportNewQrCode(content: string): void {
    if (session.isBusy || content === lastQrContentRef.current) return;
    lastQrContentRef.current = content;
    request.onQrCode?.(content);
  }

  if (permission === 'denied' || cameraStatus === 'failed') {
    return (
      <CameraUnavailable
        title={title}
        isDenied={permission === 'denied'}
        session={session}
        onClose={onClose}
      />
    );
  }

  // Once a document has a page, a code that is printed on it is not a request.
  const readsQrCodes = request.onQrCode !== undefined && session.pageCount === 0;
  return (
    <MediaScreen
      title={title}
      onClose={onClose}
      footer={
        <CameraControls
          isReady={cameraStatus === 'ready'}
          isBusy={session.isBusy}
          isTorchOn={isTorchOn}
          onCapture={request.onPages && captureImage}
          onOpenLibrary={session.pickFromLibrary}
          onToggleTorch={onToggleTorch}
        />
      }
    >
      {permission === 'granted' && isFocused && (
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraStatus('ready')}
          onStartError={() => setCameraStatus('failed')}
          onQrCode={readsQrCodes ? reportNewQrCode : undefined}
        />
      )}
      <View style={styles.overlay}>
        <ErrorNotice message={session.errorMessage} />
        {session.pageCount > 0 ? (
          <FilledButton
            icon="check"
            label={`Done · ${formatCount(session.pageCount, 'page')}`}
            onPress={session.finishScan}
          />
        ) : (
          (prompt ?? (
            <View style={styles.hint}>
              <Text variant="label" isCentered>
                {hint}
              </Text>
            </View>
          ))
        )}
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: GUTTER, gap: SPACING.sm },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: DARK_THEME.colors.backdrop,
  },
});
