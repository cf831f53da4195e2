import { RECORD_NOUNS, type TableName } from '@gable/domain';
import type { ReactElement } from 'react';

import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { EmptyState } from '../data/EmptyState';
import { LoadingState } from '../data/LoadingState';

/** Shown in place of a detail whose record was deleted while it was open. */
export function DeletedRecordScreen({ table }: { table: TableName }): ReactElement {
  const navigation = useAppNavigation();
  const isLoading = useIsHomeLoading();
  if (isLoading) {
    return (
      <StackScreen>
        <LoadingState />
      </StackScreen>
    );
  }

  return (
    <StackScreen>
      <ScrollContent>
        <EmptyState
          icon="trash-can-outline"
          title={`This ${RECORD_NOUNS[table]} was deleted`}
          message="It’s no longer part of this home’s records."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </StackScreen>
  );
}
