import { type Contractor, findDialableNumber } from '@gable/domain';
import type { ReactElement } from 'react';

import { useOpenLink } from '../../hooks/core/useOpenLink';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';

interface ContactButtonsProps {
  contractor: Contractor;
  onAddContact: () => void;
}

export function ContactButtons({
  contractor: { phone, email },
  onAddContact,
}: ContactButtonsProps): ReactElement {
  const openLink = useOpenLink();
  const phoneNumber = findDialableNumber(phone ?? '');
  if (!phoneNumber && !email) {
    return (
      <FilledButton
        variant="secondary"
        icon="plus"
        label="Add phone or email"
        onPress={onAddContact}
      />
    );
  }

  return (
    <Columns>
      {phoneNumber && (
        <FilledButton icon="phone" label="Call" onPress={() => openLink(`tel:${phoneNumber}`)} />
      )}
      {phoneNumber && (
        <FilledButton
          variant="secondary"
          icon="message-text-outline"
          label="Text"
          onPress={() => openLink(`sms:${phoneNumber}`)}
        />
      )}
      {email && (
        <FilledButton
          variant="secondary"
          icon="email-outline"
          label="Email"
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
    </Columns>
  );
}
