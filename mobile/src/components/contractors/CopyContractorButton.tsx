import { type Contractor, joinParts } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { useCopyableContractors } from '../../hooks/contractors/useCopyableContractors';
import { CONTRACTOR_APPEARANCE } from '../../styles/appearance';
import { FilledButton } from '../buttons/FilledButton';
import { RecordPickerSheet } from '../dialogs/RecordPickerSheet';

interface CopyContractorButtonProps {
  onSelect: (contractor: Contractor) => void;
}

const LABEL = 'Copy from another home';

/** Renders nothing when the user's other homes have no contractor to copy. */
export function CopyContractorButton({ onSelect }: CopyContractorButtonProps): ReactElement | null {
  const contractors = useCopyableContractors();
  const [isOpen, setIsOpen] = useState(false);
  if (contractors.length === 0) return null;

  const choices = contractors.map(({ id, name, trade, homeName }) => ({
    id,
    name,
    detail: joinParts([trade, homeName]),
    appearance: CONTRACTOR_APPEARANCE,
  }));

  function selectContractor(contractorId: string): void {
    setIsOpen(false);
    const contractor = contractors.find(({ id }) => id === contractorId);
    if (contractor) onSelect(contractor);
  }

  return (
    <>
      <FilledButton
        variant="secondary"
        icon="content-copy"
        label={LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPickerSheet
          title={LABEL}
          source={{ noun: 'contractor', choices }}
          selectedIds={[]}
          onSelect={selectContractor}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
