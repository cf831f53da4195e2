import type { ReactElement } from 'react';

import { useEmailConfirmation } from '../../hooks/auth/useEmailConfirmation';
import { useProfile } from '../../hooks/auth/useProfile';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { FilledButton } from '../buttons/FilledButton';
import { PromptCard } from '../data/PromptCard';
import { Columns } from '../layout/Columns';
import { ActionErrorNotice } from '../ui/Notice';

/** Shows the account's address until it is confirmed. After that it renders nothing. */
export function ConfirmEmailCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { email, emailVerifiedAt } = useProfile();
  const confirmation = useEmailConfirmation();
  if (emailVerifiedAt !== null) return null;

  return (
    <PromptCard
      icon="email-alert-outline"
      tone="warning"
      title="Confirm your email to share"
      message={email}
    >
      <ActionErrorNotice action={confirmation} />
      <Columns>
        <FilledButton
          variant="secondary"
          label="Change"
          accessibilityLabel="Change email"
          onPress={() => navigation.navigate('EmailForm')}
        />
        <FilledButton
          label="Confirm"
          accessibilityLabel="Confirm email"
          isPending={confirmation.isPending}
          onPress={confirmation.startAction}
        />
      </Columns>
    </PromptCard>
  );
}
