import { parseItemLink, parseTaskQrCode, type TaskQrFields } from '@gable/domain';
import { useState } from 'react';

import { useAppNavigation } from '../core/useAppNavigation';
import { useOpenDestination } from '../core/useOpenDestination';

interface QrCodeRouting {
  /** The task that the last link or plain text would fill. */
  offeredFields: TaskQrFields | null;
  routeQrCode: (content: string) => void;
  openTaskForm: (fields: TaskQrFields) => void;
}

/**
 * An item or task label opens at once. Any other code is only offered, because receipts and
 * manuals print links of their own, which must not interrupt their scan.
 */
export function useQrCodeRouting(): QrCodeRouting {
  const navigation = useAppNavigation();
  const openDestination = useOpenDestination();
  const [offeredFields, setOfferedFields] = useState<TaskQrFields | null>(null);

  function openTaskForm(initialFields: TaskQrFields): void {
    navigation.replace('TaskForm', { initialFields });
  }

  function routeQrCode(content: string): void {
    const itemId = parseItemLink(content);
    if (itemId !== null) {
      navigation.goBack();
      return openDestination({ type: 'itemLink', itemId });
    }
    const fields = parseTaskQrCode(content);
    if (fields.due || fields.recurrence) openTaskForm(fields);
    else if (fields.title || fields.notes) setOfferedFields(fields);
  }

  return { offeredFields, routeQrCode, openTaskForm };
}
