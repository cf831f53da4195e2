import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '../../hooks/sync/useRefresh';
import { useAppTheme } from '../../styles/themedStyles';

/** Forwards its props, because on Android a ScrollView passes itself in as the child. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { colors } = useAppTheme();
  const refresh = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.isPending}
      onRefresh={refresh.startAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
