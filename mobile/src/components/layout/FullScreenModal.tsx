import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { ModalPortal } from '../dialogs/ModalPortal';

interface FullScreenModalProps {
  label: string;
  /** Android's back button, and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen for as long as it is mounted, while the screen below keeps its state. It is not
 * a native modal, which would cover dialogs, and which iOS fails to dismiss while the photo picker
 * above it is still closing.
 */
export function FullScreenModal({
  label,
  onRequestClose,
  children,
}: FullScreenModalProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onRequestClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.fullHeight}
      >
        <View role="dialog" aria-label={label} style={styles.fullHeight}>
          {children}
        </View>
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper passes `flex` to only the outer of the surface's two layers.
  fullHeight: { height: '100%' },
});
