import { useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useDiscardPrompt } from './useDiscardPrompt';
import type { SchemaForm } from './useSchemaForm';
import { useAppNavigation } from '../core/useAppNavigation';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

export interface FormSubmissionOptions<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => Promise<void>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  /** For changes that are not in the form's fields. */
  hasOtherChanges?: boolean;
}

/** A save to the phone's storage usually ends sooner, and its spinner would only flash. */
const SPINNER_DELAY_MS = 150;

/** Validates and saves a form once, and asks before its screen closes with unsaved changes. */
export function useFormSubmission<Input extends FieldValues, Output>({
  form,
  onSave,
  onSaved,
  hasOtherChanges = false,
}: FormSubmissionOptions<Input, Output>): PendingAction {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isSavedRef = useRef(false);

  useDiscardPrompt(isDirty || hasOtherChanges, () => isSavedRef.current);

  async function saveAndLeave(values: Output): Promise<void> {
    if (isSavedRef.current) return;
    await onSave(values);
    isSavedRef.current = true;
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  return usePendingAction(() => form.handleSubmit(saveAndLeave)(), SPINNER_DELAY_MS);
}
