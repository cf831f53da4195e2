import { memoizeByIdentity, type TableName } from '@gable/domain';

import type { Queryable } from '../db/database';

type TableQueryBuilder<Query> = (db: Queryable, tableName: TableName) => Query;

/** Calls `prepareQuery` once for each connection and table, because building a query is slow. */
export function memoizeTableQuery<Query>(
  prepareQuery: TableQueryBuilder<Query>,
): TableQueryBuilder<Query> {
  const getQueryMap = memoizeByIdentity<Queryable, Map<TableName, Query>>(() => new Map());

  return (db, tableName) => {
    const queryByTableName = getQueryMap(db);
    const query = queryByTableName.get(tableName) ?? prepareQuery(db, tableName);
    queryByTableName.set(tableName, query);
    return query;
  };
}
