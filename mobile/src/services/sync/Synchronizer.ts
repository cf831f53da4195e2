import { MAX_LONG_POLL_SECONDS } from '@gable/domain';

import type { QueueEntry } from './MutationQueue';
import type { Replica } from './Replica';
import { type ApiClient, hasErrorCode } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';
import {
  computeUploadTimeoutMs,
  fetchChanges,
  fetchHomes,
  postHome,
  postMutations,
} from '../api/homesApi';

const HOME_REJECTION_CODES = ['invalid_input', 'duplicate_id'] as const;

/** Exchanges changes between the replica and the server. Its methods must not overlap. */
export class Synchronizer {
  private isHomeListStale = true;
  private readonly staleHomeIds = new Set<string>();

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
  ) {}

  /** Makes the next `syncHomes` read the list of homes and pull each of them. */
  markAllStale(): void {
    this.isHomeListStale = true;
  }

  /** Sends the queue and pulls the stale homes, the open one first. */
  async syncHomes(signal?: AbortSignal): Promise<void> {
    if (this.isHomeListStale) await this.refreshHomeList(signal);

    const { openHomeId } = this.replica.store.getState();
    const homeIds = this.replica.listHomeIds();
    const errors: unknown[] = [];
    for (const homeId of [
      ...homeIds.filter((id) => id === openHomeId),
      ...homeIds.filter((id) => id !== openHomeId),
    ]) {
      try {
        await this.pushHome(homeId, signal);
        if (this.staleHomeIds.has(homeId)) await this.pullHome(homeId, 0, signal);
      } catch (error) {
        if (error instanceof NetworkError) throw error;
        // One failing home does not hold back the others.
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Waits until the home changes on the server or the long poll times out, and takes the changes. */
  pollHome(homeId: string, signal: AbortSignal): Promise<void> {
    return this.pullHome(homeId, MAX_LONG_POLL_SECONDS, signal);
  }

  private async refreshHomeList(signal?: AbortSignal): Promise<void> {
    // Cleared first, so that a `markAllStale` during the request is not lost.
    this.isHomeListStale = false;
    try {
      const homes = await fetchHomes(this.api, signal);
      await this.replica.applyHomeList(homes);
      for (const home of homes) this.staleHomeIds.add(home.id);
    } catch (error) {
      this.isHomeListStale = true;
      throw error;
    }
  }

  private async pushHome(homeId: string, signal?: AbortSignal): Promise<void> {
    let batch = this.replica.queue.getNextBatch(homeId);
    while (batch.entries.length > 0) {
      const errorCodes = await this.sendBatch(homeId, batch.entries, {
        timeoutMs: computeUploadTimeoutMs(batch.byteCount),
        signal,
      });
      if (this.replica.isKnownToServer(homeId)) this.staleHomeIds.add(homeId);
      await this.replica.acknowledgeEntries(homeId, batch.entries, errorCodes);
      batch = this.replica.queue.getNextBatch(homeId);
    }
  }

  /** Returns the error code of each rejected operation, by its id. */
  private async sendBatch(
    homeId: string,
    entries: QueueEntry[],
    options: { timeoutMs: number; signal?: AbortSignal },
  ): Promise<Map<string, string>> {
    const operations = entries.flatMap((entry) => entry.operations);
    const creation = operations.find((operation) => operation.type === 'createHome');
    if (creation) {
      try {
        this.replica.addServerHome(
          await postHome(this.api, homeId, creation.fields, options.signal),
        );
      } catch (error) {
        const errorCode = HOME_REJECTION_CODES.find((code) => hasErrorCode(error, code));
        if (!errorCode) throw error;
        return new Map(operations.map((operation) => [operation.id, errorCode]));
      }
    }

    const mutations = operations.filter((operation) => operation.type !== 'createHome');
    const results =
      mutations.length > 0 ? await postMutations(this.api, homeId, mutations, options) : [];
    return new Map(
      results
        .filter((result) => result.status === 'rejected')
        .map((result) => [result.id, result.error.code]),
    );
  }

  private async pullHome(
    homeId: string,
    timeoutSeconds: number,
    signal?: AbortSignal,
  ): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await fetchChanges(this.api, homeId, {
        cursor: this.replica.getCursor(homeId),
        timeoutSeconds,
        signal,
      });
      await this.replica.applyPage(page);
      hasMore = page.hasMore;
    }
    this.staleHomeIds.delete(homeId);
  }
}
