import { type SignUpInput, signUpSchema } from '@gable/domain';

import { useSessionManager } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type SchemaForm, useSchemaForm } from '../form/useSchemaForm';

interface SignUpForm {
  form: SchemaForm<SignUpInput, SignUpInput>;
  submission: PendingAction;
}

export function useSignUpForm(email: string): SignUpForm {
  const sessionManager = useSessionManager();
  const form = useSchemaForm(signUpSchema, { displayName: '', email, password: '' });
  const submission = usePendingAction(form.handleSubmit((input) => sessionManager.signUp(input)));
  return { form, submission };
}
