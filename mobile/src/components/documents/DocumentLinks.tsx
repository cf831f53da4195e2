import { findExpenseReceipt, type HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';

import { useHomeState, useRecord, useRecords } from '../../hooks/core/useOpenHome';
import { useServiceHistory } from '../../hooks/service-events/useServiceHistory';
import { RowCard } from '../data/Card';
import { Section } from '../data/Section';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { ItemRow } from '../items/ItemRow';
import { ServiceEventRow } from '../service-events/ServiceEventRow';

/** The item, service records and expenses that a document belongs to. */
export function DocumentLinks({ document }: { document: HomeDocument }): ReactElement | null {
  const item = useRecord('items', document.itemId);
  const events = useServiceHistory().filter((event) => event.documentIds.includes(document.id));
  const records = useHomeState((state) => state.records);
  const expenses = useRecords('expenses').filter(
    (expense) => findExpenseReceipt(expense, records)?.id === document.id,
  );
  if (!item && events.length + expenses.length === 0) return null;
  return (
    <Section title="Linked to">
      <RowCard>
        {item && <ItemRow item={item} />}
        {events.map((event) => (
          <ServiceEventRow key={event.id} event={event} />
        ))}
        {expenses.map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </RowCard>
    </Section>
  );
}
