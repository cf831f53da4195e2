import { inviteInputSchema } from '@gable/domain';
import type { ReactElement } from 'react';

import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { useAccount, useFeedback } from '../../hooks/core/contexts';
import { useHome } from '../../hooks/core/useOpenHome';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import { postInvite } from '../../services/api/membersApi';
import { waitUntilHomeSynced } from '../../services/sync/waitUntilHomeSynced';

const formSchema = inviteInputSchema.pick({ email: true });

export function InviteFormScreen(): ReactElement {
  const account = useAccount();
  const home = useHome();
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(formSchema, { email: '' });

  async function sendInvite({ email }: { email: string }): Promise<void> {
    await waitUntilHomeSynced(account, home.id);
    await postInvite(account.api, { homeId: home.id, email });
    showSnackbar('Invite sent');
  }

  return (
    <FormScreen title="Invite someone" saveLabel="Send invite" form={form} onSave={sendInvite}>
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
