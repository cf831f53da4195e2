import { profileUpdateSchema } from '@gable/domain';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useProfile } from '../../hooks/auth/useProfile';
import { useSessionManager } from '../../hooks/core/contexts';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';

const formSchema = profileUpdateSchema.pick({ displayName: true }).required();

export function NameFormScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const form = useSchemaForm(formSchema, { displayName: useProfile().displayName });

  return (
    <FormScreen
      title="Change name"
      saveLabel="Save name"
      form={form}
      onSave={(update) => sessionManager.updateProfile(update)}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Members of your homes see it on tasks and invites"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
