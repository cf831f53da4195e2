import { formatAmount } from '@gable/domain';
import type { ReactElement } from 'react';

import { useIsCompact } from '../../hooks/core/useIsCompact';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { GUTTER } from '../../styles/theme';
import { Text } from '../ui/Text';

interface DisplayAmountProps {
  cents: number;
  color?: string;
}

/** The average for an amount in the `display` variant. */
const CHARACTER_WIDTH = 18;
/** The screen's gutter and a panel's padding, on both sides. */
const HORIZONTAL_INSET = 4 * GUTTER;

/** A screen's main amount, which shrinks instead of wrapping in the middle of its digits. */
export function DisplayAmount({ cents, color }: DisplayAmountProps): ReactElement {
  const amountText = formatAmount(cents, useCurrency());
  const isTooWide = useIsCompact(amountText.length * CHARACTER_WIDTH + HORIZONTAL_INSET);
  return (
    <Text
      variant={isTooWide ? 'title' : 'display'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amountText}
    </Text>
  );
}
