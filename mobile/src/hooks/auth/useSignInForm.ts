import { type LoginInput, loginSchema } from '@gable/domain';
import { useStore } from 'zustand';

import { useSessionManager } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type SchemaForm, useSchemaForm } from '../form/useSchemaForm';

interface SignInForm {
  form: SchemaForm<LoginInput, LoginInput>;
  submission: PendingAction;
  isSessionExpired: boolean;
}

export function useSignInForm(): SignInForm {
  const sessionManager = useSessionManager();
  const expiredEmail = useStore(sessionManager.store, (session) =>
    session.status === 'signedOut' ? session.expiredEmail : null,
  );
  const form = useSchemaForm(loginSchema, { email: expiredEmail ?? '', password: '' });
  const submission = usePendingAction(form.handleSubmit((input) => sessionManager.signIn(input)));
  return { form, submission, isSessionExpired: expiredEmail !== null };
}
