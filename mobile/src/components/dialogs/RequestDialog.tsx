import { matchesConfirmation } from '@gable/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { IconDialog } from './IconDialog';
import { type PendingAction, usePendingAction } from '../../hooks/core/usePendingAction';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import type { ConfirmationRequest } from '../../stores/feedbackStore';
import { FilledButton } from '../buttons/FilledButton';
import { TextField } from '../form/TextField';
import { Columns } from '../layout/Columns';
import { ActionErrorNotice } from '../ui/Notice';

interface RequestDialogProps extends ConfirmationRequest {
  /** What the user must type before the request is sent. */
  expectedText?: string;
  sendRequest: () => Promise<void>;
  /** Called on cancel, and after the request succeeds. */
  onClose: () => void;
}

/** A component of its own, because a text field's state must live inside the dialog's portal. */
function DialogForm({
  expectedText,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
  request,
}: RequestDialogProps & { request: PendingAction }): ReactElement {
  const typedTextSchema = z
    .string()
    .refine(
      (text) => expectedText === undefined || matchesConfirmation(text, expectedText),
      'That doesn’t match.',
    );
  const form = useSchemaForm(z.object({ typedText: typedTextSchema }), { typedText: '' });
  const submitForm = (): void => void form.handleSubmit(request.startAction)();

  return (
    <FormProvider {...form}>
      {expectedText !== undefined && (
        <TextField
          control={form.control}
          name="typedText"
          label={`Type “${expectedText}” to confirm`}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      )}
      <ActionErrorNotice action={request} />
      <Columns minScreenWidth={350}>
        <FilledButton
          variant="secondary"
          label={cancelLabel}
          isDisabled={request.isPending}
          onPress={onClose}
        />
        <FilledButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={request.isPending}
          onPress={submitForm}
        />
      </Columns>
    </FormProvider>
  );
}

/** Confirms an action that needs the server, and stays open to show its progress or failure. */
export function RequestDialog(props: RequestDialogProps): ReactElement {
  const { icon, title, message, isDestructive, sendRequest, onClose } = props;
  const request = usePendingAction(async () => {
    await sendRequest();
    onClose();
  });

  function dismissUnlessPending(): void {
    if (!request.isPending) onClose();
  }

  return (
    <IconDialog
      icon={icon}
      tone={isDestructive ? 'danger' : 'accent'}
      title={title}
      message={message}
      onDismiss={dismissUnlessPending}
    >
      <DialogForm {...props} request={request} />
    </IconDialog>
  );
}
