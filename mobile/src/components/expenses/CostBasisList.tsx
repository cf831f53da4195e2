import { computeCostBasis, formatAmount, formatDate } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { ExpenseRow } from './ExpenseRow';
import { TotalPanel } from './TotalPanel';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useHome, useRecords } from '../../hooks/core/useOpenHome';
import { getHomeAppearance } from '../../styles/appearance';
import { FilledButton } from '../buttons/FilledButton';
import { Card, RowCard } from '../data/Card';
import { EmptyRow } from '../data/EmptyRow';
import { GroupedList } from '../data/GroupedList';
import { ListRow } from '../data/ListRow';
import { Section } from '../data/Section';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const IMPROVEMENTS_TITLE = 'Capital improvements';

/** The purchase price, each capital improvement and their sum. */
export function CostBasisList(): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const currency = useCurrency();
  const expenses = useRecords('expenses');
  const { improvements, improvementsCents, totalCents } = useMemo(
    () => computeCostBasis(home, expenses),
    [expenses, home],
  );
  const editPurchasePrice = (): void => navigation.navigate('PurchasePriceForm');

  const summary =
    totalCents === null || home.purchasePriceCents === null ? (
      <Card>
        <Text role="heading" variant="heading">{`What did you pay for this ${home.kind}?`}</Text>
        <Text tone="muted">
          Your cost basis is the purchase price plus capital improvements. You’ll need it when you
          sell.
        </Text>
        <FilledButton icon="plus" label="Add purchase price" onPress={editPurchasePrice} />
      </Card>
    ) : (
      <>
        <TotalPanel label="Your cost basis" totalCents={totalCents}>
          <Text variant="detail" tone="muted">
            Purchase price plus capital improvements. Repairs and maintenance don’t count.
          </Text>
        </TotalPanel>
        <Section title="Purchase price" value={formatAmount(home.purchasePriceCents, currency)}>
          <RowCard>
            <ListRow
              leading={<IconTile {...getHomeAppearance(home)} />}
              title={home.name}
              subtitle={home.purchaseDate ? `Bought ${formatDate(home.purchaseDate)}` : undefined}
              hasChevron
              onPress={editPurchasePrice}
            />
          </RowCard>
        </Section>
      </>
    );

  return (
    <GroupedList
      groups={[
        {
          title: IMPROVEMENTS_TITLE,
          value: formatAmount(improvementsCents, currency),
          rows: improvements,
        },
      ]}
      renderRow={(expense) => <ExpenseRow expense={expense} isTitledByNote />}
      header={
        <>
          {summary}
          {improvements.length === 0 && (
            <Section title={IMPROVEMENTS_TITLE}>
              <EmptyRow
                icon="home-plus-outline"
                title="No improvements yet"
                message="Add lasting upgrades as expenses in the Capital improvement category."
              />
            </Section>
          )}
        </>
      }
    />
  );
}
