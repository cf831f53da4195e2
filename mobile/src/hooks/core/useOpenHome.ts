import {
  type Currency,
  findLiveRecord,
  getCurrency,
  type Home,
  type HomeState,
  listLiveRecords,
  type Member,
  memoizeByIdentity,
  type RecordByTable,
  type RecordMaps,
  type TableName,
} from '@gable/domain';
import { useShallow } from 'zustand/react/shallow';

import { useAccountState } from './contexts';

/** The navigator mounts the screens of a home only while that home is open. */
export function useHomeState<Value>(selector: (state: HomeState) => Value): Value {
  return useAccountState(({ homes, openHomeId }) => {
    const state = homes.get(openHomeId ?? '');
    if (!state) throw new Error(`openHomeId ${openHomeId} is not in the store`);
    return selector(state);
  });
}

export function useHome(): Home {
  return useHomeState((state) => state.home);
}

/** For list rows: `revision` advances with each write to the home, which would render them all. */
export function useHomeWithoutRevision(): Omit<Home, 'revision'> {
  return useHomeState(useShallow(({ home: { revision, ...otherFields } }) => otherFields));
}

export function useHomeId(): string {
  return useHomeState((state) => state.home.id);
}

/** True until the open home's records have been read from storage or pulled for the first time. */
export function useIsHomeLoading(): boolean {
  const homeId = useHomeId();
  return useAccountState((state) => state.loadingHomeIds.has(homeId));
}

export function useCurrency(): Currency {
  return useHomeState((state) => getCurrency(state.home.country));
}

export function useMembers(): Member[] {
  return useHomeState((state) => state.members);
}

export function useMemberName(userId: string | null): string | undefined {
  return useHomeState(
    ({ members }) => members.find((member) => member.userId === userId)?.displayName,
  );
}

/** A table by id, deleted records included. */
export function useRecordMap<Table extends TableName>(table: Table): RecordMaps[Table] {
  return useHomeState((state) => state.records[table]);
}

// Several components of a screen read the same table, so each version of it is listed once.
const getLiveRecords = memoizeByIdentity(listLiveRecords);

/** The records of a table that are not deleted. The array is shared, so sort a copy. */
export function useRecords<Table extends TableName>(table: Table): RecordByTable[Table][] {
  return getLiveRecords(useRecordMap(table));
}

/** Undefined for an empty link and for a deleted record. */
export function useRecord<Table extends TableName>(
  table: Table,
  recordId: string | null | undefined,
): RecordByTable[Table] | undefined {
  return useHomeState((state) => findLiveRecord(state.records[table], recordId));
}
