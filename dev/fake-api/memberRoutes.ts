import { randomUUID } from 'node:crypto';

import {
  assertEmailConfirmed,
  assertOwner,
  DomainError,
  EMPTY_SHARE_FIELDS,
  type HomeState,
  inviteInputSchema,
  matchesConfirmation,
  type Member,
  type Membership,
  mergeChanges,
  parseInput,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';
import { z } from 'zod';

import type { FakeInvite } from './fakeAccounts';
import type { FakeRoute, FakeState } from './fakeState';

const NO_CONTENT = { status: 204, body: undefined };

function listMemberships(state: FakeState, { home, members }: HomeState): Membership[] {
  const profiles = [...state.userByEmail.values()].map((user) => user.profile);
  const activeMemberships = members.map(({ membershipId, ...member }): Membership => ({
    ...member,
    id: membershipId,
    homeId: home.id,
    status: 'active',
    invitedEmail: null,
    email: profiles.find((profile) => profile.id === member.userId)?.email ?? '',
  }));
  const pendingMemberships = [...state.accounts.inviteById.values()]
    .filter((invite) => invite.homeId === home.id)
    .map((invite): Membership => ({
      ...invite,
      userId: profiles.find((profile) => profile.email === invite.email)?.id ?? null,
      role: 'member',
      status: 'invited',
      invitedEmail: invite.email,
      displayName: null,
    }));
  return [...activeMemberships, ...pendingMemberships];
}

function requireMembership(state: FakeState, request: ApiRequest, id: string): Membership {
  const membership = state
    .listHomes(request)
    .flatMap((homeState) => listMemberships(state, homeState))
    .find((candidate) => candidate.id === id);
  if (!membership) throw new DomainError('not_found', `membership ${id} does not exist`);
  return membership;
}

function requireOwnedHome(state: FakeState, request: ApiRequest, homeId: string): HomeState {
  const homeState = state.requireHome(request, homeId);
  assertOwner(homeState.home, state.requireUser(request).profile.id);
  return homeState;
}

type ReceivedInvite = FakeInvite & { homeState: HomeState };

function listReceivedInvites(state: FakeState, request: ApiRequest): ReceivedInvite[] {
  const { email } = state.requireUser(request).profile;
  return [...state.accounts.inviteById.values()].flatMap((invite) => {
    const homeState = state.homes.get(invite.homeId);
    return homeState && invite.email === email ? [{ ...invite, homeState }] : [];
  });
}

function requireReceivedInvite(state: FakeState, request: ApiRequest, id: string): ReceivedInvite {
  const invite = listReceivedInvites(state, request).find((candidate) => candidate.id === id);
  if (!invite) throw new DomainError('not_found', `membership ${id} does not exist`);
  return invite;
}

export function removeMember(state: FakeState, homeState: HomeState, userId: string | null): void {
  const revision = homeState.home.revision + 1;
  const tasks = [...homeState.records.tasks.values()]
    .filter((task) => task.status === 'open' && task.assigneeId === userId)
    .map((task) => ({ ...task, assigneeId: null, revision }));
  const projects = [...homeState.records.projects.values()]
    .filter((project) => project.shareToken !== null)
    .map((project) => ({ ...project, ...EMPTY_SHARE_FIELDS, revision }));
  state.commitHome({
    ...mergeChanges(homeState, { records: { tasks, projects } }),
    members: homeState.members.filter((member) => member.userId !== userId),
  });
}

export const MEMBER_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/invites',
    handleRequest: (state, request) => {
      const { homeId, email } = parseInput(inviteInputSchema, request.body);
      const homeState = requireOwnedHome(state, request, homeId);
      const { profile } = state.requireUser(request);
      assertEmailConfirmed(profile);
      const membership = listMemberships(state, homeState).find(
        (candidate) => candidate.email === email,
      );
      if (membership?.status === 'active') {
        throw new DomainError('already_member', 'email belongs to a member');
      }
      const id = membership?.id ?? randomUUID();
      state.accounts.inviteById.set(id, { id, homeId, email, inviterName: profile.displayName });
      state.accounts.sendMail(
        email,
        `${profile.displayName} invited you to ${homeState.home.name} on Gable`,
        '',
      );
      state.commitHome(homeState);
      return { status: 201, body: requireMembership(state, request, id) };
    },
  },
  {
    method: 'GET',
    path: '/invites',
    handleRequest: (state, request) => {
      const isConfirmed = state.requireUser(request).profile.emailVerifiedAt !== null;
      const data = listReceivedInvites(state, request).map(
        ({ id, inviterName, homeState: { home } }) => ({
          id,
          inviterName,
          homeId: isConfirmed ? home.id : null,
          homeName: isConfirmed ? home.name : null,
        }),
      );
      return { status: 200, body: { data, nextCursor: null } };
    },
  },
  {
    method: 'POST',
    path: '/invites/:id/accept',
    handleRequest: (state, request, id) => {
      const { profile } = state.requireUser(request);
      if (!state.accounts.inviteById.has(id)) {
        const membership = requireMembership(state, request, id);
        if (membership.userId === profile.id) return { status: 200, body: membership };
      }
      const { homeState } = requireReceivedInvite(state, request, id);
      assertEmailConfirmed(profile);
      const member: Member = {
        membershipId: id,
        userId: profile.id,
        displayName: profile.displayName,
        role: 'member',
      };
      state.accounts.inviteById.delete(id);
      state.commitHome({ ...homeState, members: [...homeState.members, member] });
      return { status: 200, body: requireMembership(state, request, id) };
    },
  },
  {
    method: 'POST',
    path: '/invites/:id/decline',
    handleRequest: (state, request, id) => {
      state.accounts.inviteById.delete(requireReceivedInvite(state, request, id).id);
      return NO_CONTENT;
    },
  },
  {
    method: 'GET',
    path: '/members',
    handleRequest: (state, request) => {
      const homeState = requireOwnedHome(state, request, request.query?.homeId ?? '');
      return { status: 200, body: { data: listMemberships(state, homeState), nextCursor: null } };
    },
  },
  {
    method: 'PATCH',
    path: '/members/:id',
    handleRequest: (state, request, id) => {
      const { homeId, userId, status } = requireMembership(state, request, id);
      const homeState = requireOwnedHome(state, request, homeId);
      if (status !== 'active' || !userId) {
        throw new DomainError('invite_pending', 'status is invited');
      }
      state.commitHome({
        ...homeState,
        home: { ...homeState.home, ownerId: userId },
        members: homeState.members.map((member) => ({
          ...member,
          role: member.userId === userId ? 'owner' : 'member',
        })),
      });
      return { status: 200, body: requireMembership(state, request, id) };
    },
  },
  {
    method: 'DELETE',
    path: '/members/:id',
    handleRequest: (state, request, id) => {
      const { homeId, userId, role, status } = requireMembership(state, request, id);
      if (userId !== state.requireUser(request).profile.id) {
        requireOwnedHome(state, request, homeId);
      }
      if (role === 'owner') throw new DomainError('owner_cannot_leave', 'role is owner');
      if (status === 'active') removeMember(state, state.requireHome(request, homeId), userId);
      else state.accounts.inviteById.delete(id);
      return NO_CONTENT;
    },
  },
  {
    method: 'DELETE',
    path: '/homes/:id',
    handleRequest: (state, request, homeId) => {
      const { confirmationName } = parseInput(
        z.object({ confirmationName: z.string() }),
        request.body,
      );
      if (
        !matchesConfirmation(confirmationName, requireOwnedHome(state, request, homeId).home.name)
      ) {
        throw new DomainError('invalid_input', "confirmationName differs from the home's name");
      }
      state.homes.delete(homeId);
      state.publishChange();
      return NO_CONTENT;
    },
  },
];
