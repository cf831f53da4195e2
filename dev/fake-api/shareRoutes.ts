import { randomBytes } from 'node:crypto';

import {
  DomainError,
  EMPTY_SHARE_FIELDS,
  mergeChanges,
  type Project,
  resolveShareLink,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';

import type { FakeRoute, FakeState } from './fakeState';

function requireProject(state: FakeState, request: ApiRequest, projectId: string): Project {
  const [project] = state
    .listHomes(request)
    .flatMap(({ records }) => records.projects.get(projectId) ?? []);
  if (!project) throw new DomainError('not_found', `project ${projectId} does not exist`);
  return project;
}

function commitProject(state: FakeState, request: ApiRequest, project: Project): void {
  const homeState = state.requireHome(request, project.homeId);
  const revision = homeState.home.revision + 1;
  state.commitHome(mergeChanges(homeState, { records: { projects: [{ ...project, revision }] } }));
}

export const SHARE_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/projects/:id/share',
    handleRequest: (state, request, projectId) => {
      const project = requireProject(state, request, projectId);
      if (project.deletedAt) throw new DomainError('not_found', `project ${projectId} is deleted`);
      const link = resolveShareLink(project, {
        now: new Date().toISOString(),
        newToken: randomBytes(32).toString('base64url'),
        publicUrl: 'https://gable.test',
      });
      commitProject(state, request, {
        ...project,
        shareToken: link.token,
        shareExpires: link.expiresAt,
      });
      return { status: 200, body: link };
    },
  },
  {
    method: 'DELETE',
    path: '/projects/:id/share',
    handleRequest: (state, request, projectId) => {
      const project = requireProject(state, request, projectId);
      commitProject(state, request, { ...project, ...EMPTY_SHARE_FIELDS });
      return { status: 204, body: undefined };
    },
  },
];
