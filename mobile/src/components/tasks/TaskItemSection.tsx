import type { Item } from '@gable/domain';
import type { ReactElement } from 'react';

import { useItemRelations } from '../../hooks/items/useItemRelations';
import { listSpecFacts } from '../../utils/itemLabels';
import { RowCard } from '../data/Card';
import { ExpandableRows } from '../data/ExpandableRows';
import { FactList } from '../data/FactList';
import { Section } from '../data/Section';
import { ItemRow } from '../items/ItemRow';

/** A task's item, its specs, and its parts that can be reordered. A row carries its reorder link. */
export function TaskItemSection({ item }: { item: Item }): ReactElement {
  const { parts } = useItemRelations(item);
  return (
    <Section title="Item">
      <RowCard>
        <ItemRow item={item} />
      </RowCard>
      <FactList facts={listSpecFacts(item)} />
      <ExpandableRows
        rows={parts.filter((part) => part.reorderUrl !== null)}
        renderRow={(part) => <ItemRow item={part} />}
      />
    </Section>
  );
}
