import { listLiveRecords } from './deletion';
import { listServiceHistory } from './serviceHistory';
import type { RecordMaps } from '../models/homeState';
import type { Project } from '../models/project';
import type { ServiceEvent } from '../models/serviceEvent';
import type { Task } from '../models/task';
import type { CalendarDate } from '../values/calendarDate';
import { compareStrings } from '../values/text';

export type ContractorJob = { id: string; date: CalendarDate | null } & (
  | { type: 'serviceEvent'; event: ServiceEvent }
  | { type: 'task'; task: Task }
  | { type: 'project'; project: Project }
);

/** The contractor's service events, done tasks and done projects, newest first. */
export function listContractorJobs(records: RecordMaps, contractorId: string): ContractorJob[] {
  const isDoneByContractor = (record: Task | Project): boolean =>
    record.contractorId === contractorId && record.status === 'done';

  const serviceJobs = listServiceHistory(records.serviceEvents, records.items)
    .filter((event) => event.contractorId === contractorId)
    .map((event): ContractorJob => ({
      type: 'serviceEvent',
      id: event.id,
      date: event.date,
      event,
    }));
  const taskJobs = listLiveRecords(records.tasks)
    .filter(isDoneByContractor)
    .map((task): ContractorJob => ({ type: 'task', id: task.id, date: task.completedOn, task }));
  const projectJobs = listLiveRecords(records.projects)
    .filter(isDoneByContractor)
    .map((project): ContractorJob => ({
      type: 'project',
      id: project.id,
      date: project.scheduledDate,
      project,
    }));

  return [...serviceJobs, ...taskJobs, ...projectJobs].sort((left, right) =>
    compareStrings(right.date ?? '', left.date ?? ''),
  );
}
