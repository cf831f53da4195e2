import { createMatcher } from './matcher';
import type { Contractor } from '../models/contractor';
import { DOCUMENT_TYPE_LABELS, type HomeDocument } from '../models/document';
import { type Expense, EXPENSE_CATEGORY_LABELS } from '../models/expense';
import { type Item, ITEM_CATEGORY_LABELS } from '../models/item';
import { type Project, PROJECT_STATUS_LABELS } from '../models/project';
import type { ServiceEvent } from '../models/serviceEvent';
import type { Task } from '../models/task';
import { formatSpecLabel } from '../rules/inventory';
import { formatAmount, formatPlainAmount } from '../values/money';

/** An amount as it is shown and as it is typed: "$1,418.75" and "1418.75". */
function listAmountTexts(cents: number | null): string[] {
  return cents === null ? [] : [formatAmount(cents, 'USD'), formatPlainAmount(cents)];
}

export const itemMatcher = createMatcher<Item>((item) => [
  item.name,
  item.brand,
  item.model,
  item.serial,
  item.location,
  ...Object.entries(item.specs).map(([label, value]) => `${formatSpecLabel(label)}: ${value}`),
  item.notes,
  ITEM_CATEGORY_LABELS[item.category],
  item.reorderUrl,
  item.purchaseDate,
  item.warrantyEnd,
  ...listAmountTexts(item.purchasePriceCents),
]);

export const taskMatcher = createMatcher<Task>((task) => [task.title, task.notes, task.due]);

export const documentMatcher = createMatcher<HomeDocument>((document) => [
  document.title,
  document.vendor,
  document.policyNumber,
  document.ocrText,
  DOCUMENT_TYPE_LABELS[document.type],
  document.docDate,
  ...listAmountTexts(document.amountCents),
]);

export const expenseMatcher = createMatcher<Expense>((expense) => [
  expense.vendor,
  expense.note,
  EXPENSE_CATEGORY_LABELS[expense.category],
  expense.date,
  ...listAmountTexts(expense.amountCents),
]);

export const contractorMatcher = createMatcher<Contractor>((contractor) => [
  contractor.name,
  contractor.trade,
  contractor.phone,
  contractor.phone && contractor.phone.replace(/\D/g, ''),
  contractor.email,
  contractor.notes,
]);

export const projectMatcher = createMatcher<Project>((project) => [
  project.title,
  project.scope,
  PROJECT_STATUS_LABELS[project.status],
  project.scheduledDate,
  ...listAmountTexts(project.estimateCents),
]);

export const serviceEventMatcher = createMatcher<ServiceEvent>((event) => [
  event.description,
  event.date,
  ...listAmountTexts(event.costCents),
]);
