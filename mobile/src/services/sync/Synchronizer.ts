import { MAX_BATCH_BYTES, MAX_LONG_POLL_SECONDS } from '@gable/domain';

import type { QueueEntry } from './MutationQueue';
import type { Replica } from './Replica';
import { type ApiClient, hasErrorCode } from '../api/ApiClient';
import { computeUploadTimeoutMs, NetworkError } from '../api/apiTransport';
import { fetchChanges, fetchHomes, postHome, postMutations } from '../api/homesApi';

const HOME_REJECTION_CODES = ['invalid_input', 'duplicate_id'] as const;

function rejectAllOperations(entries: QueueEntry[], errorCode: string): Map<string, string> {
  return new Map(entries.flatMap((entry) => entry.operations).map(({ id }) => [id, errorCode]));
}

/** Exchanges changes between the replica and the server. Its methods must not overlap. */
export class Synchronizer {
  private isHomeListStale = true;
  /** Lowered when a proxy in front of the server refuses a batch as too large. */
  private maxBatchBytes = MAX_BATCH_BYTES;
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
    for (;;) {
      const { entries, byteCount } = this.replica.queue.getNextBatch(homeId, this.maxBatchBytes);
      if (entries.length === 0) return;

      let errorCodes: Map<string, string>;
      try {
        errorCodes = await this.sendBatch(homeId, entries, {
          timeoutMs: computeUploadTimeoutMs(byteCount),
          signal,
        });
      } catch (error) {
        if (!hasErrorCode(error, 'payload_too_large')) throw error;
        this.maxBatchBytes = byteCount / 2;
        if (entries.length > 1) continue;
        errorCodes = rejectAllOperations(entries, 'payload_too_large');
      }
      if (this.replica.isKnownToServer(homeId)) this.staleHomeIds.add(homeId);
      await this.replica.acknowledgeEntries(homeId, entries, errorCodes);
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
        return rejectAllOperations(entries, errorCode);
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
