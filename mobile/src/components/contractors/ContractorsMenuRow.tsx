import { formatInteger } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecords } from '../../hooks/core/useOpenHome';
import { CONTRACTOR_APPEARANCE } from '../../styles/appearance';
import { MenuRow } from '../data/Menu';

export function ContractorsMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const contractorCount = useRecords('contractors').length;
  return (
    <MenuRow
      icon={CONTRACTOR_APPEARANCE.icon}
      label="Contractors"
      value={contractorCount > 0 ? formatInteger(contractorCount) : undefined}
      onPress={() => navigation.navigate('ContractorList')}
    />
  );
}
