import { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';
import { postLogin, postRedemption } from '@gable/mobile/src/services/api/authApi';
import { postInvite, postInviteAnswer } from '@gable/mobile/src/services/api/membersApi';

import { readMagicLink } from './mail';
import type { TestHome } from './TestHome';
import { TEST_PASSWORD, TestUser } from './TestUser';

export interface Household {
  owner: TestUser;
  member: TestUser;
  membershipId: string;
  home: TestHome;
}

/** A new account that has confirmed its address with the code of its sign-up mail. */
export async function createConfirmedUser(
  transport: ApiTransport,
  options?: Parameters<typeof TestUser.signUp>[1],
): Promise<TestUser> {
  const { api, profile } = await TestUser.signUp(transport, options);
  const { token } = await readMagicLink(transport, profile.email);
  return new TestUser(transport, await postRedemption(api, { token }));
}

/** A second session of `user`, on a device named "Tablet". */
export async function signInOnTablet(transport: ApiTransport, user: TestUser): Promise<TestUser> {
  const input = { email: user.profile.email, password: TEST_PASSWORD, deviceName: 'Tablet' };
  return new TestUser(transport, await postLogin(new ApiClient(transport), input));
}

/** Returns the id of the invite, which is also that of the membership. */
export async function inviteToHome(
  owner: TestUser,
  home: TestHome,
  email: string,
): Promise<string> {
  return (await postInvite(owner.api, { homeId: home.id, email })).id;
}

/** Invites `member` and accepts. Both accounts must be confirmed. Returns the membership's id. */
export async function addMember(
  owner: TestUser,
  home: TestHome,
  member: TestUser,
): Promise<string> {
  const membershipId = await inviteToHome(owner, home, member.profile.email);
  await postInviteAnswer(member.api, membershipId, 'accept');
  return membershipId;
}

/** An empty house that Alex owns and of which Sam is a member. */
export async function createHousehold(transport: ApiTransport): Promise<Household> {
  const owner = await createConfirmedUser(transport);
  const member = await createConfirmedUser(transport, { displayName: 'Sam' });
  const home = await owner.createHome();
  return { owner, member, home, membershipId: await addMember(owner, home, member) };
}
