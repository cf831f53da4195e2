import {
  applyMutation,
  DomainError,
  type Edit,
  type HomeCreateFields,
  type HomeState,
  HomeStateDraft,
  mutationSchema,
  parseInput,
} from '@gable/domain';

import { ACCESS_LOST_CODE, type QueueEntry, type RejectedChange } from './MutationQueue';
import { groupByDependency, type Operation } from './operations';
import type { Replica } from './Replica';
import { buildLocalContext, buildNewHomeState } from './visibleState';

export const UNDO_WINDOW_MS = 5_000;

/** Takes a held save out of the queue. Resolves to false when its undo window has closed. */
export type UndoFunction = () => Promise<boolean>;

/**
 * The app's only way to change a home. A save resolves once it is in storage and in the store,
 * and rejects with a DomainError or a StorageWriteError having changed nothing.
 */
export class HomeEditor {
  /** The entries of each save whose undo window is open, with the timer that ends it. */
  private readonly undoTimers = new Map<QueueEntry[], ReturnType<typeof setTimeout>>();
  private isClosed = false;

  constructor(
    private readonly replica: Replica,
    private readonly createId: () => string,
    private readonly requestSync: () => void,
  ) {}

  /** Creates a home together with its first `edits`, and returns its id. */
  async createHome(fields: HomeCreateFields, edits: Edit[] = []): Promise<string> {
    const homeId = this.createId();
    const creation: Operation = { id: this.createId(), type: 'createHome', fields };
    await this.enqueueOperations(homeId, [creation, ...this.assignIds(edits)], false);
    this.requestSync();
    return homeId;
  }

  async saveEdits(homeId: string, edits: Edit[]): Promise<void> {
    if (edits.length === 0) return;
    await this.enqueueOperations(homeId, this.assignIds(edits), false);
    this.requestSync();
  }

  /** Saves at once, but sends only after the undo window. Null when the edits change nothing. */
  async saveUndoableEdits(homeId: string, edits: Edit[]): Promise<UndoFunction | null> {
    const entries = await this.enqueueOperations(homeId, this.assignIds(edits), true);
    if (entries.length === 0) return null;
    this.undoTimers.set(
      entries,
      setTimeout(() => this.releaseEntries(entries), UNDO_WINDOW_MS),
    );

    return async () => {
      if (!this.cancelUndoTimer(entries)) return false;
      await this.removeWithDependents(homeId, entries).finally(() => this.releaseEntries(entries));
      return true;
    };
  }

  /** Sends the held saves now. Timers stop in the background, so they would wait for the next launch. */
  closeUndoWindows(): void {
    for (const entries of [...this.undoTimers.keys()]) this.releaseEntries(entries);
  }

  /** Queues rejected changes of one home again. */
  async retryRejectedChanges(homeId: string, changes: RejectedChange[]): Promise<void> {
    const { queue, queueMutex } = this.replica;
    await queueMutex.runExclusive(async () => {
      // The server repeats a rejection for the same id. A change that was cut off by a loss of
      // access may have been applied, so it keeps its id.
      const operations = changes.map(({ operation, errorCode }) =>
        errorCode === ACCESS_LOST_CODE ? operation : { ...operation, id: this.createId() },
      );
      await queue.enqueueOperations(homeId, operations, { createdAt: new Date().toISOString() });
      await queue.removeRejectedChanges(changes);
      this.replica.publishHome(homeId);
    });
    this.requestSync();
  }

  discardRejectedChanges(homeId: string, changes: RejectedChange[]): Promise<void> {
    return this.replica.queueMutex.runExclusive(async () => {
      await this.replica.queue.removeRejectedChanges(changes);
      this.replica.publishHome(homeId);
    });
  }

  /** Waits for the saves in progress and refuses later ones. */
  closeEditor(): Promise<void> {
    return this.replica.queueMutex.runExclusive(() => {
      this.isClosed = true;
      for (const timer of this.undoTimers.values()) clearTimeout(timer);
      this.undoTimers.clear();
      return Promise.resolve();
    });
  }

  /** Returns whether the undo window was still open. */
  private cancelUndoTimer(entries: QueueEntry[]): boolean {
    clearTimeout(this.undoTimers.get(entries));
    return this.undoTimers.delete(entries);
  }

  private releaseEntries(entries: QueueEntry[]): void {
    this.cancelUndoTimer(entries);
    this.replica.queue.releaseEntries(entries);
    this.requestSync();
  }

  /** Parses with the schema that reads the queue back, so that whatever is stored can be loaded. */
  private assignIds(edits: Edit[]): Operation[] {
    return edits.map((edit) => parseInput(mutationSchema, { ...edit, id: this.createId() }));
  }

  private enqueueOperations(
    homeId: string,
    operations: Operation[],
    isHeld: boolean,
  ): Promise<QueueEntry[]> {
    const { store, queue, queueMutex } = this.replica;
    return queueMutex.runExclusive(async () => {
      if (this.isClosed) throw new DomainError('unauthorized', 'account is signed out');
      const createdAt = new Date().toISOString();
      const stateBefore = store.getState().homes.get(homeId);
      const stateAfter = this.applyOperations(homeId, operations, createdAt);
      // Such as the second completion of a double tap, which would outlive the undo of the first.
      if (stateAfter.records === stateBefore?.records && stateAfter.home === stateBefore.home) {
        return [];
      }

      const entries = await queue.enqueueOperations(homeId, operations, { createdAt, isHeld });
      // A pull during the write makes `stateAfter` stale.
      const isCurrent = store.getState().homes.get(homeId) === stateBefore;
      this.replica.publishHome(homeId, isCurrent ? stateAfter : undefined);
      return entries;
    });
  }

  /** Validates `operations` by applying them to the visible state. */
  private applyOperations(homeId: string, operations: Operation[], now: string): HomeState {
    const { homes, profile } = this.replica.store.getState();
    const [firstOperation] = operations;
    const state =
      firstOperation?.type === 'createHome'
        ? buildNewHomeState(homeId, firstOperation.fields, profile, now)
        : homes.get(homeId);
    if (!state) throw new DomainError('not_found', `home ${homeId} is not on this device`);

    const draft = new HomeStateDraft(state);
    for (const operation of operations) {
      if (operation.type === 'createHome') continue;
      draft.applyChanges(applyMutation(draft.state, operation, buildLocalContext(profile, now)));
    }
    return draft.state;
  }

  private removeWithDependents(homeId: string, entries: QueueEntry[]): Promise<void> {
    const { queue, queueMutex } = this.replica;
    return queueMutex.runExclusive(async () => {
      const unsentOperations = queue
        .listUnsentEntries(homeId)
        .flatMap((entry) => entry.operations.map((operation) => ({ homeId, operation, entry })));
      const startIndex = unsentOperations.findIndex(({ entry }) => entries.includes(entry));
      const removedEntries = groupByDependency(unsentOperations.slice(startIndex))
        .filter(([first]) => entries.includes(first.entry))
        .flatMap((group) => group.map(({ entry }) => entry));
      await queue.removeEntries([...new Set(removedEntries)]);
      this.replica.publishHome(homeId);
    });
  }
}
