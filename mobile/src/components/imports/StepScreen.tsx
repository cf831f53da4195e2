import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { FilledButton, type FilledButtonProps } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';

interface StepScreenProps {
  title: string;
  /** Pinned above the buttons. */
  notice?: ReactNode;
  action: FilledButtonProps;
  children: ReactNode;
}

/** A later step of the import, with Back and the step's action pinned at the bottom. */
export function StepScreen({ title, notice, action, children }: StepScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {notice}
          <Columns weights={[1, 2]}>
            <FilledButton variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
            <FilledButton {...action} />
          </Columns>
        </>
      }
    >
      {children}
    </Screen>
  );
}
