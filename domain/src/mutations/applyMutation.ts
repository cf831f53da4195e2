import { addDueOdometerChanges, hasOdometerReading } from './dueOdometers';
import { advanceOdometer, buildUpdatedHome } from './homeEdits';
import type { Edit, MutationContext } from './mutation';
import { buildEditedRecord, getExistingRecord, type RecordEdit } from './recordEdits';
import { applyTaskCompletion, applyTaskSkip, isSkippedTask } from './taskEdits';
import type { HomeChanges, HomeState } from '../models/homeState';
import { EMPTY_SHARE_FIELDS } from '../models/project';
import { findNestingError } from '../rules/parts';

const NO_CHANGES: HomeChanges = { records: {} };

/**
 * Computes what `edit` changes in `state`, or throws a DomainError. The phone and the server both
 * call it. `state` must hold the records of `listEditReferences(edit)`; for an item, its ancestors
 * and parts; and for an odometer reading, the open mileage tasks.
 */
export function applyMutation(state: HomeState, edit: Edit, context: MutationContext): HomeChanges {
  const changes = applyEdit(state, edit, context);
  return hasOdometerReading(edit) ? addDueOdometerChanges(state, changes, context) : changes;
}

function applyEdit(state: HomeState, edit: Edit, context: MutationContext): HomeChanges {
  switch (edit.type) {
    case 'updateHome':
      return { home: buildUpdatedHome(state.home, edit.fields), records: {} };
    case 'completeTask':
      return applyTaskCompletion(
        state,
        getExistingRecord(state, 'tasks', edit.recordId),
        edit,
        context,
      );
    case 'skipTask':
      return applyTaskSkip(state, getExistingRecord(state, 'tasks', edit.recordId), edit, context);
    default:
      return applyRecordEdit(state, edit, context);
  }
}

function applyRecordEdit(
  state: HomeState,
  edit: RecordEdit,
  context: MutationContext,
): HomeChanges {
  if (edit.table === 'items') return applyItemEdit(state, edit, context);
  if (edit.table === 'serviceEvents') return applyServiceEventEdit(state, edit, context);
  if (edit.table === 'tasks') return applyTaskEdit(state, edit, context);
  if (edit.table === 'projects') return applyProjectEdit(state, edit, context);
  const record = buildEditedRecord(state, edit.table, edit, context);
  return record ? { records: { [edit.table]: [record] } } : NO_CHANGES;
}

function applyItemEdit(state: HomeState, edit: RecordEdit, context: MutationContext): HomeChanges {
  const item = buildEditedRecord(state, 'items', edit, context);
  if (!item) return NO_CHANGES;

  const { items } = state.records;
  if (edit.type === 'restore' && findNestingError(items, item)) {
    // The hierarchy changed while the item was deleted, so it returns as a top-level item.
    return { records: { items: [{ ...item, parentItemId: null }] } };
  }
  if (item.parentItemId !== items.get(item.id)?.parentItemId) {
    const nestingError = findNestingError(items, item);
    if (nestingError) throw nestingError;
  }
  return { records: { items: [item] } };
}

function applyServiceEventEdit(
  state: HomeState,
  edit: RecordEdit,
  context: MutationContext,
): HomeChanges {
  const event = buildEditedRecord(state, 'serviceEvents', edit, context);
  if (!event) return NO_CHANGES;

  const records = { serviceEvents: [event] };
  const previousReading = state.records.serviceEvents.get(event.id)?.odometer;
  if (event.odometer === previousReading) return { records };

  // Correcting the reading that set the car's odometer corrects the odometer, downwards too.
  const home =
    previousReading === state.home.odometer ? { ...state.home, odometer: null } : state.home;
  return { home: advanceOdometer(home, event.odometer), records };
}

function applyTaskEdit(state: HomeState, edit: RecordEdit, context: MutationContext): HomeChanges {
  // Restoring a skipped occurrence would leave its series with two open tasks.
  if (edit.type === 'restore' && isSkippedTask(state.records.tasks, edit.recordId)) {
    return NO_CHANGES;
  }
  const task = buildEditedRecord(state, 'tasks', edit, context);
  return task ? { records: { tasks: [task] } } : NO_CHANGES;
}

function applyProjectEdit(
  state: HomeState,
  edit: RecordEdit,
  context: MutationContext,
): HomeChanges {
  const project = buildEditedRecord(state, 'projects', edit, context);
  if (!project) return NO_CHANGES;

  // Deleting revokes the share link, so that restoring the project does not publish it again.
  const shareFields = edit.type === 'delete' ? EMPTY_SHARE_FIELDS : {};
  return { records: { projects: [{ ...project, ...shareFields }] } };
}
