import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

/** Waits until the server's live records of `table` match `expectedRecords`. */
export function waitForServerRecords(home, table, expectedRecords) {
  return waitFor(async () => expect(await home.fetchRecords(table)).toMatchObject(expectedRecords));
}
