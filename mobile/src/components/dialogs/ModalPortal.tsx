import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../hooks/core/contexts';

/** Counts one open modal, until the returned function is called. */
type RegisterModal = () => () => void;

const ModalHostContext = createContext<RegisterModal | null>(null);

/** Hides `children` from screen readers while a modal covers them, which Paper's host does not. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback<RegisterModal>(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);
  const isCovered = modalCount > 0;

  return (
    <ModalHostContext value={registerModal}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalHostContext>
  );
}

/** Renders above the navigator, except while a link or reminder has opened another screen. */
export function ModalPortal({ children }: { children: ReactNode }): ReactElement | null {
  const registerModal = useRequiredContext(ModalHostContext, 'ModalHostContext');
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? registerModal() : undefined), [isFocused, registerModal]);

  return isFocused ? <Portal>{children}</Portal> : null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
