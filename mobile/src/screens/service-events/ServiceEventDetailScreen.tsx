import { formatAmount, formatDate, formatDistance, type ServiceEvent } from '@gable/domain';
import type { ReactElement } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { ContractorCard } from '../../components/contractors/ContractorCard';
import { RowCard } from '../../components/data/Card';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { RecordTitle } from '../../components/data/RecordTitle';
import { ServiceEventDocumentSection } from '../../components/documents/DocumentSections';
import { ServiceExpenseSection } from '../../components/expenses/ServiceExpenseSection';
import { ItemRow } from '../../components/items/ItemRow';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { IconTile } from '../../components/ui/IconTile';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useHome, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import type { RouteProps } from '../../navigation/routes';
import { SERVICE_EVENT_APPEARANCE } from '../../styles/appearance';

export function ServiceEventDetailScreen({
  route,
}: RouteProps<'ServiceEventDetail'>): ReactElement {
  const event = useRecord('serviceEvents', route.params.serviceEventId);
  return event ? (
    <ServiceEventDetail event={event} />
  ) : (
    <DeletedRecordScreen table="serviceEvents" />
  );
}

function ServiceEventDetail({ event }: { event: ServiceEvent }): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const currency = useCurrency();
  const deleteRecord = useDeleteRecord();
  const item = useRecord('items', event.itemId);
  const [firstLine = '', ...otherLines] = event.description.split('\n');

  return (
    <StackScreen
      title="Service"
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Edit service',
          onPress: () => navigation.navigate('ServiceEventForm', { serviceEventId: event.id }),
        },
      ]}
    >
      <ScrollContent>
        <RecordTitle
          title={firstLine}
          leading={<IconTile {...SERVICE_EVENT_APPEARANCE} size={64} />}
        />
        <FactList
          facts={[
            { label: 'Date', value: formatDate(event.date) },
            {
              label: 'Cost',
              value: event.costCents !== null && formatAmount(event.costCents, currency),
            },
            {
              label: 'Odometer',
              value: event.odometer !== null && formatDistance(event.odometer, home),
            },
          ]}
        />
        <RowCard>{item && <ItemRow item={item} />}</RowCard>
        <ContractorCard contractorId={event.contractorId} />
        <NotesSection notes={otherLines.join('\n').trim()} />
        <ServiceExpenseSection event={event} />
        <ServiceEventDocumentSection event={event} />
        <TextButton
          tone="danger"
          label="Delete service record"
          onPress={() => deleteRecord('serviceEvents', event.id, 'Service record')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
