import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../hooks/core/contexts';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import type { ScanSession } from '../../hooks/scan/useScanSession';
import { GUTTER } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { EmptyState } from '../data/EmptyState';
import { MediaScreen } from '../layout/MediaScreen';
import { ErrorNotice } from '../ui/Notice';

interface CameraUnavailableProps {
  title: string;
  /** False when access is granted but the camera did not start. */
  isDenied: boolean;
  session: ScanSession;
  onClose: () => void;
}

const DENIED_TEXTS = {
  title: 'Camera access is off',
  message:
    'Gable uses the camera to scan documents and QR codes. Turn it on in Settings, or use a photo you already have.',
};
const START_ERROR_TEXTS = {
  title: 'The camera didn’t start',
  message:
    'Another app may be using it. Close this and try again, or use a photo you already have.',
};

export function CameraUnavailable({
  title,
  isDenied,
  session,
  onClose,
}: CameraUnavailableProps): ReactElement {
  const openSettings = usePendingAction(useServices().links.openAppSettings);
  return (
    <MediaScreen
      title={title}
      onClose={onClose}
      isAlwaysDark={false}
      footer={
        <>
          <ErrorNotice message={session.errorMessage ?? openSettings.errorMessage} />
          {isDenied && <FilledButton label="Open Settings" onPress={openSettings.startAction} />}
          <FilledButton
            variant="secondary"
            icon="image-outline"
            label="Choose from library"
            isPending={session.isBusy}
            onPress={session.pickFromLibrary}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="camera-off-outline" {...(isDenied ? DENIED_TEXTS : START_ERROR_TEXTS)} />
      </ScrollView>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
