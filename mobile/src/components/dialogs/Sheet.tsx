import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalPortal } from './ModalPortal';
import { GUTTER, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../ui/Text';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Takes most of the screen, for a list. By default the sheet fits its content. */
  isTall?: boolean;
  children: ReactNode;
}

/** The part of the screen that stays visible above a tall sheet. */
const TOP_MARGIN = 56;

/**
 * A bottom sheet, open for as long as it is mounted. It stays above the keyboard. A portal forwards
 * props one commit late, so a controlled input's state belongs in a component inside the sheet.
 */
export function Sheet({ title, onDismiss, isTall = false, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SPACING.md;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal>
      <Modal visible onDismiss={onDismiss} overlayAccessibilityLabel="Dismiss" style={styles.modal}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { maxHeight, paddingBottom }, isTall && { height: maxHeight }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onDismiss} />
          </View>
          {children}
        </View>
      </Modal>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
}));
