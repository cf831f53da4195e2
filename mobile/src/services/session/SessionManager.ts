import {
  type Credentials,
  DomainError,
  type LoginInput,
  type MagicLinkRequest,
  type PasswordChange,
  type Profile,
  profileSchema,
  type ProfileUpdate,
  type Redemption,
  type RedemptionInput,
  type SignUpInput,
} from '@gable/domain';

import { Account } from './Account';
import type { AccountState } from '../../stores/accountStore';
import { createSessionStore } from '../../stores/sessionStore';
import { Mutex } from '../../utils/async';
import { deleteProfile, fetchProfile, patchProfile, putPassword } from '../api/accountApi';
import { ApiClient } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';
import { postLogin, postLogout, postMagicLink, postRedemption, postSignUp } from '../api/authApi';
import type { CoreServices } from '../appServices';
import { readValue, writeValue } from '../storage/keyValueStorage';
import { PROFILE_KEY } from '../storage/storageKeys';

/** Resolves to whether to sign `account` out, so that `newProfile` can sign in. */
type SwitchConfirmer = (account: Account, newProfile: Profile) => Promise<boolean>;

function getPasswordPrompt(redemption: Redemption): AccountState['pendingPrompt'] {
  if (redemption.isPasswordRemoved) return 'passwordRemoved';
  return redemption.purpose === 'reset_password' ? 'passwordReset' : null;
}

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

  requestMagicLink(request: MagicLinkRequest): Promise<void> {
    return postMagicLink(this.anonymousApi, request);
  }

  /** Signs in with an emailed token or code. For the signed-in account, it confirms the address. */
  async redeemMagicLink(input: RedemptionInput, confirmSwitch?: SwitchConfirmer): Promise<void> {
    const { apiTransport, deviceInfo, tokenStorage } = this.services;
    // Without its own bearer token, an unconfirmed account loses its password.
    const api = (await this.waitForAccount())?.api ?? this.anonymousApi;
    const redemption = await postRedemption(api, { ...input, deviceName: deviceInfo.deviceName });
    const { token, profile } = redemption;

    const account = this.getAccount();
    if (account && account.store.getState().profile.id !== profile.id) {
      if (!(await confirmSwitch?.(account, profile))) {
        return this.revokeToken(new ApiClient(apiTransport, { token, onUnauthorized: () => {} }));
      }
      await this.signOut();
    }
    if (account && token === (await tokenStorage.readToken())) {
      await this.saveProfile(account, profile);
    } else await this.startSession(redemption);
    this.getAccount()?.store.setState({
      lastRedemptionMs: Date.now(),
      pendingPrompt: getPasswordPrompt(redemption),
    });
  }

  async refreshProfile(): Promise<void> {
    const account = this.requireAccount();
    const profileBefore = account.store.getState().profile;
    const profile = await fetchProfile(account.api);
    // A profile that was saved during the request is newer than this response.
    if (account.store.getState().profile === profileBefore) {
      await this.saveProfile(account, profile);
    }
  }

  async updateProfile(update: ProfileUpdate): Promise<void> {
    const account = this.requireAccount();
    await this.saveProfile(account, await patchProfile(account.api, update));
  }

  async changePassword(change: PasswordChange): Promise<void> {
    const account = this.requireAccount();
    await putPassword(account.api, change);
    await this.saveProfile(account, { ...account.store.getState().profile, hasPassword: true });
  }

  /** Removes everything of the account from the phone, unsent changes included. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (!account) return;
      await this.removeAccount(account);
      this.revokeToken(account.api);
    });
  }

  /** Deletes the account on the server, then on the phone. */
  deleteAccount(): Promise<void> {
    // The request holds the mutex, so that the 401s that it causes do not read as an expired session.
    return this.mutex.runExclusive(async () => {
      const account = this.requireAccount();
      await deleteProfile(account.api);
      await this.removeAccount(account);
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

  /** The account after the transition in progress, such as the restore at launch. */
  waitForAccount(): Promise<Account | null> {
    return this.mutex.runExclusive(() => Promise.resolve(this.getAccount()));
  }

  private requireAccount(): Account {
    const account = this.getAccount();
    if (!account) throw new DomainError('unauthorized', 'no account is signed in');
    return account;
  }

  private saveProfile(account: Account, profile: Profile): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getAccount() !== account) return;
      account.store.setState({ profile });
      await writeValue(this.services.storage, PROFILE_KEY, profile);
    });
  }

  private async removeAccount(account: Account): Promise<void> {
    await account.closeAccount();
    await account.removeAllData();
    await this.removeCredentials();
    this.store.setState({ status: 'signedOut', expiredEmail: null }, true);
  }

  /** Signing out works offline. The token then expires unused. */
  private revokeToken(api: ApiClient): void {
    postLogout(api).catch((error: unknown) => {
      if (!(error instanceof NetworkError)) this.services.reportError(error);
    });
  }

  private startSession(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A magic link can replace a revoked token before any request has noticed the revocation.
      await this.getAccount()?.closeAccount();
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
