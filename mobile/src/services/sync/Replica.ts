import type { ChangesPage, Home, HomeState } from '@gable/domain';

import { ACCESS_LOST_CODE, MutationQueue, type QueueEntry } from './MutationQueue';
import type { Operation } from './operations';
import { buildRejectedChange, computeVisibleState } from './visibleState';
import type { AccountStore } from '../../stores/accountStore';
import { Mutex } from '../../utils/async';
import { HomeCache } from '../storage/HomeCache';
import type { KeyValueStorage } from '../storage/keyValueStorage';

function includesHomeCreation(operations: Operation[]): boolean {
  return operations.some((operation) => operation.type === 'createHome');
}

/** The phone's copy of an account's homes: caches and queue, published to the store as one state. */
export class Replica {
  readonly queue: MutationQueue;
  /** Guards the queue, which user edits and sync both change. */
  readonly queueMutex = new Mutex();
  /** True once `GET /homes` has answered since launch, so that a missing home is a lost one. */
  hasServerHomeList = false;
  private readonly caches = new Map<string, HomeCache>();
  private readonly userId: string;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly store: AccountStore,
  ) {
    this.userId = store.getState().profile.id;
    this.queue = new MutationQueue(storage, this.userId);
  }

  /** Loads what the first screen needs: the queue, the list of homes, and the open home's records. */
  async loadInitialData(): Promise<void> {
    const [caches] = await Promise.all([
      HomeCache.openStoredCaches(this.storage, this.userId),
      this.queue.loadFromStorage(),
    ]);
    for (const cache of caches) this.caches.set(cache.state.home.id, cache);
    await this.caches.get(this.store.getState().openHomeId ?? '')?.loadRecords();
    for (const homeId of this.listHomeIds()) this.publishHome(homeId);
    this.store.setState(({ homes }) => ({
      hasHomeList: homes.size > 0,
      rejectedChanges: this.queue.listRejectedChanges(),
    }));
  }

  /** Loads the other homes and the OCR text. Sync starts only after this. */
  async loadRemainingData(): Promise<void> {
    for (const [homeId, cache] of this.caches) {
      await cache.loadRecords();
      await cache.loadOcrText();
      this.publishHome(homeId);
    }
  }

  listHomeIds(): string[] {
    return [...new Set([...this.caches.keys(), ...this.queue.listHomeIds()])];
  }

  getCursor(homeId: string): string | null {
    return this.caches.get(homeId)?.cursor ?? null;
  }

  /** The server's records without the pending mutations. Undefined until all of them are here. */
  getServerState(homeId: string): HomeState | undefined {
    const cache = this.caches.get(homeId);
    // A cache that lost a shard has no cursor. It is still shown, but lacks records.
    return cache?.isComplete && cache.cursor !== null ? cache.state : undefined;
  }

  isKnownToServer(homeId: string): boolean {
    return this.caches.has(homeId);
  }

  /** Puts a home's visible state in the store. `knownState` saves computing it again. */
  publishHome(homeId: string, knownState?: HomeState): void {
    const current = this.store.getState();
    const cache = this.caches.get(homeId);
    const entries = this.queue.listEntries(homeId);
    const visibleState = knownState ?? computeVisibleState(cache?.state, entries, current.profile);

    const homes = new Map(current.homes);
    if (visibleState) homes.set(homeId, visibleState);
    else homes.delete(homeId);

    const loadingHomeIds = new Set(current.loadingHomeIds);
    const isCreatedHere = includesHomeCreation(entries[0]?.operations ?? []);
    if (cache && !cache.isComplete && !isCreatedHere) loadingHomeIds.add(homeId);
    else loadingHomeIds.delete(homeId);

    const unsentCountByHomeId = new Map(current.unsentCountByHomeId);
    const unsentCount = this.queue.listUnsentOperations(homeId).length;
    if (unsentCount > 0) unsentCountByHomeId.set(homeId, unsentCount);
    else unsentCountByHomeId.delete(homeId);

    this.store.setState({
      homes,
      loadingHomeIds,
      unsentCountByHomeId,
      rejectedChanges: this.queue.listRejectedChanges(),
    });
  }

  addServerHome(home: Home): void {
    if (this.caches.has(home.id)) return;
    const members = this.store.getState().homes.get(home.id)?.members ?? [];
    this.caches.set(home.id, HomeCache.createEmptyCache(this.storage, this.userId, home, members));
    this.publishHome(home.id);
  }

  /** Takes the result of `GET /homes`. A home that it omits leaves the phone, unless it is new. */
  async applyHomeList(homes: Home[]): Promise<void> {
    for (const home of homes) this.addServerHome(home);
    for (const homeId of this.listHomeIds()) {
      const isListed = homes.some((home) => home.id === homeId);
      if (isListed || includesHomeCreation(this.queue.listUnsentOperations(homeId))) continue;
      await this.removeLostHome(homeId);
    }
    this.hasServerHomeList = true;
    this.store.setState(({ refreshCount }) => ({
      hasHomeList: true,
      refreshCount: refreshCount + 1,
    }));
  }

  /** Takes a page that was requested after the acknowledged entries were acknowledged. */
  async applyPage(page: ChangesPage): Promise<void> {
    const homeId = page.home.id;
    const cache = this.caches.get(homeId);
    if (!cache) return;

    const hasChanges = page.nextCursor !== cache.cursor;
    const settledEntries = page.hasMore ? [] : this.queue.listAcknowledgedEntries(homeId);
    cache.applyPage(page);
    try {
      // An entry leaves the queue only once storage holds its result.
      await cache.saveChanges();
      await this.queueMutex.runExclusive(() => this.queue.removeEntries(settledEntries));
    } finally {
      if (hasChanges || settledEntries.length > 0) this.publishHome(homeId);
    }
  }

  /** Records the server's answer to a batch. Rejected operations move to "Not synced". */
  acknowledgeEntries(
    homeId: string,
    entries: QueueEntry[],
    errorCodeByOperationId: ReadonlyMap<string, string>,
  ): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      const state = this.store.getState().homes.get(homeId);
      const rejectedChanges = entries
        .flatMap((entry) => entry.operations)
        .flatMap((operation) => {
          const errorCode = errorCodeByOperationId.get(operation.id);
          return errorCode ? [buildRejectedChange(homeId, state, operation, errorCode)] : [];
        });
      const hasRejections = rejectedChanges.length > 0;
      if (hasRejections) await this.queue.addRejectedChanges(rejectedChanges);
      this.queue.markAcknowledged(entries);
      // No pull follows for a home whose creation was rejected.
      if (!this.isKnownToServer(homeId)) await this.queue.removeEntries(entries);
      this.publishHome(homeId, hasRejections ? undefined : state);
    });
  }

  private removeLostHome(homeId: string): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      const state = this.store.getState().homes.get(homeId);
      await this.queue.addRejectedChanges(
        this.queue
          .listUnsentOperations(homeId)
          .map((operation) => buildRejectedChange(homeId, state, operation, ACCESS_LOST_CODE)),
      );
      await this.queue.removeEntries(this.queue.listEntries(homeId));
      await this.caches.get(homeId)?.removeFromStorage();
      this.caches.delete(homeId);
      this.publishHome(homeId);
      const { removalRequestedHomeIds, lostHomeNames } = this.store.getState();
      if (removalRequestedHomeIds.includes(homeId)) {
        this.store.setState({
          removalRequestedHomeIds: removalRequestedHomeIds.filter((id) => id !== homeId),
        });
      } else if (state) {
        this.store.setState({ lostHomeNames: [...lostHomeNames, state.home.name] });
      }
    });
  }
}
