import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../core/contexts';

type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera, reportError } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('pending');

  useEffect(() => {
    async function updateStatus(isGranted: Promise<boolean>): Promise<void> {
      try {
        setStatus((await isGranted) ? 'granted' : 'denied');
      } catch (error) {
        reportError(error);
        setStatus('denied');
      }
    }

    void updateStatus(camera.requestPermission());
    // Closing Android's prompt is a foreground event too, so asking here would never end.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void updateStatus(camera.hasPermission());
    });
    return () => subscription.remove();
  }, [camera, reportError]);

  return status;
}
