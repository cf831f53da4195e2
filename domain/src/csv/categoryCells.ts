import { normalizeHeading } from './importFields';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../models/expense';
import { ITEM_CATEGORIES, type ItemCategory } from '../models/item';

/** Each pattern matches the English and French names of a category, once normalized. */
const ITEM_CATEGORY_PATTERNS: Record<ItemCategory, RegExp> = {
  appliance: /^(?:appliance|electromenager|appareil)s?$/,
  system: /^systeme?s?$/,
  part: /^(?:part|piece)s?$/,
  furniture: /^(?:furniture|meubles?|mobilier)$/,
  electronics: /^electroni(?:c|que)s?$/,
  vehicle_part: /^(?:(?:vehicle|car|auto)parts?|pieces?d?auto)$/,
  other: /^(?:other|misc|miscellaneous|autres?|divers)$/,
};

const EXPENSE_CATEGORY_PATTERNS: Record<ExpenseCategory, RegExp> = {
  repair: /^(?:repair|reparation)s?$/,
  maintenance: /^(?:maintenance|entretien)$/,
  capital_improvement: /^(?:(?:capital|home)?improvement|amelioration)s?$/,
  insurance: /^(?:insurance|assurances?)$/,
  tax: /^(?:(?:property)?tax(?:es?)?|impots?|taxes?foncieres?)$/,
  utility: /^(?:utility|utilities|servicespublics)$/,
  vehicle: /^(?:vehicle|car|auto|vehicule|voiture)s?$/,
  other: ITEM_CATEGORY_PATTERNS.other,
};

export function parseItemCategory(cell: string): ItemCategory | undefined {
  const name = normalizeHeading(cell);
  return ITEM_CATEGORIES.find((category) => ITEM_CATEGORY_PATTERNS[category].test(name));
}

export function parseExpenseCategory(cell: string): ExpenseCategory | undefined {
  const name = normalizeHeading(cell);
  return EXPENSE_CATEGORIES.find((category) => EXPENSE_CATEGORY_PATTERNS[category].test(name));
}
