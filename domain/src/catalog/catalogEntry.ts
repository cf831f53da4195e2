import type { OdometerUnit } from '../models/home';
import type { ItemCategory } from '../models/item';
import type { Recurrence } from '../models/task';

/** MaterialCommunityIcons names. The app's type check fails on a name that the font lacks. */
type CatalogIcon =
  | 'air-conditioner'
  | 'air-filter'
  | 'broom'
  | 'car-battery'
  | 'car-brake-alert'
  | 'car-coolant-level'
  | 'car-seat'
  | 'car-wash'
  | 'dishwasher'
  | 'dog-side'
  | 'fan'
  | 'fire-extinguisher'
  | 'fireplace'
  | 'fridge-outline'
  | 'garage-variant'
  | 'grill-outline'
  | 'heat-pump-outline'
  | 'home-roof'
  | 'hvac'
  | 'leaf'
  | 'mower'
  | 'oil'
  | 'pool'
  | 'radiator'
  | 'smoke-detector-variant'
  | 'snowflake'
  | 'sprinkler-variant'
  | 'stove'
  | 'tire'
  | 'tumble-dryer'
  | 'washing-machine'
  | 'water-boiler'
  | 'water-opacity'
  | 'water-outline'
  | 'water-pump'
  | 'window-closed-variant'
  | 'wiper'
  | 'car-light-high';

export interface CatalogTask {
  /** Unique in the catalog. */
  title: string;
  notes?: string;
  recurrence: Exclude<Recurrence, 'none'>;
  /** The default is 1. */
  interval?: number;
  /** A month in which a seasonal task is due in the northern hemisphere. January is 1. */
  month?: number;
  odometerInterval?: Record<OdometerUnit, number>;
}

export interface CatalogEntry {
  /** Unique among the entries of one home kind. */
  name: string;
  icon: CatalogIcon;
  /** Null for recurring work that has no item. */
  category: ItemCategory | null;
  aliases?: string[];
  specLabels?: string[];
  /** An entry without tasks supplies only an icon and spec labels, and is not on the checklist. */
  tasks: CatalogTask[];
}
