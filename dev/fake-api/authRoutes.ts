import { randomUUID } from 'node:crypto';

import {
  type Credentials,
  DomainError,
  loginSchema,
  parseInput,
  signUpSchema,
} from '@gable/domain';

import type { FakeRoute, FakeState, FakeUser } from './fakeState';

function createSession(state: FakeState, user: FakeUser): Credentials {
  const token = randomUUID();
  state.userByToken.set(token, user);
  return { token, profile: user.profile };
}

export const AUTH_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/auth/signup',
    handleRequest: (state, request) => {
      const { email, password, displayName } = parseInput(signUpSchema, request.body);
      if (state.userByEmail.has(email))
        throw new DomainError('email_taken', 'email belongs to an existing account');
      const profile = {
        id: randomUUID(),
        email,
        displayName,
        emailVerifiedAt: null,
        createdAt: new Date().toISOString(),
      };
      const user = { profile, password };
      state.userByEmail.set(email, user);
      return { status: 201, body: createSession(state, user) };
    },
  },
  {
    method: 'POST',
    path: '/auth/login',
    handleRequest: (state, request) => {
      const { email, password } = parseInput(loginSchema, request.body);
      const user = state.userByEmail.get(email);
      if (user?.password !== password)
        throw new DomainError('invalid_credentials', 'email or password is incorrect');
      return { status: 200, body: createSession(state, user) };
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
    method: 'GET',
    path: '/me',
    handleRequest: (state, request) => ({ status: 200, body: state.requireUser(request).profile }),
  },
];
