import { emailSchema, profileUpdateSchema } from '@gable/domain';
import type { ReactElement } from 'react';

import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { useProfile } from '../../hooks/auth/useProfile';
import { useSessionManager } from '../../hooks/core/contexts';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import type { RouteProps } from '../../navigation/routes';

const formSchema = profileUpdateSchema.pick({ email: true }).required();

/** Corrects an address that is not confirmed yet. */
export function EmailFormScreen({ navigation }: RouteProps<'EmailForm'>): ReactElement {
  const sessionManager = useSessionManager();
  const profile = useProfile();
  const form = useSchemaForm(formSchema, { email: profile.email });

  /** The server mails a code by itself only when the address changes. */
  function saveAndSendCode({ email }: { email: string }): Promise<void> {
    return email === profile.email
      ? sessionManager.requestMagicLink({ email, purpose: 'confirm_email' })
      : sessionManager.updateProfile({ email });
  }

  function openCodeScreen(): void {
    const email = emailSchema.parse(form.getValues('email'));
    navigation.replace('EmailCode', { email, purpose: 'confirm_email' });
  }

  return (
    <FormScreen
      title="Change email"
      saveLabel="Send code"
      form={form}
      onSave={saveAndSendCode}
      onSaved={openCodeScreen}
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        hint="You’ll sign in with it. It can’t be changed once it’s confirmed."
        autoFocus
      />
    </FormScreen>
  );
}
