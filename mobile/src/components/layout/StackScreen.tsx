import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from './Screen';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { SyncBanner } from './SyncBanner';

type StackScreenProps = Omit<StackHeaderProps, 'onBack'> & Omit<ScreenProps, 'header'>;

/** A list or detail that is pushed onto a stack. */
export function StackScreen({
  title,
  isModal,
  actions,
  ...screenProps
}: StackScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      header={
        <>
          <StackHeader title={title} isModal={isModal} actions={actions} />
          <SyncBanner />
        </>
      }
    />
  );
}
