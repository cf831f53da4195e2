import { MIN_PASSWORD_LENGTH } from '@gable/domain';
import type { ReactElement } from 'react';

import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { FilledButton } from '../../components/buttons/FilledButton';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { ActionErrorNotice, Notice } from '../../components/ui/Notice';
import { usePasswordForm } from '../../hooks/settings/usePasswordForm';
import type { RouteProps } from '../../navigation/routes';

export function PasswordFormScreen({ route }: RouteProps<'PasswordForm'>): ReactElement {
  const { mode } = route.params;
  const needsCurrentPassword = mode === 'change';
  const { form, saveValues, codeRequest, isResetExpired } = usePasswordForm(needsCurrentPassword);

  return (
    <FormScreen
      title={needsCurrentPassword ? 'Change password' : 'Choose a password'}
      saveLabel="Save password"
      form={form}
      onSave={saveValues}
    >
      {mode === 'replaceRemoved' && (
        <Notice
          icon="shield-check-outline"
          tone="info"
          message="This account’s password was set before your email was confirmed, so anyone could have chosen it. To keep you safe, we removed it and signed out every other device. Any project share links have stopped working."
        />
      )}
      {needsCurrentPassword && (
        <>
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            nextName="newPassword"
            autoFocus
          />
          <ForgotPasswordButton
            isPending={codeRequest.isPending}
            onPress={codeRequest.startAction}
          />
        </>
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Saving it signs out your other devices.`}
        autoComplete="new-password"
        autoFocus={!needsCurrentPassword}
      />
      <ActionErrorNotice action={codeRequest} />
      {isResetExpired && (
        <FilledButton
          variant="secondary"
          icon="email-outline"
          label="Send a new code"
          isPending={codeRequest.isPending}
          onPress={codeRequest.startAction}
        />
      )}
    </FormScreen>
  );
}
