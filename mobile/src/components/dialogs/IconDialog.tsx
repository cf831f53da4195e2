import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalPortal } from './ModalPortal';
import type { Appearance } from '../../styles/appearance';
import { RADIUS, SPACING } from '../../styles/theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface IconDialogProps extends Appearance {
  title: string;
  message: string;
  onDismiss: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

/** A centred dialog, open for as long as it is mounted. It stays above the keyboard. */
export function IconDialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}: IconDialogProps): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const insets = useSafeAreaInsets();
  // Not a percentage, which on iOS would be relative to the dialog's own shadow layer.
  const maxHeight =
    useWindowDimensions().height - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.sm;
  return (
    <ModalPortal>
      <View style={[StyleSheet.absoluteFill, { bottom: keyboardHeight }]}>
        <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { maxHeight }]}>
          <ScrollView
            role="dialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <IconTile icon={icon} tone={tone} size={56} isRound />
              <Text role="heading" variant="subtitle" isCentered style={styles.text}>
                {title}
              </Text>
              <Text tone="muted" isCentered style={styles.text}>
                {message}
              </Text>
            </View>
            {children}
          </ScrollView>
        </Dialog>
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.panel, marginVertical: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm },
  text: { alignSelf: 'stretch' },
});
