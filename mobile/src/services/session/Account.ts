import { idSchema, type Profile } from '@gable/domain';
import { z } from 'zod';

import { type AccountStore, createAccountStore } from '../../stores/accountStore';
import type { ApiClient } from '../api/ApiClient';
import type { CoreServices } from '../appServices';
import { AccountFiles } from '../files/AccountFiles';
import { readValue, removeKeysWithPrefix, writeValue } from '../storage/keyValueStorage';
import {
  getAccountPrefix,
  getCachePrefix,
  getOpenHomeKey,
  getReportedUnreadableKey,
} from '../storage/storageKeys';
import { HomeEditor } from '../sync/HomeEditor';
import { Replica } from '../sync/Replica';
import { Synchronizer } from '../sync/Synchronizer';
import { SyncLoop } from '../sync/SyncLoop';

/** Everything that lives as long as one account is signed in. */
export class Account {
  readonly store: AccountStore;
  readonly editor: HomeEditor;
  readonly syncLoop: SyncLoop;
  readonly files: AccountFiles;
  private readonly replica: Replica;
  private readonly userId: string;
  private backgroundLoad: Promise<void> = Promise.resolve();
  private unsubscribeConnectivity: (() => void) | undefined;

  constructor(
    private readonly services: CoreServices,
    readonly api: ApiClient,
    profile: Profile,
  ) {
    this.userId = profile.id;
    this.store = createAccountStore(profile);
    this.replica = new Replica(services.storage, this.store);
    this.syncLoop = new SyncLoop(
      new Synchronizer(api, this.replica),
      this.replica,
      services.reportError,
    );
    this.files = new AccountFiles(services, api, this.replica, this.syncLoop);
    this.editor = new HomeEditor(this.replica, services.createId, () =>
      this.syncLoop.requestSync(),
    );
  }

  /** Resolves when the first screen can render from the cache. The rest follows in the background. */
  async openAccount(): Promise<void> {
    const { storage, connectivity, reportError } = this.services;
    const openHomeId = await readValue(storage, getOpenHomeKey(this.userId), idSchema);
    this.store.setState({ openHomeId: openHomeId ?? null });
    await this.replica.loadInitialData();
    await this.files.loadUploads();
    await this.publishUnreadableCount();

    this.backgroundLoad = this.replica.loadRemainingData().then(() => {
      this.syncLoop.startLoop();
      this.files.startBackgroundWork();
    }, reportError);
    this.unsubscribeConnectivity = connectivity.subscribeToChanges((isOnline) => {
      // The system's report is a hint. The request that follows decides the status.
      if (!isOnline) this.store.setState({ connectionStatus: 'offline' });
      void this.syncLoop.refreshAll();
    });
  }

  /** Shows the home now and on later launches. */
  openHome(homeId: string): void {
    this.store.setState({ openHomeId: homeId });
    this.syncLoop.requestSync();
    writeValue(this.services.storage, getOpenHomeKey(this.userId), homeId).catch(
      this.services.reportError,
    );
  }

  /** Call once the user has been told, so that the next launch does not report them again. */
  markUnreadableChangesReported(): void {
    const { storage, reportError } = this.services;
    const key = getReportedUnreadableKey(this.userId);
    this.store.setState({ unreadableChangeCount: 0 });
    writeValue(storage, key, this.countUnreadableChanges()).catch(reportError);
  }

  /** Stops all background work. Storage keeps its content. */
  async closeAccount(): Promise<void> {
    this.unsubscribeConnectivity?.();
    await this.backgroundLoad;
    await Promise.all([this.files.stopBackgroundWork(), this.syncLoop.stopLoop()]);
    await this.editor.closeEditor();
  }

  /** Removes what the server can send again, and keeps the unsent changes. */
  async removeCachedData(): Promise<void> {
    await removeKeysWithPrefix(this.services.storage, getCachePrefix(this.userId));
    await this.services.storage.multiRemove([getOpenHomeKey(this.userId)]);
    await this.files.removeCachedFiles();
  }

  async removeAllData(): Promise<void> {
    await removeKeysWithPrefix(this.services.storage, getAccountPrefix(this.userId));
    await this.files.removeAllFiles();
  }

  private countUnreadableChanges(): number {
    return this.replica.queue.unreadableCount + this.files.uploadQueue.unreadableCount;
  }

  private async publishUnreadableCount(): Promise<void> {
    const totalCount = this.countUnreadableChanges();
    if (totalCount === 0) return;
    const key = getReportedUnreadableKey(this.userId);
    const reportedCount = (await readValue(this.services.storage, key, z.int())) ?? 0;
    this.store.setState({ unreadableChangeCount: Math.max(totalCount - reportedCount, 0) });
  }
}
