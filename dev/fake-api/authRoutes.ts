import { randomUUID } from 'node:crypto';

import {
  type Credentials,
  DomainError,
  loginSchema,
  magicLinkRequestSchema,
  parseInput,
  type Redemption,
  redemptionInputSchema,
  signUpSchema,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';

import type { FakeRoute, FakeState, FakeUser } from './fakeState';

export function assertEmailAvailable(state: FakeState, email: string): void {
  if (state.userByEmail.has(email)) {
    throw new DomainError('email_taken', 'email belongs to an existing account');
  }
}

export function setPassword(user: FakeUser, password: string | null): void {
  user.password = password;
  user.profile = { ...user.profile, hasPassword: password !== null };
}

export function revokeSessions(
  state: FakeState,
  user: FakeUser,
  excludedToken?: string | null,
): void {
  for (const [token, tokenUser] of state.userByToken) {
    if (tokenUser === user && token !== excludedToken) state.userByToken.delete(token);
  }
}

function createUser(state: FakeState, email: string, displayName: string): FakeUser {
  assertEmailAvailable(state, email);
  const profile = {
    id: randomUUID(),
    email,
    displayName,
    emailVerifiedAt: null,
    hasPassword: false,
    createdAt: new Date().toISOString(),
  };
  const user = { profile, password: null };
  state.userByEmail.set(email, user);
  return user;
}

function createSession(state: FakeState, user: FakeUser, deviceName = ''): Credentials {
  const token = randomUUID();
  const now = new Date().toISOString();
  state.userByToken.set(token, user);
  state.accounts.sessionByToken.set(token, {
    id: randomUUID(),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    canResetPassword: false,
  });
  return { token, profile: user.profile };
}

function redeemMagicLink(state: FakeState, request: ApiRequest): Redemption {
  const input = parseInput(redemptionInputSchema, request.body);
  const link = state.accounts.magicLinks.find(({ token, email, code }) =>
    'token' in input ? token === input.token : email === input.email && code === input.code,
  );
  if (!link) {
    throw new DomainError(
      'token' in input ? 'sign_in_link_expired' : 'invalid_code',
      'no magic link matches',
    );
  }
  const { email, purpose } = link;
  state.accounts.deleteMagicLinks(email);

  const user = state.userByEmail.get(email) ?? createUser(state, email, email.replace(/@.*/, ''));
  const ownToken = state.userByToken.get(request.token ?? '') === user ? request.token : null;
  const isPasswordRemoved = !user.profile.emailVerifiedAt && !ownToken && user.password !== null;
  if (isPasswordRemoved) {
    setPassword(user, null);
    revokeSessions(state, user);
  }
  user.profile = {
    ...user.profile,
    emailVerifiedAt: user.profile.emailVerifiedAt ?? new Date().toISOString(),
  };

  const token = ownToken ?? createSession(state, user, input.deviceName).token;
  const session = state.accounts.sessionByToken.get(token);
  if (session) session.canResetPassword = true;
  return { token, profile: user.profile, purpose, isPasswordRemoved };
}

export const AUTH_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/auth/signup',
    handleRequest: (state, request) => {
      const { email, password, displayName, deviceName } = parseInput(signUpSchema, request.body);
      const user = createUser(state, email, displayName);
      setPassword(user, password);
      state.accounts.sendMagicLink({ email, purpose: 'confirm_email' });
      return { status: 201, body: createSession(state, user, deviceName) };
    },
  },
  {
    method: 'POST',
    path: '/auth/login',
    handleRequest: (state, request) => {
      const { email, password, deviceName } = parseInput(loginSchema, request.body);
      const user = state.userByEmail.get(email);
      if (user?.password !== password) {
        throw new DomainError('invalid_credentials', 'email or password is incorrect');
      }
      return { status: 200, body: createSession(state, user, deviceName) };
    },
  },
  {
    method: 'POST',
    path: '/auth/logout',
    handleRequest: (state, request) => {
      state.requireUser(request);
      state.userByToken.delete(request.token ?? '');
      return { status: 204, body: undefined };
    },
  },
  {
    method: 'POST',
    path: '/auth/magic',
    handleRequest: (state, request) => {
      state.accounts.sendMagicLink(parseInput(magicLinkRequestSchema, request.body));
      return { status: 202, body: undefined };
    },
  },
  {
    method: 'POST',
    path: '/auth/magic/redeem',
    handleRequest: (state, request) => ({ status: 200, body: redeemMagicLink(state, request) }),
  },
  {
    method: 'GET',
    path: '/dev/mail',
    handleRequest: (state, request) => ({
      status: 200,
      body: state.accounts.sentMail.filter((mail) => mail.to === request.query?.to),
    }),
  },
];
