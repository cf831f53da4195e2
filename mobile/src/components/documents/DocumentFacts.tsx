import { formatAmount, formatDate, type HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';

import { useCurrency } from '../../hooks/core/useOpenHome';
import { FactList } from '../data/FactList';

export function DocumentFacts({ document }: { document: HomeDocument }): ReactElement {
  const currency = useCurrency();
  const { vendor, amountCents, docDate, policyNumber, expiresOn } = document;
  return (
    <FactList
      facts={[
        { label: 'Vendor', value: vendor },
        { label: 'Amount', value: amountCents !== null && formatAmount(amountCents, currency) },
        { label: 'Date', value: docDate && formatDate(docDate) },
        { label: 'Policy number', value: policyNumber },
        { label: 'Expires', value: expiresOn && formatDate(expiresOn) },
      ]}
    />
  );
}
