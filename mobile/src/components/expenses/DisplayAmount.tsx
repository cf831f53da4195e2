import { formatAmount } from '@gable/domain';
import type { ReactElement } from 'react';

import { useCurrency } from '../../hooks/core/useOpenHome';
import { Text } from '../ui/Text';

interface DisplayAmountProps {
  cents: number;
  color?: string;
}

/** A screen's main amount, which shrinks instead of wrapping in the middle of its digits. */
export function DisplayAmount({ cents, color }: DisplayAmountProps): ReactElement {
  const currency = useCurrency();
  return (
    <Text variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {formatAmount(cents, currency)}
    </Text>
  );
}
