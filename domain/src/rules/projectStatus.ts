import { DomainError } from '../errors';
import type { Project, ProjectStatus } from '../models/project';

type ProjectPlan = Pick<Project, 'estimateCents' | 'scheduledDate'>;

export function isProjectClosed(status: ProjectStatus): boolean {
  return status === 'done' || status === 'cancelled';
}

/** The status of a project that is neither done nor cancelled. */
function deriveProjectStatus(plan: ProjectPlan): ProjectStatus {
  if (plan.estimateCents === null) return 'draft';
  return plan.scheduledDate === null ? 'estimated' : 'scheduled';
}

/** The status after an edit that leaves the project with `plan` and may request a status. */
export function resolveProjectStatus(
  currentStatus: ProjectStatus,
  plan: ProjectPlan,
  requestedStatus?: ProjectStatus,
): ProjectStatus {
  const status = isProjectClosed(currentStatus) ? currentStatus : deriveProjectStatus(plan);
  if (requestedStatus === undefined || requestedStatus === status) return status;
  if (status === 'scheduled' && isProjectClosed(requestedStatus)) return requestedStatus;
  throw new DomainError(
    'invalid_status_transition',
    `project status cannot change from ${status} to ${requestedStatus}`,
  );
}
