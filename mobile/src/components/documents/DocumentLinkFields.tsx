import { EXPENSE_CATEGORY_LABELS, formatDate } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useRecord } from '../../hooks/core/useOpenHome';
import type { DocumentFormController } from '../../hooks/documents/useDocumentForm';
import { useItemChoices } from '../../hooks/items/useItemChoices';
import { EXPENSE_APPEARANCES } from '../../styles/appearance';
import { EXPENSE_CATEGORY_OPTIONS } from '../../utils/expenseLabels';
import { TextButton } from '../buttons/TextButton';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { OptionSheet } from '../dialogs/OptionSheet';
import { RecordPickerSheet } from '../dialogs/RecordPickerSheet';
import { SwitchRow } from '../form/SwitchRow';
import { ItemTile } from '../items/ItemTile';
import { IconTile } from '../ui/IconTile';

/** The item that a document belongs to, and the expense that its save adds. */
export function DocumentLinkFields({
  form: { control },
  expense,
}: Pick<DocumentFormController, 'form' | 'expense'>): ReactElement {
  const {
    field: { value: itemId, onChange: setItemId },
  } = useController({ control, name: 'itemId' });
  const item = useRecord('items', itemId);
  const itemChoices = useItemChoices();
  const dateNote = useWatch({ control, name: 'docDate' }) === null ? 'Dated today' : undefined;
  const [openSheet, setOpenSheet] = useState<'item' | 'category' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowCard>
        <ListRow
          leading={item ? <ItemTile item={item} /> : <IconTile icon="link-variant" tone="accent" />}
          title={item?.name ?? 'Link an item'}
          subtitle={item && 'Linked item'}
          hasChevron={!item}
          trailingControl={item && <TextButton label="Unlink" onPress={() => setItemId(null)} />}
          onPress={() => setOpenSheet('item')}
        />
        {expense?.matchingExpense && !expense.isIncluded && (
          <ListRow
            leading={<IconTile icon="paperclip" tone="info" />}
            title="Already in your expenses"
            subtitle={`Saves as the receipt for ${formatDate(expense.matchingExpense.date)}`}
          />
        )}
        {expense && (
          <SwitchRow
            label={expense.matchingExpense ? 'Add another expense' : 'Add as an expense'}
            detail={dateNote}
            appearance={{ icon: 'cash', tone: 'success' }}
            isOn={expense.isIncluded}
            onChange={expense.setIsIncluded}
          />
        )}
        {expense?.isIncluded && (
          <ListRow
            leading={<IconTile {...EXPENSE_APPEARANCES[expense.category]} />}
            title={EXPENSE_CATEGORY_LABELS[expense.category]}
            subtitle="Expense category"
            hasChevron
            onPress={() => setOpenSheet('category')}
          />
        )}
      </RowCard>
      {openSheet === 'item' && (
        <RecordPickerSheet
          title="Item"
          source={itemChoices}
          selectedIds={item ? [item.id] : []}
          onSelect={(id) => {
            closeSheet();
            setItemId(id);
          }}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'category' && expense && (
        <OptionSheet
          title="Expense category"
          options={EXPENSE_CATEGORY_OPTIONS}
          value={expense.category}
          onChange={expense.setCategory}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
