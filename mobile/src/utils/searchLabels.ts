import {
  DOCUMENT_TYPE_LABELS,
  describeItemLocation,
  findLiveRecord,
  formatAmount,
  formatDate,
  getCurrency,
  type HomeState,
  ITEM_CATEGORY_LABELS,
  joinParts,
  PROJECT_STATUS_LABELS,
  type RecordByTable,
  type SearchTable,
} from '@gable/domain';

import {
  type Appearance,
  CONTRACTOR_APPEARANCE,
  DOCUMENT_APPEARANCES,
  EXPENSE_APPEARANCES,
  getItemAppearance,
  PROJECT_APPEARANCE,
  SERVICE_EVENT_APPEARANCE,
  TASK_APPEARANCE,
} from '../styles/appearance';

interface ResultSummary {
  appearance: Appearance;
  /** The row's second line, which tells apart records with one title. */
  detail: string;
}

const SUMMARIZERS: {
  [Table in SearchTable]: (record: RecordByTable[Table], state: HomeState) => ResultSummary;
} = {
  items: (item, { records }) => ({
    appearance: getItemAppearance(item),
    detail:
      joinParts([joinParts([item.brand, item.model], ' '), describeItemLocation(item, records)]) ||
      ITEM_CATEGORY_LABELS[item.category],
  }),
  tasks: ({ completedOn, due }) => ({
    appearance: completedOn ? { icon: 'check', tone: 'muted' } : TASK_APPEARANCE,
    detail: completedOn
      ? `Done ${formatDate(completedOn)}`
      : joinParts([due && `Due ${formatDate(due)}`]),
  }),
  documents: ({ type, docDate }) => ({
    appearance: DOCUMENT_APPEARANCES[type],
    detail: joinParts([DOCUMENT_TYPE_LABELS[type], docDate && formatDate(docDate)]),
  }),
  expenses: ({ amountCents, category, date }, { home }) => ({
    appearance: EXPENSE_APPEARANCES[category],
    detail: joinParts([formatAmount(amountCents, getCurrency(home.country)), formatDate(date)]),
  }),
  contractors: ({ trade }) => ({ appearance: CONTRACTOR_APPEARANCE, detail: trade }),
  projects: ({ status, scheduledDate }) => ({
    appearance: PROJECT_APPEARANCE,
    detail: joinParts([PROJECT_STATUS_LABELS[status], scheduledDate && formatDate(scheduledDate)]),
  }),
  serviceEvents: ({ date, itemId }, { records }) => ({
    appearance: SERVICE_EVENT_APPEARANCE,
    detail: joinParts([formatDate(date), findLiveRecord(records.items, itemId)?.name]),
  }),
};

/** Undefined when the result's record is no longer in `state`. */
export function summarizeResult<Table extends SearchTable>(
  { table, id }: { table: Table; id: string },
  state: HomeState,
): ResultSummary | undefined {
  const record = state.records[table].get(id);
  return record && SUMMARIZERS[table](record, state);
}
