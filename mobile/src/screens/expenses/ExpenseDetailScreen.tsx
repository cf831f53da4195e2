import { type Expense, EXPENSE_CATEGORY_LABELS, formatDate } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { ContractorCard } from '../../components/contractors/ContractorCard';
import { RowCard } from '../../components/data/Card';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { Section } from '../../components/data/Section';
import { ExpenseDocumentSection } from '../../components/documents/DocumentSections';
import { DisplayAmount } from '../../components/expenses/DisplayAmount';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ServiceEventRow } from '../../components/service-events/ServiceEventRow';
import { IconTile } from '../../components/ui/IconTile';
import { TextBadge } from '../../components/ui/TextBadge';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useVisibleServiceEvent } from '../../hooks/service-events/useServiceHistory';
import type { RouteProps } from '../../navigation/routes';
import { EXPENSE_APPEARANCES } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';

export function ExpenseDetailScreen({ route }: RouteProps<'ExpenseDetail'>): ReactElement {
  const expense = useRecord('expenses', route.params.expenseId);
  return expense ? <ExpenseDetail expense={expense} /> : <DeletedRecordScreen table="expenses" />;
}

function ExpenseDetail({ expense }: { expense: Expense }): ReactElement {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const unit = useRecord('units', expense.unitId);
  const event = useVisibleServiceEvent(expense.serviceEventId);
  const appearance = EXPENSE_APPEARANCES[expense.category];

  return (
    <StackScreen
      title="Expense"
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Edit expense',
          onPress: () => navigation.navigate('ExpenseForm', { expenseId: expense.id }),
        },
      ]}
    >
      <ScrollContent>
        <View style={styles.summary}>
          <IconTile {...appearance} size={64} />
          <DisplayAmount cents={expense.amountCents} />
          <TextBadge label={EXPENSE_CATEGORY_LABELS[expense.category]} tone={appearance.tone} />
        </View>
        <FactList
          facts={[
            { label: 'Vendor', value: expense.vendor },
            { label: 'Date', value: formatDate(expense.date) },
            { label: 'Unit', value: unit?.label },
          ]}
        />
        <ContractorCard contractorId={expense.contractorId} />
        <ExpenseDocumentSection expense={expense} />
        <NotesSection notes={expense.note} />
        {event && (
          <Section title="Paid for">
            <RowCard>
              <ServiceEventRow event={event} showsItem />
            </RowCard>
          </Section>
        )}
        <TextButton
          tone="danger"
          label="Delete expense"
          onPress={() => deleteRecord('expenses', expense.id, 'Expense')}
        />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
