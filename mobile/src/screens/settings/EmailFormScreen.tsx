import type { ReactElement } from 'react';

import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { useEmailForm } from '../../hooks/settings/useEmailForm';

/** Corrects an address that is not confirmed yet. */
export function EmailFormScreen(): ReactElement {
  const { form, saveValues, openCodeScreen } = useEmailForm();

  return (
    <FormScreen
      title="Change email"
      saveLabel="Send code"
      form={form}
      onSave={saveValues}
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
