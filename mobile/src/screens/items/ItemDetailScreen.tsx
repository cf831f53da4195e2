import { formatAmount, formatDate, type Item } from '@gable/domain';
import type { ReactElement } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { TextButton } from '../../components/buttons/TextButton';
import { RowCard } from '../../components/data/Card';
import { EmptyRow } from '../../components/data/EmptyRow';
import { ExpandableRows } from '../../components/data/ExpandableRows';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { RecordTitle } from '../../components/data/RecordTitle';
import { Section } from '../../components/data/Section';
import { ItemDocumentSection } from '../../components/documents/DocumentSections';
import { ItemPhotoButton, ItemPhotoSection } from '../../components/documents/ItemPhotos';
import { buildCategoryBadge, ItemRow } from '../../components/items/ItemRow';
import { ReorderLinkCard } from '../../components/items/ReorderLinkCard';
import { Columns } from '../../components/layout/Columns';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { SuggestedTasksCard } from '../../components/maintenance/SuggestedTasksCard';
import { ItemProjectSection } from '../../components/projects/ItemProjectSection';
import { ServiceEventRow } from '../../components/service-events/ServiceEventRow';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useToday } from '../../hooks/core/useToday';
import { useItemRelations } from '../../hooks/items/useItemRelations';
import type { RouteProps } from '../../navigation/routes';
import { buildWarrantyBadge, listSpecFacts } from '../../utils/itemLabels';

export function ItemDetailScreen({ route }: RouteProps<'ItemDetail'>): ReactElement {
  const item = useRecord('items', route.params.itemId);
  return item ? <ItemDetail item={item} /> : <DeletedRecordScreen table="items" />;
}

function ItemDetail({ item }: { item: Item }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const deleteRecord = useDeleteRecord();
  const { location, parentItem, parts, openTasks, serviceEvents } = useItemRelations(item);
  const itemId = item.id;
  const editItem = (): void => navigation.navigate('ItemForm', { itemId });

  return (
    <StackScreen
      actions={[
        {
          icon: 'qrcode',
          label: 'Print QR label',
          onPress: () => navigation.navigate('Labels', { itemIds: [itemId], query: item.name }),
        },
        {
          icon: 'pencil-outline',
          label: 'Edit item',
          onPress: editItem,
        },
      ]}
    >
      <ScrollContent>
        <RecordTitle
          title={item.name}
          leading={<ItemPhotoButton item={item} />}
          badges={[buildCategoryBadge(item), buildWarrantyBadge(item, today)]}
        />
        <Columns>
          <FilledButton
            icon="wrench"
            label="Log service"
            onPress={() => navigation.navigate('ServiceEventForm', { initialFields: { itemId } })}
          />
          <FilledButton
            variant="secondary"
            icon="plus"
            label="Add part"
            onPress={() => navigation.navigate('ItemForm', { parentItemId: itemId })}
          />
        </Columns>
        <FactList
          facts={[
            { label: 'Brand', value: item.brand },
            { label: 'Model', value: item.model },
            { label: 'Serial', value: item.serial },
            { label: 'Location', value: location },
            ...listSpecFacts(item),
            { label: 'Bought', value: item.purchaseDate && formatDate(item.purchaseDate) },
            {
              label: 'Price',
              value:
                item.purchasePriceCents !== null && formatAmount(item.purchasePriceCents, currency),
            },
            { label: 'Warranty ends', value: item.warrantyEnd && formatDate(item.warrantyEnd) },
          ]}
        />
        {!parentItem && !item.model && !item.serial && item.purchasePriceCents === null && (
          <FilledButton
            variant="secondary"
            icon="pencil-outline"
            label="Add model, serial or price"
            onPress={editItem}
          />
        )}
        <ReorderLinkCard item={item} />
        <NotesSection notes={item.notes} />
        {parentItem && (
          <Section title="Part of">
            <RowCard>
              <ItemRow item={parentItem} />
            </RowCard>
          </Section>
        )}
        {parts.length > 0 && (
          <Section title="Parts">
            <ExpandableRows rows={parts} renderRow={(part) => <ItemRow item={part} />} />
          </Section>
        )}
        <ItemPhotoSection itemId={itemId} />
        <ItemDocumentSection itemId={itemId} />
        <Section title="Service history">
          <ExpandableRows
            rows={serviceEvents}
            renderRow={(event) => <ServiceEventRow event={event} />}
          />
          {serviceEvents.length === 0 && (
            <EmptyRow
              icon="wrench-outline"
              title="No service logged"
              message="Log each repair and tune-up to build its history."
            />
          )}
        </Section>
        <Section
          title="Tasks"
          action={{
            label: 'Add task',
            onPress: () => navigation.navigate('TaskForm', { initialFields: { itemId } }),
          }}
        >
          <ExpandableRows rows={openTasks} renderRow={(task) => <TaskRow task={task} />} />
          {openTasks.length === 0 && (
            <EmptyRow
              icon="calendar-check-outline"
              title="Nothing scheduled"
              message="Add a task to keep up with its maintenance."
            />
          )}
          <SuggestedTasksCard item={item} />
        </Section>
        <ItemProjectSection itemId={itemId} />
        <TextButton
          tone="danger"
          label="Delete item"
          onPress={() => deleteRecord('items', itemId, item.name)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
