import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/core/useAnnouncement';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle" size={16} tone="danger" />
      </View>
      <Text variant="detail" tone="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface FieldFrameProps {
  /** Hidden from screen readers, because the control inside carries the same label. */
  label?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  ref: Ref<View>;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box of a text field or picker. */
export function FieldBox({ ref, isFocused, hasError, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      ref={ref}
      style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  // A shadow thickens the outline without moving the content.
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
}));
