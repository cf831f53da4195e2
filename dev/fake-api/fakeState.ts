import { DomainError, type HomeState, type Profile, type ResultMap } from '@gable/domain';
import type { ApiRequest, TransportResponse } from '@gable/mobile/src/services/api/apiTransport';

import { FakeAccounts } from './fakeAccounts';
import { FakeFileStorage } from './FakeFileStorage';

export interface FakeUser {
  profile: Profile;
  password: string | null;
}

export interface FakeRoute {
  method: ApiRequest['method'];
  /** May hold one `:id` segment, whose value the handler receives. */
  path: string;
  handleRequest: (
    state: FakeState,
    request: ApiRequest,
    id: string,
  ) => TransportResponse | Promise<TransportResponse>;
}

/** What the real server keeps in PostgreSQL. */
export class FakeState {
  readonly userByEmail = new Map<string, FakeUser>();
  readonly userByToken = new Map<string, FakeUser>();
  readonly accounts = new FakeAccounts();
  readonly homes = new Map<string, HomeState>();
  readonly files = new FakeFileStorage();
  readonly storedResults: ResultMap = new Map();
  private changeController = new AbortController();

  /** Aborts at the next change of any home. */
  get changeSignal(): AbortSignal {
    return this.changeController.signal;
  }

  requireUser(request: ApiRequest): FakeUser {
    const user = this.userByToken.get(request.token ?? '');
    if (!user) throw new DomainError('unauthorized', 'bearer token is missing or revoked');
    return user;
  }

  listHomes(request: ApiRequest): HomeState[] {
    const userId = this.requireUser(request).profile.id;
    return [...this.homes.values()].filter(({ members }) =>
      members.some((member) => member.userId === userId),
    );
  }

  requireHome(request: ApiRequest, homeId: string): HomeState {
    const homeState = this.listHomes(request).find(({ home }) => home.id === homeId);
    if (!homeState) throw new DomainError('not_found', `home ${homeId} does not exist`);
    return homeState;
  }

  /** Stores the home with its next revision, and wakes the waiting changes requests. */
  commitHome(homeState: HomeState): void {
    const { home } = homeState;
    this.homes.set(home.id, { ...homeState, home: { ...home, revision: home.revision + 1 } });
    this.publishChange();
  }

  publishChange(): void {
    this.changeController.abort();
    this.changeController = new AbortController();
  }
}
