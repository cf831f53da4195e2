import { listLiveRecords } from './deletion';
import { getVendorKey } from './expenses';
import {
  findProjectServiceEvent,
  findTaskServiceEvent,
  listServiceHistory,
} from './serviceHistory';
import type { Contractor } from '../models/contractor';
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

/** The contractor's service events, and the done tasks and projects that have none, newest first. */
export function listContractorJobs(records: RecordMaps, contractorId: string): ContractorJob[] {
  const isDoneByContractor = (record: Task | Project): boolean =>
    record.contractorId === contractorId && record.status === 'done';

  const events = listServiceHistory(records.serviceEvents, records.items).filter(
    (event) => event.contractorId === contractorId,
  );
  const serviceJobs = events.map((event): ContractorJob => ({
    type: 'serviceEvent',
    id: event.id,
    date: event.date,
    event,
  }));
  const taskJobs = listLiveRecords(records.tasks)
    .filter((task) => isDoneByContractor(task) && !findTaskServiceEvent(task, events))
    .map((task): ContractorJob => ({ type: 'task', id: task.id, date: task.completedOn, task }));
  const projectJobs = listLiveRecords(records.projects)
    .filter((project) => isDoneByContractor(project) && !findProjectServiceEvent(project, events))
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

/** The contractor whose name is `vendor`, ignoring case, accents and outer spaces. */
export function findVendorContractor(
  contractors: readonly Contractor[],
  vendor: string,
): Contractor | undefined {
  const vendorKey = getVendorKey(vendor);
  return contractors.find(({ name }) => getVendorKey(name) === vendorKey);
}
