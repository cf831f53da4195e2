import {
  buildContractor,
  buildExpense,
  buildHomeState,
  buildItem,
  buildServiceEvent,
} from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import {
  buildServiceExpenseChanges,
  buildServiceExpenseFields,
  findServiceExpense,
} from './serviceExpenses';

const contractor = buildContractor({ name: 'Dane Heating' });
const otherContractor = buildContractor({ name: 'Ortiz Plumbing' });
const furnace = buildItem({ unitId: 'upstairs' });
const igniter = buildItem({ parentItemId: furnace.id });
const { records } = buildHomeState({
  contractors: [contractor, otherContractor],
  items: [furnace, igniter],
});
const event = buildServiceEvent({
  date: '2025-03-02',
  costCents: 14_900,
  contractorId: contractor.id,
  itemId: igniter.id,
});

describe('a new expense', () => {
  it('takes the date, cost and contractor of the service', () => {
    expect(buildServiceExpenseFields(event, records)).toMatchObject({
      serviceEventId: event.id,
      date: '2025-03-02',
      amountCents: 14_900,
      vendor: 'Dane Heating',
      contractorId: contractor.id,
    });
  });

  it('takes the unit of the item that holds the serviced part', () => {
    expect(buildServiceExpenseFields(event, records).unitId).toBe('upstairs');
  });

  it.each([null, 0])('is not offered for costCents %s', (costCents) => {
    expect(buildServiceExpenseFields({ ...event, costCents }, records)).toBeNull();
  });
});

describe('an existing expense', () => {
  const expense = buildExpense(buildServiceExpenseFields(event, records));

  function buildChanges(expenseFields, eventChanges) {
    return buildServiceExpenseChanges(
      { ...expense, ...expenseFields },
      event,
      { ...event, ...eventChanges },
      records.contractors,
    );
  }

  it('is found through a receipt that both records share', () => {
    const receiptExpense = buildExpense({ documentId: 'receipt' });

    expect(
      findServiceExpense([buildExpense(), receiptExpense], { ...event, documentIds: ['receipt'] }),
    ).toBe(receiptExpense);
  });

  it('follows a corrected cost', () => {
    expect(buildChanges({}, { costCents: 19_400 })).toEqual({ amountCents: 19_400 });
  });

  it('follows a corrected contractor', () => {
    expect(buildChanges({}, { contractorId: otherContractor.id })).toEqual({
      contractorId: otherContractor.id,
      vendor: 'Ortiz Plumbing',
    });
  });

  it('keeps an amount that already differed from the cost', () => {
    expect(buildChanges({ amountCents: 5000 }, { costCents: 19_400 })).toEqual({});
  });

  it('keeps its amount when the cost is cleared', () => {
    expect(buildChanges({}, { costCents: null })).toEqual({});
  });
});
