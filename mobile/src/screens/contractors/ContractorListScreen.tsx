import type { ReactElement } from 'react';

import { ContractorRow } from '../../components/contractors/ContractorRow';
import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SearchField } from '../../components/ui/SearchField';
import { useContractorList } from '../../hooks/contractors/useContractorList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

export function ContractorListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { hasContractors, matches, query, setQuery } = useContractorList();
  const addAction = {
    label: 'Add contractor',
    onPress: () => navigation.navigate('ContractorForm', {}),
  };

  if (!hasContractors) {
    return (
      <RecordListScreen title="Contractors">
        <ScrollContent>
          <EmptyState
            icon="account-hard-hat-outline"
            title="No contractors yet"
            message="Keep the pros you trust, with every job they’ve done for you."
            action={{ ...addAction, icon: 'plus' }}
          />
        </ScrollContent>
      </RecordListScreen>
    );
  }

  return (
    <RecordListScreen title="Contractors" fab={addAction}>
      <GroupedList
        groups={[{ title: '', rows: matches }]}
        renderRow={(contractor) => <ContractorRow contractor={contractor} />}
        header={
          <SearchField
            label="Search contractors"
            placeholder="Name or trade"
            query={query}
            onChange={setQuery}
          />
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title="No matching contractors"
            message="Try another name or trade."
            action={{
              variant: 'secondary',
              label: 'Show all contractors',
              onPress: () => setQuery(''),
            }}
          />
        }
      />
    </RecordListScreen>
  );
}
