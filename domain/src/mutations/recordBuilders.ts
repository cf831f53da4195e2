import { parseInput } from '../errors';
import {
  CONTRACTOR_DEFAULTS,
  contractorCreateSchema,
  contractorUpdateSchema,
} from '../models/contractor';
import {
  DOCUMENT_DEFAULTS,
  documentCreateSchema,
  documentUpdateSchema,
  EMPTY_FILE_FIELDS,
} from '../models/document';
import { EXPENSE_DEFAULTS, expenseCreateSchema, expenseUpdateSchema } from '../models/expense';
import type { RecordMetadata } from '../models/fields';
import { ITEM_DEFAULTS, itemCreateSchema, itemUpdateSchema } from '../models/item';
import type { Member } from '../models/membership';
import {
  EMPTY_SHARE_FIELDS,
  PROJECT_DEFAULTS,
  projectCreateSchema,
  projectUpdateSchema,
} from '../models/project';
import {
  SERVICE_EVENT_DEFAULTS,
  serviceEventCreateSchema,
  serviceEventUpdateSchema,
} from '../models/serviceEvent';
import type { RecordByTable, TableName } from '../models/tables';
import {
  OPEN_TASK_FIELDS,
  type Task,
  TASK_DEFAULTS,
  taskCreateSchema,
  type TaskFields,
  taskUpdateSchema,
} from '../models/task';
import { unitCreateSchema, unitUpdateSchema } from '../models/unit';
import { resolveProjectStatus } from '../rules/projectStatus';
import { getDayOfMonth } from '../values/calendarDate';

interface BuildContext {
  userId: string;
  members: Member[];
}

/** Validates untrusted `input` and returns the whole record that results from it. */
interface RecordBuilder<Value> {
  createRecord: (metadata: RecordMetadata, input: unknown, context: BuildContext) => Value;
  updateRecord: (record: Value, input: unknown, context: BuildContext) => Value;
}

function mergeTaskFields(task: Task, fields: Partial<TaskFields>, members: Member[]): Task {
  const mergedTask = { ...task, ...fields };
  if (mergedTask.due !== task.due) {
    mergedTask.anchorDay = mergedTask.due === null ? null : getDayOfMonth(mergedTask.due);
  }
  if (!members.some((member) => member.userId === mergedTask.assigneeId)) {
    mergedTask.assigneeId = null;
  }
  return mergedTask;
}

export const RECORD_BUILDERS: { [Table in TableName]: RecordBuilder<RecordByTable[Table]> } = {
  units: {
    createRecord: (metadata, input) => ({ ...metadata, ...parseInput(unitCreateSchema, input) }),
    updateRecord: (unit, input) => ({ ...unit, ...parseInput(unitUpdateSchema, input) }),
  },
  contractors: {
    createRecord: (metadata, input) => ({
      ...metadata,
      ...CONTRACTOR_DEFAULTS,
      ...parseInput(contractorCreateSchema, input),
    }),
    updateRecord: (contractor, input) => ({
      ...contractor,
      ...parseInput(contractorUpdateSchema, input),
    }),
  },
  items: {
    createRecord: (metadata, input) => ({
      ...metadata,
      ...ITEM_DEFAULTS,
      ...parseInput(itemCreateSchema, input),
    }),
    updateRecord: (item, input) => ({ ...item, ...parseInput(itemUpdateSchema, input) }),
  },
  documents: {
    createRecord: (metadata, input, { userId }) => ({
      ...metadata,
      ...DOCUMENT_DEFAULTS,
      ...parseInput(documentCreateSchema, input),
      ...EMPTY_FILE_FIELDS,
      createdBy: userId,
    }),
    updateRecord: (document, input) => ({
      ...document,
      ...parseInput(documentUpdateSchema, input),
    }),
  },
  serviceEvents: {
    createRecord: (metadata, input) => ({
      ...metadata,
      ...SERVICE_EVENT_DEFAULTS,
      ...parseInput(serviceEventCreateSchema, input),
    }),
    updateRecord: (event, input) => ({ ...event, ...parseInput(serviceEventUpdateSchema, input) }),
  },
  tasks: {
    createRecord: (metadata, input, { members }) => {
      const fields = parseInput(taskCreateSchema, input);
      const emptyTask: Task = {
        ...metadata,
        ...TASK_DEFAULTS,
        title: fields.title,
        anchorDay: null,
        ...OPEN_TASK_FIELDS,
      };
      return mergeTaskFields(emptyTask, fields, members);
    },
    updateRecord: (task, input, { members }) =>
      mergeTaskFields(task, parseInput(taskUpdateSchema, input), members),
  },
  expenses: {
    createRecord: (metadata, input) => ({
      ...metadata,
      ...EXPENSE_DEFAULTS,
      ...parseInput(expenseCreateSchema, input),
    }),
    updateRecord: (expense, input) => ({ ...expense, ...parseInput(expenseUpdateSchema, input) }),
  },
  projects: {
    createRecord: (metadata, input) => {
      const fields = parseInput(projectCreateSchema, input);
      const project = {
        ...metadata,
        ...PROJECT_DEFAULTS,
        ...fields,
        ...EMPTY_SHARE_FIELDS,
      };
      return { ...project, status: resolveProjectStatus('draft', project, fields.status) };
    },
    updateRecord: (project, input) => {
      const fields = parseInput(projectUpdateSchema, input);
      const mergedProject = { ...project, ...fields };
      return {
        ...mergedProject,
        status: resolveProjectStatus(project.status, mergedProject, fields.status),
      };
    },
  },
};
