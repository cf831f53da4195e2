import { emailSchema, profileUpdateSchema } from '@gable/domain';

import { useProfile } from '../auth/useProfile';
import { useSessionManager } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const emailFormSchema = profileUpdateSchema.pick({ email: true }).required();

interface EmailFormController extends FormController<typeof emailFormSchema> {
  openCodeScreen: () => void;
}

export function useEmailForm(): EmailFormController {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const profile = useProfile();
  const form = useSchemaForm(emailFormSchema, { email: profile.email });

  return {
    form,
    // The server mails a code by itself only when the address changes.
    saveValues: ({ email }) =>
      email === profile.email
        ? sessionManager.requestMagicLink({ email, purpose: 'confirm_email' })
        : sessionManager.updateProfile({ email }),
    openCodeScreen: () => {
      const email = emailSchema.parse(form.getValues('email'));
      navigation.replace('EmailCode', { email, purpose: 'confirm_email' });
    },
  };
}
