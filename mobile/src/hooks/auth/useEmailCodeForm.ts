import { MAGIC_CODE_LENGTH, magicCodeSchema, type MagicLinkRequest } from '@gable/domain';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useFeedback, useSessionManager } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type SchemaForm, useSchemaForm } from '../form/useSchemaForm';

const formSchema = z.object({ code: magicCodeSchema });
type FormValues = z.infer<typeof formSchema>;

interface EmailCodeForm {
  form: SchemaForm<FormValues, FormValues>;
  submission: PendingAction;
  resending: PendingAction;
}

export function useEmailCodeForm(request: MagicLinkRequest): EmailCodeForm {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(formSchema, { code: '' });

  // When signed in, the screen closes on any redemption: of the typed code, or of the mail's link.
  useEffect(
    () =>
      sessionManager.getAccount()?.store.subscribe((state, previousState) => {
        if (state.lastRedemptionMs !== previousState.lastRedemptionMs) navigation.goBack();
      }),
    [navigation, sessionManager],
  );

  const submission = usePendingAction(
    form.handleSubmit(async ({ code }) => {
      await sessionManager.redeemMagicLink({ email: request.email, code });
      if (request.purpose === 'confirm_email') showSnackbar('Email confirmed');
    }),
  );
  const resending = usePendingAction(async () => {
    await sessionManager.requestMagicLink(request);
    form.reset();
    showSnackbar('New code sent');
  });

  const typedCode = useWatch({ control: form.control, name: 'code' });
  const submitCode = useEffectEvent(submission.startAction);
  useEffect(() => {
    if (typedCode.length === MAGIC_CODE_LENGTH) submitCode();
  }, [typedCode]);

  return { form, submission, resending };
}
