import { PROJECT_STATUS_LABELS, type ProjectStatus } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { Text } from '../ui/Text';

/** The four steps of a project, filled up to the current one. */
export function StatusProgress({ status }: { status: ProjectStatus }): ReactElement {
  const { colors } = useAppTheme();
  const isCancelled = status === 'cancelled';
  const steps: ProjectStatus[] = [
    'draft',
    'estimated',
    'scheduled',
    isCancelled ? 'cancelled' : 'done',
  ];
  const currentIndex = steps.indexOf(status);
  const fillColor = isCancelled ? colors.outline : colors.primary;
  const currentTone = isCancelled ? 'danger' : 'accent';

  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${PROJECT_STATUS_LABELS[status]}`}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? fillColor : colors.border },
            ]}
          />
          <Text
            variant={step === status ? 'badge' : 'caption'}
            tone={step === status ? currentTone : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {PROJECT_STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 6, borderRadius: RADIUS.round },
});
