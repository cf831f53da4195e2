import {
  type DeviceSession,
  DomainError,
  type Entitlements,
  isSharedByOwner,
  parseInput,
  passwordChangeSchema,
  profileUpdateSchema,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';

import { assertEmailAvailable, revokeSessions, setPassword } from './authRoutes';
import type { FakeRoute, FakeState } from './fakeState';
import { removeMember } from './memberRoutes';

const FREE_PLAN = { planId: 'free', allowanceBytes: 20 * 1024 ** 3 } as const;
const PLUS_PLAN = { planId: 'plus', allowanceBytes: 200 * 1024 ** 3 } as const;
const ENTITLEMENTS: Entitlements = { ...FREE_PLAN, usedBytes: 0, plans: [FREE_PLAN, PLUS_PLAN] };

function listSessions(
  state: FakeState,
  request: ApiRequest,
): (DeviceSession & { token: string })[] {
  const user = state.requireUser(request);
  return [...state.accounts.sessionByToken]
    .filter(([token]) => state.userByToken.get(token) === user)
    .map(([token, session]) => ({ ...session, token, isCurrent: token === request.token }));
}

export const ACCOUNT_ROUTES: FakeRoute[] = [
  {
    method: 'GET',
    path: '/me',
    handleRequest: (state, request) => ({ status: 200, body: state.requireUser(request).profile }),
  },
  {
    method: 'PATCH',
    path: '/me',
    handleRequest: (state, request) => {
      const user = state.requireUser(request);
      const profile = { ...user.profile, ...parseInput(profileUpdateSchema, request.body) };
      if (profile.email !== user.profile.email) {
        if (profile.emailVerifiedAt) throw new DomainError('invalid_input', 'email is confirmed');
        assertEmailAvailable(state, profile.email);
        state.userByEmail.delete(user.profile.email);
        state.userByEmail.set(profile.email, user);
        state.accounts.sendMagicLink({ email: profile.email, purpose: 'confirm_email' });
      }
      user.profile = profile;
      for (const homeState of state.listHomes(request)) {
        const members = homeState.members.map((member) =>
          member.userId === profile.id ? { ...member, displayName: profile.displayName } : member,
        );
        state.commitHome({ ...homeState, members });
      }
      return { status: 200, body: profile };
    },
  },
  {
    method: 'DELETE',
    path: '/me',
    handleRequest: (state, request) => {
      const user = state.requireUser(request);
      const { id, email } = user.profile;
      const homeStates = state.listHomes(request);
      if (homeStates.some((homeState) => isSharedByOwner(homeState, id))) {
        throw new DomainError('shared_homes_remain', 'an owned home has other members');
      }
      for (const homeState of homeStates) {
        if (homeState.home.ownerId === id) state.homes.delete(homeState.home.id);
        else removeMember(state, homeState, id);
      }
      revokeSessions(state, user);
      state.accounts.deleteMagicLinks(email);
      state.userByEmail.delete(email);
      return { status: 204, body: undefined };
    },
  },
  {
    method: 'PUT',
    path: '/me/password',
    handleRequest: (state, request) => {
      const user = state.requireUser(request);
      const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
      const session = state.accounts.sessionByToken.get(request.token ?? '');
      if (currentPassword === undefined && !session?.canResetPassword) {
        throw new DomainError('password_reset_expired', 'currentPassword is required');
      }
      if (currentPassword !== undefined && currentPassword !== user.password) {
        throw new DomainError('invalid_input', 'currentPassword is incorrect', {
          currentPassword: 'That isn’t your current password.',
        });
      }
      setPassword(user, newPassword);
      revokeSessions(state, user, request.token);
      return { status: 204, body: undefined };
    },
  },
  {
    method: 'GET',
    path: '/me/sessions',
    handleRequest: (state, request) => ({
      status: 200,
      body: { data: listSessions(state, request), nextCursor: null },
    }),
  },
  {
    method: 'DELETE',
    path: '/me/sessions/:id',
    handleRequest: (state, request, id) => {
      const session = listSessions(state, request).find((candidate) => candidate.id === id);
      if (!session) throw new DomainError('not_found', `session ${id} does not exist`);
      state.userByToken.delete(session.token);
      return { status: 204, body: undefined };
    },
  },
  {
    method: 'GET',
    path: '/me/entitlements',
    handleRequest: (state, request) => {
      state.requireUser(request);
      return { status: 200, body: ENTITLEMENTS };
    },
  },
];
