import { type ReactElement, useState } from 'react';

import type { AffectedHome, HomeOutcome } from '../../hooks/settings/useAccountDeletion';
import { getHomeAppearance } from '../../styles/appearance';
import { ListRow } from '../data/ListRow';
import { OptionSheet } from '../dialogs/OptionSheet';
import { IconTile } from '../ui/IconTile';
import { TextBadge } from '../ui/TextBadge';

interface AffectedHomeRowProps extends AffectedHome {
  onChoose: (outcome: HomeOutcome) => void;
}

function describeOutcome(outcome: HomeOutcome | undefined): string {
  switch (outcome?.type) {
    case 'delete':
      return 'Will be erased';
    case 'leave':
      return 'Stays with its owner';
    case 'transfer':
      return `Goes to ${outcome.newOwner.displayName}`;
    case undefined:
      return 'Shared with others';
  }
}

/** Says what deleting the account does to a home. For a shared home, pressing it offers the choice. */
export function AffectedHomeRow({
  homeState,
  isShared,
  outcome,
  onChoose,
}: AffectedHomeRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { home, members } = homeState;
  const transferOptions = members
    .filter((member) => member.role === 'member')
    .map((member) => ({ value: member.userId, label: `Transfer to ${member.displayName}` }));

  function chooseOption(value: string | undefined): void {
    const newOwner = members.find((member) => member.userId === value);
    if (newOwner) onChoose({ type: 'transfer', newOwner });
    else if (value === 'delete') onChoose({ type: 'delete' });
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...getHomeAppearance(home)} />}
        title={home.name}
        subtitle={describeOutcome(outcome)}
        value={!outcome && <TextBadge label="Choose" tone="warning" />}
        hasChevron={isShared}
        onPress={isShared ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <OptionSheet
          title={home.name}
          options={[...transferOptions, { value: 'delete', label: 'Delete it for everyone' }]}
          value={outcome?.type === 'transfer' ? outcome.newOwner.userId : outcome?.type}
          onChange={chooseOption}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
