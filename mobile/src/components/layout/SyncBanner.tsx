import { formatCount } from '@gable/domain';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountState } from '../../hooks/core/contexts';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { selectRejectedCount, selectUnsentCount } from '../../stores/accountStore';
import { GUTTER, SPACING } from '../../styles/theme';
import { Notice } from '../ui/Notice';

/** Says that the phone is offline or that changes were rejected. Otherwise it renders nothing. */
export function SyncBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const connectionStatus = useAccountState((state) => state.connectionStatus);
  const unsentCount = useAccountState(selectUnsentCount);
  const rejectedCount = useAccountState(selectRejectedCount);
  const showsRejections = rejectedCount > 0 && routeName !== 'NotSynced';
  if (connectionStatus === 'online' && !showsRejections) return null;

  return (
    <View style={styles.banners}>
      {connectionStatus !== 'online' && (
        <Notice
          icon="cloud-off-outline"
          tone="warning"
          title={connectionStatus === 'offline' ? 'Offline' : 'Can’t sync right now'}
          message={
            unsentCount > 0
              ? `${formatCount(unsentCount, 'change')} waiting to sync`
              : 'Showing what’s on this phone'
          }
        />
      )}
      {showsRejections && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={`${formatCount(rejectedCount, 'change')} not synced`}
          action={{ label: 'Review', onPress: () => navigation.navigate('NotSynced') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
