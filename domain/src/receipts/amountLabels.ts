import { createWordPattern } from './ocrPatterns';

/** What the label printed with an amount says that it is. */
export type AmountKind =
  | 'total'
  | 'due'
  | 'subtotal'
  | 'payment'
  | 'cash'
  | 'change'
  | 'cashBack'
  | 'tip'
  | 'tax'
  | 'excluded'
  | 'unlabelled';

/** "Total including tax" and "Total after savings" are totals, not a tax or a saving. */
const TOTAL_QUALIFIER =
  /(?<=total|amount|due|montant).{0,12}\b(?:inc\b|incl|with\b|w\/|after|plus|avec|apres).*/;

/** The first pattern that matches a label decides its kind. */
const LABEL_PATTERNS: [AmountKind, RegExp][] = [
  ['cashBack', createWordPattern('cash ?back|retrait')],
  ['change', createWordPattern('(?<!oil |filter )change(?:due)?|monnaie|rendu')],
  ['subtotal', createWordPattern('(?:s[uv][b8]|s[oq]us)\\W{0,3}(?:total|ttl)|before|avant')],
  [
    'excluded',
    createWordPattern(
      '(?:you)?saved?|savings?|disc(?:ounts?)?|coupons?|rebate|econom\\w*|epargn\\w*|rabais',
      'points?|pts|rewards?|earn(?:ed)?|win|gagne[rz]|spend|total of|regular|value|to date|ytd',
      '(?:card|gift|gc|ebt|account|prior|ending|available|avail) ?bal(?:ance)?',
      'remaining|forward|previous|solde (?:de la carte|carte|precedent|anterieur)',
    ),
  ],
  ['tip', createWordPattern('tips?|gratuity|pourboire')],
  ['tax', createWordPattern('tax(?:es?|able)?|[ghpq]st|tps|tv[qh]|vat')],
  [
    'payment',
    createWordPattern(
      'visa|master(?:card)?|mcard|amex|american express|discover|interac|debit|credit|card|carte',
      'deposit|acompte',
    ),
  ],
  ['cash', createWordPattern('cash|(?:cash)?tend(?:er|ered)?|comptant|especes|argent')],
  ['total', createWordPattern('total|ttl')],
  [
    'due',
    createWordPattern(
      '(?:amount|amt|balance)?due|bal(?:ance)?|owing|payable|to ?pay|please pay|pay this',
      'a ?payer|montant ?du|solde',
    ),
  ],
  [
    'payment',
    createWordPattern(
      'amount|paid|payments?|purchase|charged|(?:fuel )?sale\\W*$|montant|achat|paiement|paye',
    ),
  ],
];

/** Restores "T0TAL", "Tota|" and "T O T A L", and separates the word from its neighbours. */
export function repairTotalLabel(foldedText: string): string {
  return foldedText.replace(/ ?t ?[o0a] ?t ?[a4] ?[l1i|!\])] ?/g, ' total ');
}

export function classifyAmountLabel(foldedLabel: string): AmountKind {
  const label = foldedLabel
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])5(?=[a-z])/g, 's')
    .replace(TOTAL_QUALIFIER, '');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'unlabelled';
}
