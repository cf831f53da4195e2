import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { SectionHeading } from './Section';
import { UrgencyBand } from './UrgencyBand';
import { VirtualList } from './VirtualList';
import { RADIUS, SPACING, type Tone } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import type { TextButtonProps } from '../buttons/TextButton';

export interface ListGroup<Row> {
  /** Unique in the list. An empty title shows no heading. */
  title: string;
  /** A total beside the heading. */
  value?: string;
  action?: TextButtonProps;
  /** Shows the title as an urgency band inside the card. */
  bandTone?: Tone;
  rows: Row[];
}

interface GroupedListProps<Row> {
  groups: ListGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactNode;
  emptyState?: ReactElement;
  scrollResetKey?: string;
}

type ListEntry<Row> =
  | { type: 'heading'; key: string; group: ListGroup<Row> }
  | { type: 'row'; key: string; row: Row; startsCard: boolean; endsCard: boolean };

function flattenGroups<Row extends { id: string }>(groups: ListGroup<Row>[]): ListEntry<Row>[] {
  return groups
    .filter((group) => group.rows.length > 0)
    .flatMap((group): ListEntry<Row>[] => [
      { type: 'heading', key: `heading:${group.title}`, group },
      ...group.rows.map((row, index): ListEntry<Row> => ({
        type: 'row',
        key: row.id,
        row,
        startsCard: index === 0 && !group.bandTone,
        endsCard: index === group.rows.length - 1,
      })),
    ]);
}

interface RowSegmentProps<Row> extends Pick<GroupedListProps<Row>, 'renderRow'> {
  row: Row;
  startsCard: boolean;
  endsCard: boolean;
}

/** A component of its own, so that a change of `groups` renders only the rows that changed. */
function RowSegment<Row>({
  row,
  renderRow,
  startsCard,
  endsCard,
}: RowSegmentProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, startsCard && styles.cardTop, endsCard && styles.cardBottom]}>
      {renderRow(row)}
    </View>
  );
}

/** A virtualized list that draws each non-empty group as a card. */
export function GroupedList<Row extends { id: string }>({
  groups,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
}: GroupedListProps<Row>): ReactElement {
  const styles = useStyles();
  const entries = useMemo(() => flattenGroups(groups), [groups]);

  function renderEntry(entry: ListEntry<Row>): ReactElement {
    if (entry.type === 'row') {
      const { row, startsCard, endsCard } = entry;
      return (
        <RowSegment row={row} renderRow={renderRow} startsCard={startsCard} endsCard={endsCard} />
      );
    }
    const { title, value, action, bandTone, rows } = entry.group;
    return (
      <View style={styles.heading}>
        {bandTone && (
          <View style={[styles.segment, styles.cardTop]}>
            <UrgencyBand title={title} count={rows.length} tone={bandTone} />
          </View>
        )}
        {!bandTone && title !== '' && (
          <SectionHeading title={title} value={value} action={action} />
        )}
      </View>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => renderEntry(item)}
      header={header}
      emptyState={emptyState}
      scrollResetKey={scrollResetKey}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingTop: SPACING.md },
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    // Equal heights with and without the top border: FlashList ignores a change of one pixel.
    paddingTop: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  cardTop: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cardBottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
