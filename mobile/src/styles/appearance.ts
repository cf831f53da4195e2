import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  type CatalogEntry,
  findCatalogEntry,
  type DocumentType,
  type ExpenseCategory,
  type Home,
  type Item,
  type ItemCategory,
  type PropertyType,
} from '@gable/domain';

import type { Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** The icon and colour by which a kind of record is recognised on every screen. */
export interface Appearance {
  icon: IconName;
  tone: Tone;
}

const PROPERTY_APPEARANCES: Record<PropertyType, Appearance> = {
  house: { icon: 'home-variant', tone: 'accent' },
  apartment: { icon: 'home-city', tone: 'purple' },
  multifamily: { icon: 'office-building', tone: 'info' },
  office: { icon: 'briefcase', tone: 'warning' },
  small_business: { icon: 'storefront', tone: 'orange' },
};

export function getHomeAppearance(home: Home): Appearance {
  return home.propertyType
    ? PROPERTY_APPEARANCES[home.propertyType]
    : { icon: 'car-side', tone: 'success' };
}

const ITEM_CATEGORY_APPEARANCES: Record<ItemCategory, Appearance> = {
  appliance: { icon: 'fridge-outline', tone: 'info' },
  system: { icon: 'hvac', tone: 'orange' },
  part: { icon: 'cog-outline', tone: 'success' },
  furniture: { icon: 'sofa-outline', tone: 'warning' },
  electronics: { icon: 'television', tone: 'purple' },
  vehicle_part: { icon: 'car-cog', tone: 'accent' },
  other: { icon: 'package-variant-closed', tone: 'muted' },
};

export function getItemAppearance(item: Pick<Item, 'name' | 'category'>): Appearance {
  const { icon, tone } = ITEM_CATEGORY_APPEARANCES[item.category];
  const entry = findCatalogEntry(item.name, item.category === 'vehicle_part' ? 'car' : 'property');
  return { icon: entry?.icon ?? icon, tone };
}

export function getCatalogEntryAppearance({ icon, category }: CatalogEntry): Appearance {
  return { icon, tone: category === null ? 'success' : ITEM_CATEGORY_APPEARANCES[category].tone };
}

export const TASK_APPEARANCE: Appearance = { icon: 'calendar-check', tone: 'success' };
export const SERVICE_EVENT_APPEARANCE: Appearance = { icon: 'wrench', tone: 'accent' };
export const CONTRACTOR_APPEARANCE: Appearance = { icon: 'account-hard-hat', tone: 'info' };
export const PROJECT_APPEARANCE: Appearance = { icon: 'clipboard-text', tone: 'purple' };

export const EXPENSE_APPEARANCES: Record<ExpenseCategory, Appearance> = {
  repair: { icon: 'hammer-wrench', tone: 'orange' },
  maintenance: { icon: 'broom', tone: 'success' },
  capital_improvement: { icon: 'home-plus', tone: 'accent' },
  insurance: { icon: 'shield-check', tone: 'purple' },
  tax: { icon: 'bank', tone: 'danger' },
  utility: { icon: 'flash', tone: 'warning' },
  vehicle: { icon: 'car', tone: 'info' },
  other: { icon: 'cash', tone: 'muted' },
};

export const DOCUMENT_APPEARANCES: Record<DocumentType, Appearance> = {
  receipt: { icon: 'receipt-text-outline', tone: 'success' },
  work_order: { icon: 'clipboard-text-outline', tone: 'orange' },
  warranty: { icon: 'shield-check-outline', tone: 'warning' },
  insurance: { icon: 'umbrella-outline', tone: 'purple' },
  manual: { icon: 'book-open-outline', tone: 'info' },
  deed: { icon: 'file-certificate-outline', tone: 'accent' },
  other: { icon: 'file-document-outline', tone: 'muted' },
  photo: { icon: 'image-outline', tone: 'muted' },
};
