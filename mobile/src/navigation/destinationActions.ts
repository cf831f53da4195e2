import type { SearchTable } from '@gable/domain';
import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';

import type { RouteParams } from './routes';
import type { Destination } from '../stores/destinationStore';

interface Route {
  name: keyof RouteParams;
  params: object | undefined;
}

function buildRoute<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]): Route {
  return { name, params };
}

function buildRecordRoute(table: SearchTable, recordId: string): Route {
  switch (table) {
    case 'items':
      return buildRoute('ItemDetail', { itemId: recordId });
    case 'tasks':
      return buildRoute('TaskDetail', { taskId: recordId });
    case 'documents':
      return buildRoute('DocumentDetail', { documentId: recordId });
    case 'expenses':
      return buildRoute('ExpenseDetail', { expenseId: recordId });
    case 'contractors':
      return buildRoute('ContractorDetail', { contractorId: recordId });
    case 'projects':
      return buildRoute('ProjectDetail', { projectId: recordId });
    case 'serviceEvents':
      return buildRoute('ServiceEventDetail', { serviceEventId: recordId });
  }
}

function buildPushAction({ name, params }: Route): NavigationAction {
  return StackActions.push(name, params);
}

function buildResetAction(...routes: Route[]): NavigationAction {
  return CommonActions.reset({ routes });
}

/** The action that leads to `destination` from the navigator of the home `openHomeId`. */
export function buildDestinationAction(
  destination: Destination,
  openHomeId: string | undefined,
): NavigationAction {
  if (destination.type === 'dueList') {
    return buildPushAction(buildRoute('DueList', { date: destination.date }));
  }
  if (destination.type === 'itemLink') {
    return buildPushAction(buildRoute('ItemLink', { itemId: destination.itemId }));
  }
  if (destination.homeId !== openHomeId) {
    return buildResetAction(buildRoute('HomeSwitch', { destination }));
  }
  if (destination.type === 'taskList') {
    return buildResetAction(buildRoute('Tabs', { screen: 'TasksTab' }));
  }

  const { table, recordId, dueListDate } = destination;
  const recordRoute = buildRecordRoute(table, recordId);
  if (dueListDate === undefined) return buildPushAction(recordRoute);
  return buildResetAction(
    buildRoute('Tabs', undefined),
    buildRoute('DueList', { date: dueListDate }),
    recordRoute,
  );
}
