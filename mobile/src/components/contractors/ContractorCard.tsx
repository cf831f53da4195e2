import type { ReactElement } from 'react';

import { ContractorRow } from './ContractorRow';
import { useRecord } from '../../hooks/core/useOpenHome';
import { RowCard } from '../data/Card';

/** The contractor on another record's detail. An empty link renders nothing. */
export function ContractorCard({ contractorId }: { contractorId: string | null }): ReactElement {
  const contractor = useRecord('contractors', contractorId);
  return <RowCard>{contractor && <ContractorRow contractor={contractor} />}</RowCard>;
}
