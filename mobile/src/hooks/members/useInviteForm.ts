import { inviteInputSchema } from '@gable/domain';

import { postInvite } from '../../services/api/membersApi';
import { waitUntilHomeSynced } from '../../services/sync/waitUntilHomeSynced';
import { useAccount, useFeedback } from '../core/contexts';
import { useHomeId } from '../core/useOpenHome';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const inviteFormSchema = inviteInputSchema.pick({ email: true });

export function useInviteForm(): FormController<typeof inviteFormSchema> {
  const account = useAccount();
  const homeId = useHomeId();
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(inviteFormSchema, { email: '' });

  return {
    form,
    saveValues: async ({ email }) => {
      await waitUntilHomeSynced(account, homeId);
      await postInvite(account.api, { homeId, email });
      showSnackbar('Invite sent');
    },
  };
}
