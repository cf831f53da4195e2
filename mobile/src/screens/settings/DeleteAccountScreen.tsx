import { type ReactElement, useEffect, useState } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { RowCard } from '../../components/data/Card';
import { Section } from '../../components/data/Section';
import { RequestDialog } from '../../components/dialogs/RequestDialog';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { AffectedHomeRow } from '../../components/settings/AffectedHomeRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/core/contexts';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { syncLoop } = useAccount();
  const { affectedHomes, chooseOutcome, deleteAccount } = useAccountDeletion();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const needsChoice = affectedHomes.some(({ outcome }) => outcome === undefined);

  // Only the open home is kept current, and the list must show every home as it is now.
  useEffect(() => void syncLoop.refreshAll(), [syncLoop]);

  return (
    <StackScreen
      title="Delete account"
      footer={
        <FilledButton
          variant="danger"
          label="Delete my account"
          isDisabled={needsChoice}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <ScrollContent>
        <Text tone="muted">
          This erases your profile, and the homes and cars that you own with all their records and
          files. What you added to other people’s homes stays with them.
        </Text>
        {needsChoice && (
          <Notice
            icon="account-multiple"
            tone="warning"
            message="First choose whether to transfer or delete each one that you share."
          />
        )}
        {affectedHomes.length > 0 && (
          <Section title="Your homes and cars">
            <RowCard>
              {affectedHomes.map((affectedHome) => (
                <AffectedHomeRow
                  key={affectedHome.homeState.home.id}
                  {...affectedHome}
                  onChoose={(outcome) => chooseOutcome(affectedHome.homeState.home.id, outcome)}
                />
              ))}
            </RowCard>
          </Section>
        )}
      </ScrollContent>
      {isDialogOpen && (
        <RequestDialog
          icon="account-remove"
          title="Delete your account?"
          message="It happens right away, on every device, and can’t be undone."
          expectedText="delete"
          confirmLabel="Delete"
          isDestructive
          sendRequest={deleteAccount}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </StackScreen>
  );
}
