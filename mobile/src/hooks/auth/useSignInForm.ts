import { emailSchema, type LoginInput, loginSchema, type MagicLinkPurpose } from '@gable/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useSendEmailCode } from './useSendEmailCode';
import { useSessionManager } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type SchemaForm, useSchemaForm } from '../form/useSchemaForm';

type SignInMethod = 'password' | 'magicLink' | 'passwordReset';

interface SignInForm {
  form: SchemaForm<LoginInput, LoginInput>;
  isSessionExpired: boolean;
  /** The method that was tried last, and its request. */
  method: SignInMethod;
  submission: PendingAction;
  startSignIn: (method: SignInMethod) => void;
}

export function useSignInForm(): SignInForm {
  const sessionManager = useSessionManager();
  const sendEmailCode = useSendEmailCode();
  const expiredEmail = useStore(sessionManager.store, (session) =>
    session.status === 'signedOut' ? session.expiredEmail : null,
  );
  const form = useSchemaForm(loginSchema, { email: expiredEmail ?? '', password: '' });
  const [method, setMethod] = useState<SignInMethod>('password');

  async function requestLink(purpose: MagicLinkPurpose): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendEmailCode({ email: emailSchema.parse(form.getValues('email')), purpose });
  }

  const submissions: Record<SignInMethod, PendingAction> = {
    password: usePendingAction(form.handleSubmit((input) => sessionManager.signIn(input))),
    magicLink: usePendingAction(() => requestLink('sign_in')),
    passwordReset: usePendingAction(() => requestLink('reset_password')),
  };

  function startSignIn(nextMethod: SignInMethod): void {
    if (submissions[method].isPending) return;
    setMethod(nextMethod);
    submissions[nextMethod].startAction();
  }

  return {
    form,
    isSessionExpired: expiredEmail !== null,
    method,
    submission: submissions[method],
    startSignIn,
  };
}
