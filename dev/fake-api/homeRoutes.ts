import { randomUUID } from 'node:crypto';

import {
  addCallerRole,
  applyMutationBatch,
  buildNewHome,
  type ChangesPage,
  createHomeState,
  type HomeState,
  idSchema,
  listMutationResults,
  mutationBatchSchema,
  parseInput,
  TABLE_NAMES,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';
import { waitForAbort } from '@gable/mobile/src/utils/async';
import { z } from 'zod';

import type { FakeRoute, FakeState } from './fakeState';

/** The fake's cursor is the bare revision, and one page holds every change. */
function buildChangesPage({ home, members, records }: HomeState, cursor: string): ChangesPage {
  const changedLists = TABLE_NAMES.map(
    (table) =>
      [
        table,
        [...records[table].values()].filter((record) => record.revision > Number(cursor)),
      ] as const,
  ).filter(([, list]) => list.length > 0);
  return {
    home,
    members,
    records: Object.fromEntries(changedLists),
    nextCursor: String(home.revision),
    hasMore: false,
    isReset: false,
  };
}

function waitForChange(state: FakeState, request: ApiRequest): Promise<void> {
  const timeoutMs = Number(request.query?.timeoutSeconds ?? 0) * 1000;
  if (timeoutMs === 0) return Promise.resolve();

  const controller = new AbortController();
  for (const signal of [state.changeSignal, request.signal]) {
    signal?.addEventListener('abort', () => controller.abort());
  }
  return waitForAbort(controller.signal, timeoutMs);
}

export const HOME_ROUTES: FakeRoute[] = [
  {
    method: 'GET',
    path: '/homes',
    handleRequest: (state, request) => {
      const userId = state.requireUser(request).profile.id;
      return {
        status: 200,
        body: {
          data: state.listHomes(request).map(({ home }) => addCallerRole(home, userId)),
          nextCursor: null,
        },
      };
    },
  },
  {
    method: 'POST',
    path: '/homes',
    handleRequest: (state, request) => {
      const { id: userId, displayName } = state.requireUser(request).profile;
      const { id = randomUUID(), ...fields } = parseInput(
        z.looseObject({ id: idSchema.optional() }),
        request.body,
      );
      if (!state.homes.has(id)) {
        const home = buildNewHome(id, fields, {
          userId,
          now: new Date().toISOString(),
          revision: 0,
        });
        state.commitHome(
          createHomeState(home, [
            { membershipId: randomUUID(), userId, displayName, role: 'owner' },
          ]),
        );
      }
      return { status: 201, body: addCallerRole(state.requireHome(request, id).home, userId) };
    },
  },
  {
    method: 'POST',
    path: '/homes/:id/mutations',
    handleRequest: (state, request, homeId) => {
      const homeState = state.requireHome(request, homeId);
      const { mutations } = parseInput(mutationBatchSchema, request.body);
      const outcome = applyMutationBatch(homeState, mutations, {
        userId: state.requireUser(request).profile.id,
        now: new Date().toISOString(),
        revision: homeState.home.revision + 1,
        storedResults: state.storedResults,
        foreignRecordIds: new Set(),
      });
      for (const [id, errorCode] of outcome.newResults) state.storedResults.set(id, errorCode);
      if (outcome.state !== homeState) state.commitHome(outcome.state);
      return { status: 200, body: { results: listMutationResults(mutations, outcome) } };
    },
  },
  {
    method: 'GET',
    path: '/homes/:id/changes',
    handleRequest: async (state, request, homeId) => {
      const cursor = request.query?.cursor ?? '';
      if (cursor === String(state.requireHome(request, homeId).home.revision)) {
        await waitForChange(state, request);
      }
      return { status: 200, body: buildChangesPage(state.requireHome(request, homeId), cursor) };
    },
  },
];
