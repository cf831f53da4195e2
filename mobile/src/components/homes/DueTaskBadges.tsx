import { countDueTasks, formatInteger, type HomeState } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountState } from '../../hooks/core/contexts';
import { useToday } from '../../hooks/core/useToday';
import { SPACING } from '../../styles/theme';
import { URGENCY_BANDS } from '../../utils/taskLabels';
import { TextBadge } from '../ui/TextBadge';

/** A home's overdue and upcoming counts, in the colours of its Dashboard's urgency bands. */
export function DueTaskBadges({ homeState }: { homeState: HomeState }): ReactElement {
  const today = useToday();
  const isLoading = useAccountState((state) => state.loadingHomeIds.has(homeState.home.id));
  const { overdueCount, upcomingCount } = useMemo(
    () => countDueTasks(homeState, today),
    [homeState, today],
  );

  return (
    <View style={styles.badges}>
      {overdueCount > 0 && (
        <TextBadge
          label={`${formatInteger(overdueCount)} overdue`}
          tone={URGENCY_BANDS.overdue.tone}
        />
      )}
      {upcomingCount > 0 && (
        <TextBadge
          label={`${formatInteger(upcomingCount)} upcoming`}
          tone={URGENCY_BANDS.upcoming.tone}
        />
      )}
      {overdueCount + upcomingCount === 0 && (
        <TextBadge label={isLoading ? 'Not loaded yet' : 'Nothing due'} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
