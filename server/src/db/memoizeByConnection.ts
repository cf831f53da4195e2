/**
 * Calls `createValue` once for each connection, or pool, and `key`. It keeps a prepared query
 * across transactions, because Drizzle takes longer to build a query than PostgreSQL to run it.
 */
export function memoizeByConnection<Connection extends object, Value, Key = void>(
  createValue: (connection: Connection, key: Key) => Value,
): (connection: Connection, key: Key) => Value {
  const valuesByConnection = new WeakMap<Connection, Map<Key, Value>>();

  return (connection, key) => {
    const valueByKey = valuesByConnection.get(connection) ?? new Map<Key, Value>();
    const value = valueByKey.get(key) ?? createValue(connection, key);
    valuesByConnection.set(connection, valueByKey.set(key, value));
    return value;
  };
}
