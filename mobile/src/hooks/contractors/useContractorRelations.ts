import {
  type ContractorJob,
  type Expense,
  isProjectClosed,
  listContractorJobs,
  listLiveRecords,
  type Project,
  sortNewestFirst,
} from '@gable/domain';
import { useMemo } from 'react';

import { useHomeState } from '../core/useOpenHome';

interface ContractorRelations {
  jobs: ContractorJob[];
  openProjects: Project[];
  expenses: Expense[];
}

export function useContractorRelations(contractorId: string): ContractorRelations {
  const records = useHomeState((state) => state.records);
  return useMemo(
    () => ({
      jobs: listContractorJobs(records, contractorId),
      openProjects: listLiveRecords(records.projects).filter(
        (project) => project.contractorId === contractorId && !isProjectClosed(project.status),
      ),
      expenses: sortNewestFirst(
        listLiveRecords(records.expenses).filter(
          (expense) => expense.contractorId === contractorId,
        ),
      ),
    }),
    [contractorId, records],
  );
}
