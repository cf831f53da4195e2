import { randomUUID } from 'node:crypto';

import {
  type ApiRequest,
  type TransportResponse,
  type ApiTransport,
  NetworkError,
} from '@gable/mobile/src/services/api/apiTransport';
import type { CoreServices } from '@gable/mobile/src/services/appServices';
import { writeValue } from '@gable/mobile/src/services/storage/keyValueStorage';
import { getOpenHomeKey, PROFILE_KEY } from '@gable/mobile/src/services/storage/storageKeys';

import type { TestUser } from './TestUser';
import { MemoryFileStore } from '../stand-ins/MemoryFileStore';
import { MemoryStorage } from '../stand-ins/MemoryStorage';

/** A phone's storage, keychain and network, which outlive the app that runs on it. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly fileStore = new MemoryFileStore();
  readonly services: CoreServices;
  /** The requests that reached the server. */
  readonly sentRequests: ApiRequest[] = [];
  readonly reportedErrors: unknown[] = [];
  token: string | null = null;
  /** Selects the requests that the server processes but whose response never arrives. */
  shouldLoseResponse: (request: ApiRequest) => boolean = () => false;
  private isOnline = true;
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly serverTransport: ApiTransport) {
    this.services = {
      apiTransport: {
        baseUrl: serverTransport.baseUrl,
        sendRequest: (request) => this.sendRequest(request),
      },
      storage: this.storage,
      fileStore: this.fileStore,
      tokenStorage: {
        readToken: () => Promise.resolve(this.token),
        writeToken: (token) => this.storeToken(token),
        deleteToken: () => this.storeToken(null),
      },
      connectivity: {
        subscribeToChanges: (listener) => {
          this.connectivityListeners.add(listener);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      deviceInfo: { deviceName: 'Test phone', regionCode: 'US' },
      createId: randomUUID,
      reportError: (error) => this.reportedErrors.push(error),
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.connectivityListeners) listener(isOnline);
  }

  /** Stores what an earlier sign-in would have, so that the next launch is signed in. */
  async storeSession({ token, profile }: TestUser, openHomeId?: string): Promise<void> {
    this.token = token;
    await writeValue(this.storage, PROFILE_KEY, profile);
    if (openHomeId) await writeValue(this.storage, getOpenHomeKey(profile.id), openHomeId);
  }

  private storeToken(token: string | null): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  private async sendRequest(request: ApiRequest): Promise<TransportResponse> {
    if (!this.isOnline) throw new NetworkError(request, 'unreachable');
    this.sentRequests.push(request);
    const response = await this.serverTransport.sendRequest(request);
    if (!this.isOnline || this.shouldLoseResponse(request)) {
      throw new NetworkError(request, 'timeout');
    }
    return response;
  }
}
