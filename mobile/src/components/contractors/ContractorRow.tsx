import { type Contractor, findDialableNumber } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useOpenLink } from '../../hooks/core/useOpenLink';
import { CONTRACTOR_APPEARANCE } from '../../styles/appearance';
import { IconButton } from '../buttons/IconButton';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

export function ContractorRow({ contractor }: { contractor: Contractor }): ReactElement {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const phoneNumber = findDialableNumber(contractor.phone ?? '');

  return (
    <ListRow
      leading={<IconTile {...CONTRACTOR_APPEARANCE} />}
      title={contractor.name}
      subtitle={contractor.trade || 'Contractor'}
      hasChevron={phoneNumber === null}
      trailingControl={
        phoneNumber && (
          <IconButton
            icon="phone"
            isTinted
            label={`Call ${contractor.name}`}
            onPress={() => openLink(`tel:${phoneNumber}`)}
          />
        )
      }
      onPress={() => navigation.navigate('ContractorDetail', { contractorId: contractor.id })}
    />
  );
}
