import { foldText } from '../values/text';

export const IMPORT_KINDS = ['items', 'expenses', 'serviceEvents'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
  items: 'Items',
  expenses: 'Expenses',
  serviceEvents: 'Service history',
};

export type ImportFieldKey =
  | 'amount'
  | 'brand'
  | 'category'
  | 'contractor'
  | 'currency'
  | 'date'
  | 'description'
  | 'id'
  | 'item'
  | 'itemId'
  | 'location'
  | 'model'
  | 'name'
  | 'notes'
  | 'odometer'
  | 'odometerUnit'
  | 'reorderUrl'
  | 'serial'
  | 'spec'
  | 'specs'
  | 'unit'
  | 'vendor'
  | 'warrantyEnd';

/** What a column can be imported as. */
export interface ImportField {
  key: ImportFieldKey;
  label: string;
  /** The normalized headings that match the field, best first. The first is its label. */
  headings: string[];
  isRequired: boolean;
  acceptsSeveralColumns: boolean;
}

const MAX_HEADING_LENGTH = 80;
/** A remark such as "(USD)". One such as "(cents)" changes the meaning, so it prevents a match. */
const HEADING_REMARK = /[([](?!cents|years|months|days)[^)\]]*[)\]]|\b(?:usd|cad)$/g;

/** Homebox's and LubeLogger's prefixes for user-defined fields. */
export const CUSTOM_FIELD_PREFIX = /^(?:HB\.field\.|extrafield_)/i;

/** Removes differences of case, accents, spacing and punctuation. */
export function normalizeHeading(heading: string): string {
  return foldText(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(HEADING_REMARK, '')
    .replace(/[^a-z0-9]/g, '');
}

/** `aliases` is a comma-separated list of the other headings that match. */
function defineField(key: ImportFieldKey, label: string, aliases?: string): ImportField {
  return {
    key,
    label,
    headings: [label, ...(aliases?.split(',') ?? [])].map(normalizeHeading),
    isRequired: false,
    acceptsSeveralColumns: key === 'notes' || key === 'spec',
  };
}

function defineRequiredField(key: ImportFieldKey, label: string, aliases: string): ImportField {
  return { ...defineField(key, label, aliases), isRequired: true };
}

const AMOUNT_ALIASES =
  'total, total cost, total amount, amount, amount paid, cost, price, montant, montant total, coût, prix';
const NOTES_ALIASES =
  'description, notes, note, memo, details, comments, comment, remarks, remarques, remarque, commentaires, commentaire';
const CONTRACTOR_ALIASES =
  'pro, technician, done by, performed by, entrepreneur, technicien, prestataire';
const VENDOR_ALIASES =
  'vendor, payee, paid to, merchant, store, shop, supplier, company, provider, fournisseur, commerçant, marchand, magasin, entreprise, bénéficiaire';

const CATEGORY_FIELD = defineField('category', 'Category', 'type, expense type, catégorie');
const CURRENCY_FIELD = defineField('currency', 'Currency', 'devise, monnaie');
const UNIT_FIELD = defineField('unit', 'Unit', 'apartment, apt, logement, appartement, unité');
const ID_FIELD = defineField('id', 'ID', 'HB.import_ref');

export const IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
  items: [
    defineRequiredField(
      'name',
      'Name',
      'HB.name, item name, item, product name, product, appliance, equipment, asset, title, nom, article, objet, produit, appareil, équipement, désignation, description',
    ),
    CATEGORY_FIELD,
    defineField('item', 'Part of', 'parent, parent item, belongs to, fait partie de, pièce de'),
    UNIT_FIELD,
    defineField('location', 'Location', 'HB.location, room, area, where, emplacement, pièce, lieu'),
    defineField('brand', 'Brand', 'HB.manufacturer, manufacturer, make, marque, fabricant'),
    defineField(
      'model',
      'Model',
      'HB.model_number, model number, model no, modèle, numéro de modèle, no de modèle, n° de modèle',
    ),
    defineField(
      'serial',
      'Serial number',
      'HB.serial_number, serial, serial no, S/N, numéro de série, no de série, n° de série',
    ),
    defineField(
      'date',
      'Purchase date',
      'HB.purchase_date, HB.purchase_time, date purchased, date of purchase, purchased, purchased on, bought, bought on, date bought, date d’achat, acheté le, date',
    ),
    defineField(
      'amount',
      'Purchase price',
      `HB.purchase_price, price paid, prix d’achat, ${AMOUNT_ALIASES}, value, valeur`,
    ),
    CURRENCY_FIELD,
    defineField(
      'warrantyEnd',
      'Warranty end',
      'HB.warranty_expires, warranty ends, warranty end date, warranty expires, warranty expiry, warranty expiration, warranty until, fin de garantie, fin de la garantie, garantie jusqu’au',
    ),
    defineField('specs', 'Specs', 'specifications, caractéristiques'),
    defineField('spec', 'A spec named after the column'),
    defineField('reorderUrl', 'Reorder link', 'reorder URL, link, URL, lien'),
    defineField('notes', 'Notes', `HB.description, HB.notes, ${NOTES_ALIASES}`),
    ID_FIELD,
    defineField('itemId', 'Part of ID', 'HB.parent_import_ref, parent ID'),
  ],
  expenses: [
    defineRequiredField(
      'date',
      'Date',
      'date paid, paid on, payment date, transaction date, expense date, invoice date, purchase date, date de paiement, date de la dépense, date d’achat',
    ),
    defineRequiredField('amount', 'Amount', `${AMOUNT_ALIASES}, spent, paid, debit`),
    defineField('vendor', 'Vendor', `${VENDOR_ALIASES}, name, nom`),
    CATEGORY_FIELD,
    CURRENCY_FIELD,
    UNIT_FIELD,
    defineField('contractor', 'Contractor', CONTRACTOR_ALIASES),
    defineField('notes', 'Note', `${NOTES_ALIASES}, purpose, what for, for, libellé`),
    ID_FIELD,
  ],
  serviceEvents: [
    defineRequiredField(
      'date',
      'Date',
      'service date, date of service, completed on, date d’entretien, date des travaux',
    ),
    defineRequiredField(
      'description',
      'Work done',
      `work, work performed, service, service performed, job, task, repair, maintenance, travaux, entretien, intervention, ${NOTES_ALIASES}`,
    ),
    defineField(
      'item',
      'Item',
      'item name, appliance, equipment, system, article, appareil, équipement',
    ),
    defineField(
      'contractor',
      'Contractor',
      `${CONTRACTOR_ALIASES}, mechanic, garage, ${VENDOR_ALIASES}`,
    ),
    defineField('amount', 'Cost', AMOUNT_ALIASES),
    CURRENCY_FIELD,
    defineField(
      'odometer',
      'Odometer',
      'mileage, miles, km, kilometers, kilometres, kilométrage, odomètre',
    ),
    defineField('odometerUnit', 'Odometer unit'),
    defineField('notes', 'Notes', NOTES_ALIASES),
    ID_FIELD,
    defineField('itemId', 'Item ID'),
  ],
};

const KNOWN_HEADINGS = new Set(
  IMPORT_KINDS.flatMap((kind) => IMPORT_FIELDS[kind]).flatMap((field) => field.headings),
);

export function isKnownHeading(heading: string): boolean {
  return KNOWN_HEADINGS.has(normalizeHeading(heading));
}
