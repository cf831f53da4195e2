import { splitBySize } from '@gable/domain';

export interface ShardEntry {
  id: string;
  revision: number;
}

/** In UTF-16 code units. An edit rewrites one shard, so this bounds the bytes written per edit. */
const MAX_SHARD_LENGTH = 64_000;
/** A split leaves room for the entries to grow. */
const SPLIT_SHARD_LENGTH = 48_000;

/** Assigns the entries of one table to shards of bounded size, and tracks the unsaved shards. */
export class ShardSet {
  private readonly shards: Map<string, ShardEntry>[] = [];
  private readonly shardIndexById = new Map<string, number>();
  private readonly dirtyIndexes = new Set<number>();

  get shardCount(): number {
    return this.shards.length;
  }

  /** Adds a stored shard. After an interrupted split an entry is in two; the newer one stays. */
  loadShard(shardIndex: number, entries: ShardEntry[]): void {
    this.getShard(shardIndex);
    for (const entry of entries) {
      const otherIndex = this.shardIndexById.get(entry.id);
      const otherEntry =
        otherIndex === undefined ? undefined : this.getShard(otherIndex).get(entry.id);
      if (otherEntry && otherEntry.revision > entry.revision) this.dirtyIndexes.add(shardIndex);
      else this.moveEntry(entry, shardIndex);
    }
  }

  listEntries(): ShardEntry[] {
    return this.shards.flatMap((shard) => [...shard.values()]);
  }

  putEntry(entry: ShardEntry): void {
    const shardIndex = this.shardIndexById.get(entry.id) ?? Math.max(this.shardCount - 1, 0);
    this.moveEntry(entry, shardIndex);
    this.dirtyIndexes.add(shardIndex);
  }

  /**
   * The index and JSON of each unsaved shard, after splitting the oversized ones. New shards come
   * first, so that an interrupted write duplicates a moved entry instead of losing it.
   */
  serializeDirtyShards(): [number, string][] {
    for (const shardIndex of [...this.dirtyIndexes]) {
      if (this.serializeShard(shardIndex).length > MAX_SHARD_LENGTH) this.splitShard(shardIndex);
    }
    return [...this.dirtyIndexes]
      .sort((left, right) => right - left)
      .map((shardIndex) => [shardIndex, this.serializeShard(shardIndex)]);
  }

  markSaved(): void {
    this.dirtyIndexes.clear();
  }

  private serializeShard(shardIndex: number): string {
    return JSON.stringify([...this.getShard(shardIndex).values()]);
  }

  private splitShard(shardIndex: number): void {
    const overflowGroups = splitBySize(
      [...this.getShard(shardIndex).values()],
      (entry) => JSON.stringify(entry).length,
      { maxSize: SPLIT_SHARD_LENGTH },
    ).slice(1);
    for (const group of overflowGroups) {
      const newIndex = this.shardCount;
      for (const entry of group) this.moveEntry(entry, newIndex);
      this.dirtyIndexes.add(newIndex);
    }
  }

  private moveEntry(entry: ShardEntry, shardIndex: number): void {
    const previousIndex = this.shardIndexById.get(entry.id);
    if (previousIndex !== undefined && previousIndex !== shardIndex) {
      this.getShard(previousIndex).delete(entry.id);
      this.dirtyIndexes.add(previousIndex);
    }
    this.getShard(shardIndex).set(entry.id, entry);
    this.shardIndexById.set(entry.id, shardIndex);
  }

  /** Creates the shard, and any before it, when it does not exist. */
  private getShard(shardIndex: number): Map<string, ShardEntry> {
    let shard = this.shards[shardIndex];
    while (!shard) {
      this.shards.push(new Map());
      shard = this.shards[shardIndex];
    }
    return shard;
  }
}
