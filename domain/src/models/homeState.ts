import type { Home } from './home';
import type { Member } from './membership';
import {
  type HomeRecord,
  type RecordByTable,
  type RecordLists,
  TABLE_NAMES,
  type TableName,
} from './tables';

export type RecordMaps = { [Table in TableName]: ReadonlyMap<string, RecordByTable[Table]> };

/** A home with its records by id, deleted ones included. */
export interface HomeState {
  home: Home;
  members: Member[];
  records: RecordMaps;
}

/** The new versions of what a mutation or a page of the changes feed changed. */
export interface HomeChanges {
  home?: Home;
  members?: Member[];
  records: RecordLists;
}

export function createHomeState(
  home: Home,
  members: Member[],
  records: RecordLists = {},
): HomeState {
  return {
    home,
    members,
    records: {
      units: indexById(records.units),
      contractors: indexById(records.contractors),
      items: indexById(records.items),
      documents: indexById(records.documents),
      serviceEvents: indexById(records.serviceEvents),
      tasks: indexById(records.tasks),
      expenses: indexById(records.expenses),
      projects: indexById(records.projects),
    },
  };
}

function indexById<Value extends { id: string }>(values: Value[] = []): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

/**
 * Accumulates changes on top of a state, which it leaves untouched. A table is copied once, on
 * its first change, so unchanged tables keep their identity and a long batch stays linear.
 */
export class HomeStateDraft {
  state: HomeState;
  private readonly copiedTables = new Map<TableName, Map<string, HomeRecord>>();

  constructor(baseState: HomeState) {
    this.state = baseState;
  }

  applyChanges(changes: HomeChanges): void {
    let records = this.state.records;
    for (const table of TABLE_NAMES) {
      const changedRecords = changes.records[table] ?? [];
      if (changedRecords.length === 0) continue;
      const copy = this.copiedTables.get(table) ?? new Map<string, HomeRecord>(records[table]);
      this.copiedTables.set(table, copy);
      for (const record of changedRecords) copy.set(record.id, record);
      records = { ...records, [table]: copy };
    }
    this.state = {
      home: changes.home ?? this.state.home,
      members: changes.members ?? this.state.members,
      records,
    };
  }
}

export function mergeChanges(state: HomeState, changes: HomeChanges): HomeState {
  const draft = new HomeStateDraft(state);
  draft.applyChanges(changes);
  return draft.state;
}
