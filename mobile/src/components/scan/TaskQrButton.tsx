import { findLiveRecord, joinParts, parseItemLink, parseTaskQrCode } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { ScanModal } from './ScanModal';
import { useFeedback } from '../../hooks/core/contexts';
import { useRecordMap } from '../../hooks/core/useOpenHome';
import type { TaskFormController } from '../../hooks/tasks/useTaskForm';
import { formatIntegerInput, USER_EDIT_OPTIONS } from '../../utils/formValues';
import { FilledButton } from '../buttons/FilledButton';

/** Fills the task form from a QR code. An item's label links that item. */
export function TaskQrButton({ form }: Pick<TaskFormController, 'form'>): ReactElement {
  const { showSnackbar } = useFeedback();
  const items = useRecordMap('items');
  const [isScanning, setIsScanning] = useState(false);

  function linkItem(itemId: string): void {
    const item = findLiveRecord(items, itemId);
    if (item) form.setValue('itemId', itemId, USER_EDIT_OPTIONS);
    showSnackbar(item ? `Linked to ${item.name}` : 'That label isn’t for an item in this home.');
  }

  function fillFields(content: string): void {
    const { title, notes, due, recurrence, interval = 1 } = parseTaskQrCode(content);
    if (title) form.setValue('title', title, USER_EDIT_OPTIONS);
    if (due) form.setValue('due', due, USER_EDIT_OPTIONS);
    if (recurrence) {
      form.setValue('recurrence', recurrence, USER_EDIT_OPTIONS);
      form.setValue('interval', formatIntegerInput(interval), USER_EDIT_OPTIONS);
    }
    if (notes) {
      form.setValue('notes', joinParts([form.getValues('notes'), notes], '\n'), USER_EDIT_OPTIONS);
      showSnackbar('Link added to the notes');
    }
  }

  function applyQrCode(content: string): void {
    setIsScanning(false);
    const itemId = parseItemLink(content);
    if (itemId === null) fillFields(content);
    else linkItem(itemId);
  }

  return (
    <>
      <FilledButton
        variant="secondary"
        icon="qrcode-scan"
        label="Scan QR"
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanModal
          title="Scan QR"
          hint="Point at a QR code"
          onQrCode={applyQrCode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
