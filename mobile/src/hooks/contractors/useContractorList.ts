import { type Contractor, contractorMatcher, parseSearchTerms, sortByText } from '@gable/domain';
import { useMemo, useState } from 'react';

import { useRecords } from '../core/useOpenHome';

interface ContractorList {
  hasContractors: boolean;
  matches: Contractor[];
  query: string;
  setQuery: (query: string) => void;
}

export function useContractorList(): ContractorList {
  const contractors = useRecords('contractors');
  const [query, setQuery] = useState('');
  const sortedContractors = useMemo(
    () => sortByText(contractors, ({ name }) => name),
    [contractors],
  );
  const terms = parseSearchTerms(query);

  return {
    hasContractors: contractors.length > 0,
    matches: sortedContractors.filter((contractor) => contractorMatcher.isMatch(contractor, terms)),
    query,
    setQuery,
  };
}
