import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CostBasisList } from '../../components/expenses/CostBasisList';
import { MonthlyExpenseList } from '../../components/expenses/MonthlyExpenseList';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useExpenseExport } from '../../hooks/expenses/useExpenseExport';
import { useExpenseList } from '../../hooks/expenses/useExpenseList';
import { GUTTER, SPACING } from '../../styles/theme';
import type { LabeledOption } from '../../utils/options';

type ExpenseView = 'expenses' | 'costBasis';

const VIEW_OPTIONS: LabeledOption<ExpenseView>[] = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'costBasis', label: 'Cost basis' },
];

export function ExpenseListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const list = useExpenseList();
  const exportCsv = useExpenseExport(list);
  const [view, setView] = useState<ExpenseView>('expenses');
  const addExpense = (): void => navigation.navigate('ExpenseForm', {});
  const addImprovement = (): void =>
    navigation.navigate('ExpenseForm', { initialFields: { category: 'capital_improvement' } });

  const viewControl = (
    <View style={styles.viewControl}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
    </View>
  );

  if (view === 'costBasis') {
    return (
      <RecordListScreen
        title="Expenses"
        fab={{ label: 'Add improvement', onPress: addImprovement }}
      >
        {viewControl}
        <CostBasisList />
      </RecordListScreen>
    );
  }

  return (
    <RecordListScreen
      title="Expenses"
      actions={
        list.matches.length > 0
          ? [{ icon: 'export-variant', label: 'Export CSV', onPress: exportCsv }]
          : []
      }
      fab={list.hasExpenses ? { label: 'Add expense', onPress: addExpense } : undefined}
    >
      {viewControl}
      <MonthlyExpenseList list={list} onAddExpense={addExpense} />
    </RecordListScreen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
