import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface FullScreenModalProps {
  label: string;
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted, while the screen below keeps its state. */
export function FullScreenModal({
  label,
  onRequestClose,
  children,
}: FullScreenModalProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
