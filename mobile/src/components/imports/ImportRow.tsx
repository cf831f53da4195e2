import {
  formatAmount,
  formatDate,
  formatInteger,
  joinParts,
  type PreviewRow,
  type RejectedRow,
} from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrency } from '../../hooks/core/useOpenHome';
import { SPACING } from '../../styles/theme';
import { ListRow } from '../data/ListRow';
import { Text } from '../ui/Text';

interface ImportRowProps {
  row: PreviewRow | RejectedRow;
}

/** One row of the file as it was read, or the whole reason why it is left out. */
export function ImportRow({ row }: ImportRowProps): ReactElement {
  const currency = useCurrency();
  const lineLabel = `Line ${formatInteger(row.lineNumber)}`;

  if ('reason' in row) {
    return (
      <View accessible style={styles.rejectedRow}>
        <Text variant="bodyStrong">{joinParts([lineLabel, row.title])}</Text>
        <Text variant="detail" tone="danger">
          {row.reason}
        </Text>
      </View>
    );
  }
  return (
    <ListRow
      title={row.title || lineLabel}
      subtitle={joinParts([row.title !== '' && lineLabel, row.date && formatDate(row.date)])}
      value={
        row.amountCents !== null && (
          <Text variant="amount">{formatAmount(row.amountCents, currency)}</Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  rejectedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
