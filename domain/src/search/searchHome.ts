import { includesEveryTerm, type Matcher } from './matcher';
import {
  contractorMatcher,
  documentMatcher,
  expenseMatcher,
  itemMatcher,
  projectMatcher,
  serviceEventMatcher,
  taskMatcher,
} from './recordMatchers';
import { MAX_NAME_LENGTH } from '../limits';
import { EXPENSE_CATEGORY_LABELS } from '../models/expense';
import type { RecordMaps } from '../models/homeState';
import type { RecordByTable } from '../models/tables';
import { isHiddenWithItem } from '../rules/serviceHistory';
import { memoizeByIdentity } from '../utils/collections';
import { compareStrings, foldText, truncateText } from '../values/text';

/** In the order of the result groups. */
const SEARCH_TABLES = [
  'items',
  'tasks',
  'documents',
  'expenses',
  'contractors',
  'projects',
  'serviceEvents',
] as const;

export type SearchTable = (typeof SEARCH_TABLES)[number];

export interface SearchResult {
  id: string;
  table: SearchTable;
  title: string;
  /** Every searchable text of the record, for its snippet. */
  listTexts: () => string[];
}

interface SearchGroup {
  table: SearchTable;
  results: SearchResult[];
}

interface IndexEntry extends SearchResult {
  foldedTitle: string;
  foldedText: string;
  sortKey: string;
}

interface SearchSource<Value> {
  matcher: Matcher<Value>;
  getTitle: (record: Value) => string;
  /** Results of equal rank are in descending order of this key. */
  getSortKey: (record: Value) => string;
}

const SOURCES: { [Table in SearchTable]: SearchSource<RecordByTable[Table]> } = {
  items: {
    matcher: itemMatcher,
    getTitle: (item) => item.name,
    getSortKey: (item) => item.createdAt,
  },
  tasks: {
    matcher: taskMatcher,
    getTitle: (task) => task.title,
    // "open" sorts above "done".
    getSortKey: (task) => `${task.status} ${task.completedOn ?? task.createdAt}`,
  },
  documents: {
    matcher: documentMatcher,
    getTitle: (document) => document.title,
    getSortKey: (document) => document.docDate ?? document.createdAt,
  },
  expenses: {
    matcher: expenseMatcher,
    getTitle: (expense) => expense.vendor || EXPENSE_CATEGORY_LABELS[expense.category],
    getSortKey: (expense) => expense.date,
  },
  contractors: {
    matcher: contractorMatcher,
    getTitle: (contractor) => contractor.name,
    getSortKey: (contractor) => contractor.createdAt,
  },
  projects: {
    matcher: projectMatcher,
    getTitle: (project) => project.title,
    getSortKey: (project) => project.createdAt,
  },
  serviceEvents: {
    matcher: serviceEventMatcher,
    getTitle: (event) => truncateText(event.description, MAX_NAME_LENGTH).replace(/\s+/g, ' '),
    getSortKey: (event) => event.date,
  },
};

// Tables and records are immutable, so an edit rebuilds one entry and sorts one table again.
const entryByRecord = new WeakMap<object, IndexEntry>();
const indexByRecordMap = new WeakMap<object, IndexEntry[]>();
const lastSearchByIndex = new WeakMap<IndexEntry[], { phrase: string; matches: IndexEntry[] }>();

function getIndexEntry<Table extends SearchTable>(
  table: Table,
  record: RecordByTable[Table],
): IndexEntry {
  const cachedEntry = entryByRecord.get(record);
  if (cachedEntry) return cachedEntry;

  const { matcher, getTitle, getSortKey } = SOURCES[table];
  const title = getTitle(record);
  const entry = {
    id: record.id,
    table,
    title,
    listTexts: () => matcher.listTexts(record),
    foldedTitle: foldText(title),
    foldedText: matcher.getFoldedText(record),
    sortKey: getSortKey(record),
  };
  entryByRecord.set(record, entry);
  return entry;
}

function getTableIndex(table: SearchTable, records: RecordMaps): IndexEntry[] {
  const cachedIndex = indexByRecordMap.get(records[table]);
  if (cachedIndex) return cachedIndex;

  const index = [...records[table].values()]
    .filter((record) => record.deletedAt === null)
    .map((record) => getIndexEntry(table, record))
    .sort(
      (left, right) =>
        compareStrings(right.sortKey, left.sortKey) ||
        compareStrings(left.foldedTitle, right.foldedTitle),
    );
  indexByRecordMap.set(records[table], index);
  return index;
}

/** Item photos are not documents to the user, and a deleted item hides its service events. */
function isVisible({ id, table }: SearchResult, records: RecordMaps): boolean {
  if (table === 'documents') return records.documents.get(id)?.type !== 'photo';
  if (table !== 'serviceEvents') return true;
  const event = records.serviceEvents.get(id);
  return event !== undefined && !isHiddenWithItem(event, records.items);
}

const getVisibleIndexes = memoizeByIdentity((records: RecordMaps) =>
  SEARCH_TABLES.map((table) => ({
    table,
    index: getTableIndex(table, records).filter((entry) => isVisible(entry, records)),
  })),
);

/** Does the indexing of the first `searchHome` call ahead of it, one record per iteration. */
export function* buildSearchIndex(records: RecordMaps): Generator<void, void> {
  for (const table of SEARCH_TABLES) {
    if (indexByRecordMap.has(records[table])) continue;
    for (const record of records[table].values()) {
      getIndexEntry(table, record);
      yield;
    }
    getTableIndex(table, records);
  }
  getVisibleIndexes(records);
}

/** A query that extends the previous one, as typing does, scans only that one's matches. */
function findMatches(index: IndexEntry[], terms: readonly string[]): IndexEntry[] {
  const phrase = terms.join(' ');
  const lastSearch = lastSearchByIndex.get(index);
  const candidates =
    lastSearch && phrase.startsWith(lastSearch.phrase) ? lastSearch.matches : index;
  const matches = candidates.filter((entry) => includesEveryTerm(entry.foldedText, terms));
  lastSearchByIndex.set(index, { phrase, matches });
  return matches;
}

function rankMatches(matches: IndexEntry[], terms: readonly string[]): SearchResult[] {
  const phrase = terms.join(' ');
  const prefixMatches: SearchResult[] = [];
  const titleMatches: SearchResult[] = [];
  const otherMatches: SearchResult[] = [];

  for (const entry of matches) {
    if (entry.foldedTitle.startsWith(phrase)) prefixMatches.push(entry);
    else if (includesEveryTerm(entry.foldedTitle, terms)) titleMatches.push(entry);
    else otherMatches.push(entry);
  }
  return prefixMatches.concat(titleMatches, otherMatches);
}

/** The non-empty groups of records that contain every one of `terms`, matching titles first. */
export function searchHome(records: RecordMaps, terms: readonly string[]): SearchGroup[] {
  if (terms.length === 0) return [];
  return getVisibleIndexes(records)
    .map(({ table, index }) => ({ table, results: rankMatches(findMatches(index, terms), terms) }))
    .filter((group) => group.results.length > 0);
}
