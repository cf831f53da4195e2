import type { ComponentProps, ReactElement } from 'react';

import { StackScreen } from './StackScreen';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { LoadingState } from '../data/LoadingState';

/** A pushed screen that shows a skeleton, not a partial list, until the home's records have loaded. */
export function RecordListScreen(props: ComponentProps<typeof StackScreen>): ReactElement {
  const isLoading = useIsHomeLoading();
  if (!isLoading) return <StackScreen {...props} />;
  return (
    <StackScreen title={props.title}>
      <LoadingState />
    </StackScreen>
  );
}
