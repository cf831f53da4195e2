import { type PasswordChange, passwordChangeSchema } from '@gable/domain';
import { useState } from 'react';
import { z } from 'zod';

import { hasErrorCode } from '../../services/api/ApiClient';
import { useProfile } from '../auth/useProfile';
import { useSendEmailCode } from '../auth/useSendEmailCode';
import { useFeedback, useSessionManager } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const changeSchema = passwordChangeSchema.required();
/** Drops a current password that was typed before "Forgot password?". */
const resetSchema = z.object({ newPassword: passwordChangeSchema.shape.newPassword });

interface PasswordForm extends FormController<typeof passwordChangeSchema> {
  codeRequest: PendingAction;
  isResetExpired: boolean;
}

export function usePasswordForm(needsCurrentPassword: boolean): PasswordForm {
  const sessionManager = useSessionManager();
  const { email } = useProfile();
  const { showSnackbar } = useFeedback();
  const sendEmailCode = useSendEmailCode();
  const [isResetExpired, setIsResetExpired] = useState(false);
  const form = useSchemaForm<PasswordChange, PasswordChange>(
    needsCurrentPassword ? changeSchema : resetSchema,
    {
      currentPassword: '',
      newPassword: '',
    },
  );
  const codeRequest = usePendingAction(() => sendEmailCode({ email, purpose: 'reset_password' }));

  async function saveValues(change: PasswordChange): Promise<void> {
    try {
      await sessionManager.changePassword(change);
    } catch (error) {
      setIsResetExpired(hasErrorCode(error, 'password_reset_expired'));
      throw error;
    }
    showSnackbar('Password saved');
  }

  return { form, saveValues, codeRequest, isResetExpired };
}
