import { formatInteger } from '@gable/domain';
import { Fragment, type ReactElement, useState } from 'react';

import { RowCard } from './Card';
import { TextButton } from '../buttons/TextButton';

interface ExpandableRowsProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** The card's first row, such as an urgency band. */
  header?: ReactElement;
}

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

/** A card inside a scrolling screen. It is not virtualized, so it shows a few rows at a time. */
export function ExpandableRows<Row extends { id: string }>({
  rows,
  renderRow,
  header,
}: ExpandableRowsProps<Row>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = rows.length - visibleCount;
  if (rows.length === 0) return null;

  return (
    <RowCard>
      {header}
      {rows.slice(0, visibleCount).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${formatInteger(Math.min(hiddenCount, ROW_COUNT_STEP))} more`}
          trailingIcon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </RowCard>
  );
}
