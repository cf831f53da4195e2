import { DomainError, findLiveRecord, labelSheetSchema, parseInput } from '@gable/domain';

import type { FakeRoute } from './fakeState';

export const LABEL_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/homes/:id/labels',
    handleRequest: (state, request, homeId) => {
      const { itemIds, taskIds } = parseInput(labelSheetSchema, request.body);
      const { records } = state.requireHome(request, homeId);
      const hasEveryRecord =
        itemIds.every((itemId) => findLiveRecord(records.items, itemId)) &&
        taskIds.every((taskId) => findLiveRecord(records.tasks, taskId));
      if (!hasEveryRecord) throw new DomainError('not_found', `a record is not in home ${homeId}`);
      return { status: 200, body: Buffer.from('%PDF-1.5') };
    },
  },
];
