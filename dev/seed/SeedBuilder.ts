import { randomUUID } from 'node:crypto';

import {
  addDays,
  addMonths,
  buildCreateEdit,
  type CalendarDate,
  type Edit,
  type ExpenseCategory,
  type FieldsByTable,
  getRecordName,
  type ServiceEventFields,
  type TableName,
} from '@gable/domain';

interface PaidService extends Partial<ServiceEventFields> {
  date: CalendarDate;
  costCents: number;
}

/** Collects the edits that fill one demo home, with dates relative to today. */
export class SeedBuilder {
  readonly edits: Edit[] = [];
  readonly pageSvgsByDocumentId = new Map<string, string[]>();
  private readonly idByName = new Map<string, string>();

  constructor(private readonly today: CalendarDate) {}

  /** A negative `dayOffset` is in the past. */
  getDate(dayOffset: number): CalendarDate {
    return addDays(this.today, dayOffset);
  }

  getDateInMonth(monthOffset: number, dayOfMonth: number): CalendarDate {
    return addMonths(this.today, monthOffset, dayOfMonth);
  }

  /** The id of a record that was added earlier. */
  getId(table: TableName, name: string): string {
    const id = this.idByName.get(`${table}:${name}`);
    if (!id) throw new Error(`seed has no ${table} record named ${name}`);
    return id;
  }

  addRecord<Table extends TableName>(table: Table, fields: Partial<FieldsByTable[Table]>): string {
    const recordId = randomUUID();
    this.edits.push(buildCreateEdit(table, recordId, fields));
    this.idByName.set(`${table}:${getRecordName(fields)}`, recordId);
    return recordId;
  }

  addCompletedTask(fields: Partial<FieldsByTable['tasks']>, dayOffset: number): void {
    const completedOn = this.getDate(dayOffset);
    const recordId = this.addRecord('tasks', { ...fields, due: completedOn });
    this.edits.push({ type: 'completeTask', recordId, completedOn });
  }

  /** Adds a contractor's service event and the expense that paid for it. */
  addPaidService(contractorName: string, category: ExpenseCategory, service: PaidService): void {
    const contractorId = this.getId('contractors', contractorName);
    const serviceEventId = this.addRecord('serviceEvents', { ...service, contractorId });
    this.addRecord('expenses', {
      date: service.date,
      amountCents: service.costCents,
      vendor: contractorName,
      note: service.description ?? null,
      category,
      contractorId,
      serviceEventId,
    });
  }
}
