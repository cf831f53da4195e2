import { MAX_AMOUNT_CENTS } from '../limits';
import type { AmountKind } from './amountLabels';
import { findAmounts, type ReceiptAmount } from './findAmounts';
import { getRowText, type OcrRow } from '../ocr/ocrRows';
import { listCandidates, MAX_CANDIDATE_COUNT, type Suggestion } from '../ocr/suggestion';
import { sumValues } from '../utils/collections';

/** The largest distinct values above zero, in descending order. */
function listLargest(amounts: readonly ReceiptAmount[]): number[] {
  return [...new Set(amounts.map(({ cents }) => cents))]
    .filter((cents) => cents > 0)
    .sort((first, second) => second - first)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function listByKind(amounts: readonly ReceiptAmount[], ...kinds: AmountKind[]): number[] {
  return listLargest(amounts.filter(({ kind }) => kinds.includes(kind)));
}

function listPairSums(firstTerms: readonly number[], secondTerms: readonly number[]): number[] {
  return firstTerms.flatMap((first) => secondTerms.map((second) => first + second));
}

/** A card slip adds cash back to its total, but cash back is not an expense. */
function removeCashBackTotals(amounts: readonly ReceiptAmount[]): ReceiptAmount[] {
  const sums = listPairSums(listByKind(amounts, 'total', 'due'), listByKind(amounts, 'cashBack'));
  return amounts.filter(({ cents }) => !sums.includes(cents));
}

/** A "total" above the subtotal is a product's name or one section of the bill. */
function removeItemTotals(amounts: readonly ReceiptAmount[]): ReceiptAmount[] {
  const subtotalIndex = amounts.findIndex(({ kind }) => kind === 'subtotal');
  const lastTotalIndex = amounts.findLastIndex(({ kind }) => kind === 'total');
  if (lastTotalIndex < subtotalIndex) return [...amounts];
  return amounts.filter(({ kind }, index) => kind !== 'total' || index > subtotalIndex);
}

/** Several tips, each with its own total, are choices. Only a payment confirms one. */
function removeSuggestedTotals(amounts: readonly ReceiptAmount[]): ReceiptAmount[] {
  const sums = listPairSums(listByKind(amounts, 'total', 'due'), listByKind(amounts, 'tip'));
  const tippedTotals = listByKind(amounts, 'total').filter((cents) => sums.includes(cents));
  if (tippedTotals.length < 2) return [...amounts];
  return amounts.filter(({ kind, cents }) => kind !== 'total' || !tippedTotals.includes(cents));
}

/** After a payment of the total, an unpaid balance is the rest of the bill or of a gift card. */
function removeRemainingBalances(amounts: readonly ReceiptAmount[]): ReceiptAmount[] {
  const totalIndex = amounts.findIndex(({ kind }) => kind === 'total');
  const paymentIndex = amounts.findIndex(
    ({ kind }, index) => kind === 'payment' && index > totalIndex,
  );
  if (totalIndex === -1 || paymentIndex === -1) return [...amounts];
  const paidAmounts = listPaidAmounts(amounts);
  return amounts.filter(
    ({ kind, cents }, index) =>
      kind !== 'due' || index < paymentIndex || paidAmounts.includes(cents),
  );
}

/** What the payment rows say was paid: one payment, or all of them, less any change. */
function listPaidAmounts(amounts: readonly ReceiptAmount[]): number[] {
  const [change = 0] = listByKind(amounts, 'change');
  const tenders = amounts.filter(({ kind }) => kind === 'payment' || kind === 'cash');
  const distinctTenders = listLargest(tenders);
  return [
    ...distinctTenders,
    sumValues(tenders, ({ cents }) => cents),
    // A card slip repeats its payment.
    sumValues(distinctTenders, (cents) => cents),
  ]
    .map((cents) => cents - change)
    .filter((cents) => cents > 0 && cents <= MAX_AMOUNT_CENTS);
}

function rankAmounts(amounts: readonly ReceiptAmount[]): number[] {
  const charges = listByKind(amounts, 'total', 'due', 'payment');
  const chargesWithTip = listPairSums(charges, listByKind(amounts, 'tip'));
  const taxedSubtotals = listPairSums(listByKind(amounts, 'subtotal'), listByKind(amounts, 'tax'));
  const paidAmounts = listPaidAmounts(amounts);
  // At a register, which prints the change, the balance is the whole bill. On an invoice it is not.
  const hasChangeRow = amounts.some(({ kind }) => kind === 'change');
  const totals = hasChangeRow ? listByKind(amounts, 'total', 'due') : listByKind(amounts, 'total');
  return [
    ...charges.filter((cents) => chargesWithTip.includes(cents)),
    ...totals.filter((cents) => paidAmounts.includes(cents)),
    ...paidAmounts.filter((cents) => taxedSubtotals.includes(cents)),
    ...listByKind(amounts, 'total', 'due'),
    ...(listByKind(amounts, 'change').length > 0 ? paidAmounts : []),
    ...listByKind(amounts, 'payment', 'subtotal', 'unlabelled'),
  ];
}

export function suggestAmount(rows: readonly OcrRow[]): Suggestion<number> {
  const amounts = findAmounts(rows.map(getRowText));
  const billedAmounts = removeSuggestedTotals(removeItemTotals(amounts));
  const rankedAmounts = rankAmounts(removeRemainingBalances(removeCashBackTotals(billedAmounts)));
  const largestAmounts = listLargest(amounts);
  const isFreeOfCharge =
    amounts.some(({ kind }) => kind === 'total') &&
    listByKind(amounts, 'total', 'due', 'payment').length === 0;
  if (isFreeOfCharge) rankedAmounts.unshift(0);
  return {
    value: rankedAmounts[0] ?? null,
    candidates: listCandidates([...rankedAmounts, ...largestAmounts], largestAmounts.slice(0, 1)),
  };
}
