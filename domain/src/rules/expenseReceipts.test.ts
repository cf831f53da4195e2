import {
  buildDocument,
  buildExpense,
  buildHomeState,
  buildServiceEvent,
} from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { findExpenseReceipt, findMatchingExpense } from './expenseReceipts';

const manual = buildDocument({ type: 'manual' });
const workOrder = buildDocument({ type: 'work_order' });
const receipt = buildDocument({ type: 'receipt' });
const documents = [manual, workOrder, receipt];

describe('findExpenseReceipt', () => {
  const event = buildServiceEvent({ documentIds: [manual.id, workOrder.id] });
  const { records } = buildHomeState({ documents, serviceEvents: [event] });

  it('returns the first payment document of the service', () => {
    expect(findExpenseReceipt(buildExpense({ serviceEventId: event.id }), records)).toBe(workOrder);
  });

  it('prefers the document of the expense', () => {
    const expense = buildExpense({ serviceEventId: event.id, documentId: receipt.id });

    expect(findExpenseReceipt(expense, records)).toBe(receipt);
  });
});

describe('findMatchingExpense', () => {
  const payment = { amountCents: 14_900, date: '2025-03-10', vendor: 'DANE HEATING LLC' };

  it.each([
    { vendor: 'Dane Heating' },
    { vendor: '' },
    { date: '2025-03-07' },
    { date: '2025-03-13' },
  ])('matches an expense with %o', (fields) => {
    const expense = buildExpense({ ...payment, ...fields });
    const { records } = buildHomeState({ expenses: [expense] });

    expect(findMatchingExpense(payment, records)).toBe(expense);
  });

  it.each([
    ['another amount', { amountCents: 14_901 }],
    ['another vendor', { vendor: 'Ortiz Plumbing' }],
    ['a date 4 days earlier', { date: '2025-03-06' }],
    ['a date 4 days later', { date: '2025-03-14' }],
    ['a receipt', { documentId: receipt.id }],
  ])('ignores an expense with %s', (_name, fields) => {
    const expense = buildExpense({ ...payment, ...fields });
    const { records } = buildHomeState({ documents, expenses: [expense] });

    expect(findMatchingExpense(payment, records)).toBeUndefined();
  });
});
