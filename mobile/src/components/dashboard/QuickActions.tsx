import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';

export function QuickActions(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Columns weights={[3, 3, 4.2]}>
      <FilledButton icon="line-scan" label="Scan" onPress={() => navigation.navigate('Scan', {})} />
      <FilledButton
        variant="secondary"
        icon="plus"
        label="Task"
        accessibilityLabel="Add task"
        onPress={() => navigation.navigate('TaskForm', {})}
      />
      <FilledButton
        variant="secondary"
        icon="plus"
        label="Expense"
        accessibilityLabel="Add expense"
        onPress={() => navigation.navigate('ExpenseForm', {})}
      />
    </Columns>
  );
}
