import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/core/useAnnouncement';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import type { PendingAction } from '../../hooks/core/usePendingAction';
import type { Appearance } from '../../styles/appearance';
import { RADIUS, SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { TextButton } from '../buttons/TextButton';

interface NoticeProps extends Appearance {
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted strip with one sentence and at most one action. */
export function Notice({ icon, tone, title, message, action }: NoticeProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].tint;
  const isCompact = useIsCompact();
  const actionButton = action && <TextButton {...action} tone={tone} />;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="labelStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" tone={tone} style={styles.message}>
          {message}
        </Text>
        {isCompact && actionButton}
      </View>
      {!isCompact && actionButton}
    </View>
  );
}

interface ErrorNoticeProps extends Pick<NoticeProps, 'action'> {
  /** Null renders nothing. */
  message: string | null;
}

export function ErrorNotice({ message, action }: ErrorNoticeProps): ReactElement | null {
  useAnnouncement(message);
  if (message === null) return null;
  return <Notice icon="alert-circle" tone="danger" message={message} action={action} />;
}

/** The failure of `action`, if any, with Retry when it got no response. */
export function ActionErrorNotice({ action }: { action: PendingAction }): ReactElement {
  return (
    <ErrorNotice
      message={action.errorMessage}
      action={action.canRetry ? { label: 'Retry', onPress: action.startAction } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { flexShrink: 1 },
});
