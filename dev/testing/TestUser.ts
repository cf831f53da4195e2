import { randomUUID } from 'node:crypto';

import type { Credentials, HomeCreateFields, Profile } from '@gable/domain';
import { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import type {
  ApiRequest,
  TransportResponse,
  ApiTransport,
} from '@gable/mobile/src/services/api/apiTransport';
import { postSignUp } from '@gable/mobile/src/services/api/authApi';
import { postHome } from '@gable/mobile/src/services/api/homesApi';

import { TestHome } from './TestHome';

export const TEST_PASSWORD = 'gable-demo';

export const HOUSE_FIELDS: HomeCreateFields = {
  kind: 'property',
  propertyType: 'house',
  name: 'Maple Street',
  country: 'US',
};
export const CAR_FIELDS: HomeCreateFields = { kind: 'car', name: 'Outback', country: 'US' };

/** An account that tests and the seed drive through the API, real or fake. */
export class TestUser {
  readonly api: ApiClient;
  readonly token: string;
  readonly profile: Profile;

  constructor(
    private readonly transport: ApiTransport,
    { token, profile }: Credentials,
  ) {
    this.token = token;
    this.profile = profile;
    this.api = new ApiClient(transport, { token, onUnauthorized: () => {} });
  }

  static async signUp(
    transport: ApiTransport,
    {
      displayName = 'Alex',
      email = `${displayName}.${randomUUID().slice(0, 8)}@example.com`,
    }: { displayName?: string; email?: string } = {},
  ): Promise<TestUser> {
    return new TestUser(
      transport,
      await postSignUp(new ApiClient(transport), { email, displayName, password: TEST_PASSWORD }),
    );
  }

  /** Resolves for any status. */
  sendRequest(
    method: ApiRequest['method'],
    path: string,
    body?: unknown,
  ): Promise<TransportResponse> {
    return this.transport.sendRequest({ method, path, body, token: this.token });
  }

  async createHome(fields = HOUSE_FIELDS): Promise<TestHome> {
    const { id, name } = await postHome(this.api, randomUUID(), fields);
    return new TestHome(this.api, id, name);
  }
}

/** A new account with one empty home. */
export async function createOwnerWithHome(
  transport: ApiTransport,
  fields = HOUSE_FIELDS,
): Promise<{ user: TestUser; home: TestHome }> {
  const user = await TestUser.signUp(transport);
  return { user, home: await user.createHome(fields) };
}
