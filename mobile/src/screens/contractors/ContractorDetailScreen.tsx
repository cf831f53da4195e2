import { type Contractor, formatAmount, sumExpenses } from '@gable/domain';
import type { ReactElement } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { ContactButtons } from '../../components/contractors/ContactButtons';
import { ContractorJobRow } from '../../components/contractors/ContractorJobRow';
import { EmptyRow } from '../../components/data/EmptyRow';
import { ExpandableRows } from '../../components/data/ExpandableRows';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { RecordTitle } from '../../components/data/RecordTitle';
import { Section } from '../../components/data/Section';
import { SummaryStrip } from '../../components/data/SummaryStrip';
import { ExpenseRow } from '../../components/expenses/ExpenseRow';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ProjectRow } from '../../components/projects/ProjectRow';
import { IconTile } from '../../components/ui/IconTile';
import { useContractorRelations } from '../../hooks/contractors/useContractorRelations';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import type { RouteProps } from '../../navigation/routes';
import { CONTRACTOR_APPEARANCE } from '../../styles/appearance';

export function ContractorDetailScreen({ route }: RouteProps<'ContractorDetail'>): ReactElement {
  const contractor = useRecord('contractors', route.params.contractorId);
  return contractor ? (
    <ContractorDetail contractor={contractor} />
  ) : (
    <DeletedRecordScreen table="contractors" />
  );
}

function ContractorDetail({ contractor }: { contractor: Contractor }): ReactElement {
  const { id: contractorId, name, trade } = contractor;
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const deleteRecord = useDeleteRecord();
  const { jobs, openProjects, expenses } = useContractorRelations(contractorId);
  const editContractor = (): void => navigation.navigate('ContractorForm', { contractorId });
  const addExpense = (): void =>
    navigation.navigate('ExpenseForm', { initialFields: { contractorId, vendor: name } });

  return (
    <StackScreen
      title="Contractor"
      actions={[{ icon: 'pencil-outline', label: 'Edit contractor', onPress: editContractor }]}
    >
      <ScrollContent>
        <RecordTitle
          title={name}
          leading={<IconTile {...CONTRACTOR_APPEARANCE} size={64} />}
          badges={trade ? [{ label: trade, tone: CONTRACTOR_APPEARANCE.tone }] : []}
        />
        <ContactButtons contractor={contractor} onAddContact={editContractor} />
        <FactList
          facts={[
            { label: 'Phone', value: contractor.phone },
            { label: 'Email', value: contractor.email },
          ]}
        />
        <NotesSection notes={contractor.notes} />
        {openProjects.length > 0 && (
          <Section title="Open projects">
            <ExpandableRows
              rows={openProjects}
              renderRow={(project) => <ProjectRow project={project} />}
            />
          </Section>
        )}
        <Section title="Jobs done">
          <ExpandableRows rows={jobs} renderRow={(job) => <ContractorJobRow job={job} />} />
          {jobs.length === 0 && (
            <EmptyRow
              icon="wrench-outline"
              title="No jobs yet"
              message="Choose this contractor on a service, task or project."
            />
          )}
        </Section>
        <Section title="Expenses" action={{ label: 'Add expense', onPress: addExpense }}>
          {expenses.length > 0 ? (
            <SummaryStrip
              label="Total paid"
              value={formatAmount(sumExpenses(expenses), currency)}
            />
          ) : (
            <EmptyRow
              icon="cash"
              title="Nothing paid yet"
              message="Expenses that name this contractor add up here."
            />
          )}
          <ExpandableRows
            rows={expenses}
            renderRow={(expense) => <ExpenseRow expense={expense} isTitledByNote />}
          />
        </Section>
        <TextButton
          tone="danger"
          label="Delete contractor"
          onPress={() => deleteRecord('contractors', contractorId, name)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
