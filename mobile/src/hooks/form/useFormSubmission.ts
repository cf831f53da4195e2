import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { SchemaForm } from './useSchemaForm';
import { useFeedback } from '../core/contexts';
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

/** Validates and saves a form once, and asks before its screen closes with unsaved changes. */
export function useFormSubmission<Input extends FieldValues, Output>({
  form,
  onSave,
  onSaved,
  hasOtherChanges = false,
}: FormSubmissionOptions<Input, Output>): PendingAction {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty || hasOtherChanges, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    void requestConfirmation({
      icon: 'pencil-off-outline',
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  async function saveAndLeave(values: Output): Promise<void> {
    if (isSavedRef.current) return;
    await onSave(values);
    isSavedRef.current = true;
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  return usePendingAction(() => form.handleSubmit(saveAndLeave)());
}
