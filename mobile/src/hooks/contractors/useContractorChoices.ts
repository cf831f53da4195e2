import { buildCreateEdit } from '@gable/domain';
import { useMemo } from 'react';

import type { RecordChoiceSource } from '../../components/dialogs/RecordPickerSheet';
import { CONTRACTOR_APPEARANCE } from '../../styles/appearance';
import { useServices } from '../core/contexts';
import { useRecords } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';

export function useContractorChoices(): RecordChoiceSource {
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const contractors = useRecords('contractors');
  const choices = useMemo(
    () =>
      contractors.map(({ id, name, trade }) => ({
        id,
        name,
        detail: trade,
        appearance: CONTRACTOR_APPEARANCE,
      })),
    [contractors],
  );

  async function createRecord(name: string): Promise<string> {
    const contractorId = createId();
    await saveEdits([buildCreateEdit('contractors', contractorId, { name })]);
    return contractorId;
  }

  return { noun: 'contractor', choices, createRecord };
}
