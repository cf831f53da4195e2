import { type Credentials, type LoginInput, profileSchema, type SignUpInput } from '@gable/domain';

import { Account } from './Account';
import { createSessionStore } from '../../stores/sessionStore';
import { Mutex } from '../../utils/async';
import { ApiClient } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';
import { postLogin, postLogout, postSignUp } from '../api/authApi';
import type { CoreServices } from '../appServices';
import { readValue, writeValue } from '../storage/keyValueStorage';
import { PROFILE_KEY } from '../storage/storageKeys';

/** Signs accounts in and out, and restores the session on launch. */
export class SessionManager {
  readonly store = createSessionStore();
  private readonly anonymousApi: ApiClient;
  /** One transition at a time: a 401 can arrive during a sign-out. */
  private readonly mutex = new Mutex();

  constructor(private readonly services: CoreServices) {
    this.anonymousApi = new ApiClient(services.apiTransport);
  }

  /** Opens the stored session without any request. */
  restoreSession(): Promise<void> {
    const { storage, tokenStorage, reportError } = this.services;
    return this.mutex.runExclusive(async () => {
      try {
        const profile = await readValue(storage, PROFILE_KEY, profileSchema);
        // The iOS keychain outlives an uninstall; AsyncStorage does not.
        if (!profile) await tokenStorage.deleteToken();
        const token = await tokenStorage.readToken();
        if (profile && token) await this.openAccount({ profile, token });
        else this.store.setState({ status: 'signedOut', expiredEmail: null }, true);
      } catch (error) {
        reportError(error);
        this.store.setState({ status: 'unreadable' }, true);
      }
    });
  }

  async signUp(input: SignUpInput): Promise<void> {
    const { deviceName } = this.services.deviceInfo;
    await this.startSession(await postSignUp(this.anonymousApi, { ...input, deviceName }));
  }

  async signIn(input: LoginInput): Promise<void> {
    const { deviceName } = this.services.deviceInfo;
    await this.startSession(await postLogin(this.anonymousApi, { ...input, deviceName }));
  }

  /** Removes everything of the account from the phone, unsent changes included. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (!account) return;
      await account.closeAccount();
      await account.removeAllData();
      await this.removeCredentials();
      this.store.setState({ status: 'signedOut', expiredEmail: null }, true);

      // Signing out works offline. The token then expires unused.
      postLogout(account.api).catch((error: unknown) => {
        if (!(error instanceof NetworkError)) this.services.reportError(error);
      });
    });
  }

  /** Stops background work and keeps the stored session, as quitting the app does. */
  suspendSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.getAccount()?.closeAccount();
      this.store.setState({ status: 'loading' }, true);
    });
  }

  getAccount(): Account | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  private startSession(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // In this order, an interruption cannot pair one account's queue with another's token.
      await this.removeCredentials();
      await this.services.tokenStorage.writeToken(credentials.token);
      await writeValue(this.services.storage, PROFILE_KEY, credentials.profile);
      await this.openAccount(credentials);
    });
  }

  private async openAccount({ token, profile }: Credentials): Promise<void> {
    const { apiTransport, reportError } = this.services;
    const api = new ApiClient(apiTransport, {
      token,
      onUnauthorized: () => void this.expireSession(account).catch(reportError),
    });
    const account: Account = new Account(this.services, api, profile);
    await account.openAccount();
    this.store.setState({ status: 'signedIn', account }, true);
  }

  /** After a 401. The queue stays for the same account's next sign-in. */
  private expireSession(account: Account): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getAccount() !== account) return;
      this.store.setState(
        { status: 'signedOut', expiredEmail: account.store.getState().profile.email },
        true,
      );
      await account.closeAccount();
      await account.removeCachedData();
      await this.removeCredentials();
    });
  }

  private async removeCredentials(): Promise<void> {
    await this.services.storage.multiRemove([PROFILE_KEY]);
    await this.services.tokenStorage.deleteToken();
  }
}
