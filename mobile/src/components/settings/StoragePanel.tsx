import { type Entitlements, PLAN_LABELS } from '@gable/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { formatByteCount } from '../../utils/formatByteCount';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 8;

export function StoragePanel({ entitlements }: { entitlements: Entitlements }): ReactElement {
  const styles = useStyles();
  const { onPanel, onPanelMuted } = useAppTheme().colors;
  const { planId, usedBytes, allowanceBytes } = entitlements;
  const usedPercent = usedBytes >= allowanceBytes ? 100 : (100 * usedBytes) / allowanceBytes;

  return (
    <View accessible style={styles.panel}>
      <Text variant="detail" color={onPanelMuted}>
        {`${PLAN_LABELS[planId]} plan`}
      </Text>
      <Text variant="display" color={onPanel}>
        {formatByteCount(usedBytes)}
      </Text>
      <Text color={onPanelMuted}>{`used of ${formatByteCount(allowanceBytes)}`}</Text>
      <View style={styles.track}>
        {usedBytes > 0 && <View style={[styles.bar, { width: `${usedPercent}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.panel, backgroundColor: colors.panel },
  track: {
    height: BAR_HEIGHT,
    marginTop: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.backdrop,
  },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPanel,
  },
}));
