import type { Account } from './Account';
import { ApiError } from '../api/ApiClient';

/** Runs the request that leaves or deletes a home, whose removal then needs no explanation. */
export async function requestHomeRemoval(
  { store }: Account,
  homeId: string,
  sendRequest: () => Promise<void>,
): Promise<void> {
  // Marked first, because the long poll can see the removal before the response arrives.
  store.setState(({ removalRequestedHomeIds }) => ({
    removalRequestedHomeIds: [...removalRequestedHomeIds, homeId],
  }));
  try {
    await sendRequest();
  } catch (error) {
    // Without a response, the request may still have succeeded.
    if (error instanceof ApiError) {
      store.setState(({ removalRequestedHomeIds }) => ({
        removalRequestedHomeIds: removalRequestedHomeIds.filter((id) => id !== homeId),
      }));
    }
    throw error;
  }
}
