import { idSchema, MAX_BATCH_MUTATION_COUNT, splitBySize, timestampSchema } from '@gable/domain';
import { z } from 'zod';

import { type Operation, operationSchema } from './operations';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { PersistentList } from '../storage/PersistentList';
import { getQueuePrefix, getRejectedPrefix } from '../storage/storageKeys';

/** Keeps an entry under the 500 KB that a storage value may have. */
const MAX_ENTRY_BYTES = 400_000;
const BATCH_ENVELOPE_BYTES = 1_000;

/** The operations of one save. One storage write holds them all, so a save is atomic. */
const queueEntrySchema = z.object({
  homeId: idSchema,
  createdAt: timestampSchema,
  operations: z.array(operationSchema),
});

const rejectedChangeSchema = z.object({
  homeId: idSchema,
  operation: operationSchema,
  /** An API error code, or ACCESS_LOST_CODE. */
  errorCode: z.string(),
  /** The names at the time of rejection; the home may have left the phone since. */
  homeName: z.string(),
  recordName: z.string(),
});

export const ACCESS_LOST_CODE = 'access_lost';

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Splits a large save, such as an import, so that each entry fits a storage value and a batch. */
function splitOperations(operations: Operation[]): Operation[][] {
  return splitBySize(operations, countJsonBytes, {
    maxSize: MAX_ENTRY_BYTES,
    maxCount: MAX_BATCH_MUTATION_COUNT,
  });
}

/** An account's pending operations in order, and those that the server rejected. */
export class MutationQueue {
  private readonly entries: PersistentList<QueueEntry>;
  private readonly rejectedChanges: PersistentList<RejectedChange>;
  /** In memory only: after a restart these entries are sent again, which changes nothing. */
  private readonly acknowledgedEntries = new WeakSet<QueueEntry>();
  private readonly heldEntries = new WeakSet<QueueEntry>();

  constructor(storage: KeyValueStorage, userId: string) {
    this.entries = new PersistentList(storage, getQueuePrefix(userId), queueEntrySchema);
    this.rejectedChanges = new PersistentList(
      storage,
      getRejectedPrefix(userId),
      rejectedChangeSchema,
    );
  }

  get unreadableCount(): number {
    return this.entries.unreadableCount + this.rejectedChanges.unreadableCount;
  }

  async loadFromStorage(): Promise<void> {
    await Promise.all([this.entries.loadEntries(), this.rejectedChanges.loadEntries()]);
    this.dropOperations(this.listRejectedChanges());
  }

  listHomeIds(): string[] {
    return [...new Set(this.entries.listEntries().map((entry) => entry.homeId))];
  }

  listEntries(homeId: string): QueueEntry[] {
    return this.entries.listEntries().filter((entry) => entry.homeId === homeId);
  }

  listUnsentEntries(homeId: string): QueueEntry[] {
    return this.listEntries(homeId).filter((entry) => !this.acknowledgedEntries.has(entry));
  }

  listUnsentOperations(homeId: string): Operation[] {
    return this.listUnsentEntries(homeId).flatMap((entry) => entry.operations);
  }

  listAcknowledgedEntries(homeId: string): QueueEntry[] {
    return this.listEntries(homeId).filter((entry) => this.acknowledgedEntries.has(entry));
  }

  /** The next unsent entries that fit one request. A held entry delays those after it. */
  getNextBatch(homeId: string, maxBytes: number): { entries: QueueEntry[]; byteCount: number } {
    const entries: QueueEntry[] = [];
    let byteCount = BATCH_ENVELOPE_BYTES;
    let operationCount = 0;
    for (const entry of this.listUnsentEntries(homeId)) {
      const entryBytes = countJsonBytes(entry.operations);
      operationCount += entry.operations.length;
      const isFull =
        entries.length > 0 &&
        (operationCount > MAX_BATCH_MUTATION_COUNT || byteCount + entryBytes > maxBytes);
      if (isFull || this.heldEntries.has(entry)) break;
      entries.push(entry);
      byteCount += entryBytes;
    }
    return { entries, byteCount };
  }

  /** Resolves once the operations are in storage. Held ones wait for `releaseEntries`. */
  async enqueueOperations(
    homeId: string,
    operations: Operation[],
    { createdAt, isHeld = false }: { createdAt: string; isHeld?: boolean },
  ): Promise<QueueEntry[]> {
    const entries = splitOperations(operations).map((group) => ({
      homeId,
      createdAt,
      operations: group,
    }));
    if (isHeld) entries.forEach((entry) => this.heldEntries.add(entry));
    await this.entries.appendEntries(entries);
    return entries;
  }

  releaseEntries(entries: QueueEntry[]): void {
    for (const entry of entries) this.heldEntries.delete(entry);
  }

  markAcknowledged(entries: QueueEntry[]): void {
    for (const entry of entries) this.acknowledgedEntries.add(entry);
  }

  removeEntries(entries: QueueEntry[]): Promise<void> {
    return this.entries.removeEntries(entries);
  }

  listRejectedChanges(): RejectedChange[] {
    return this.rejectedChanges.listEntries();
  }

  async addRejectedChanges(changes: RejectedChange[]): Promise<void> {
    await this.rejectedChanges.appendEntries(changes);
    this.dropOperations(changes);
  }

  removeRejectedChanges(changes: RejectedChange[]): Promise<void> {
    return this.rejectedChanges.removeEntries(changes);
  }

  /** Stored entries are immutable, so rejected operations are dropped in memory only. */
  private dropOperations(changes: RejectedChange[]): void {
    const rejectedIds = new Set(changes.map((change) => change.operation.id));
    for (const entry of this.entries.listEntries()) {
      entry.operations = entry.operations.filter((operation) => !rejectedIds.has(operation.id));
    }
  }
}
