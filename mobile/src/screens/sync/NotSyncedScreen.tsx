import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilledButton } from '../../components/buttons/FilledButton';
import { Card } from '../../components/data/Card';
import { EmptyState } from '../../components/data/EmptyState';
import { VirtualList } from '../../components/data/VirtualList';
import { Columns } from '../../components/layout/Columns';
import { StackScreen } from '../../components/layout/StackScreen';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useFailedUploadGroups } from '../../hooks/sync/useFailedUploadGroups';
import { type RejectedGroup, useRejectedGroups } from '../../hooks/sync/useRejectedGroups';
import { SPACING } from '../../styles/theme';

export function NotSyncedScreen(): ReactElement {
  const groups = [...useRejectedGroups(), ...useFailedUploadGroups()];
  return (
    <StackScreen title="Not synced">
      <VirtualList
        data={groups}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <RejectedGroupCard {...item} />}
        header={
          groups.length > 0 && (
            <Text tone="muted">
              These changes couldn’t be saved to your account. They stay here until you retry or
              discard them.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing to review"
            message="A change that can’t be saved to your account will show up here."
          />
        }
      />
    </StackScreen>
  );
}

function RejectedGroupCard({
  title,
  summary,
  reason,
  onRetry,
  onDiscard,
}: RejectedGroup): ReactElement {
  return (
    <View style={styles.entry}>
      <Card>
        <View>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {summary}
          </Text>
        </View>
        <Notice icon="alert-circle-outline" tone="danger" message={reason} />
        <Columns>
          <FilledButton
            variant="secondary"
            label="Discard"
            accessibilityLabel={`Discard ${title}`}
            onPress={onDiscard}
          />
          {onRetry && (
            <FilledButton label="Retry" accessibilityLabel={`Retry ${title}`} onPress={onRetry} />
          )}
        </Columns>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: SPACING.md },
});
