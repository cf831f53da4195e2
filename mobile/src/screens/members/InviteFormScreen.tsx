import type { ReactElement } from 'react';

import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { useHome } from '../../hooks/core/useOpenHome';
import { useInviteForm } from '../../hooks/members/useInviteForm';

export function InviteFormScreen(): ReactElement {
  const home = useHome();
  const { form, saveValues } = useInviteForm();

  return (
    <FormScreen title="Invite someone" saveLabel="Send invite" form={form} onSave={saveValues}>
      <EmailField
        control={form.control}
        name="email"
        label="Their email"
        autoComplete="off"
        autoFocus
      />
      <Notice
        icon="information-outline"
        tone="accent"
        message={`They’ll be able to see and edit everything in ${home.name}, including its documents and expenses. Only you can delete it or manage its members.`}
      />
    </FormScreen>
  );
}
