import { z } from 'zod';

import { MAX_LINKED_RECORD_COUNT, MAX_OCR_TEXT_LENGTH } from '../limits';
import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  optionalShortTextSchema,
  recordMetadataSchema,
  titleSchema,
} from './fields';
import { truncateText } from '../values/text';

export const DOCUMENT_TYPES = [
  'receipt',
  'work_order',
  'warranty',
  'insurance',
  'manual',
  'deed',
  'other',
  'photo',
] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  receipt: 'Receipt',
  work_order: 'Work order',
  warranty: 'Warranty',
  insurance: 'Insurance',
  manual: 'Manual',
  deed: 'Deed',
  other: 'Other',
  photo: 'Photo',
};

export const PDF_FAILURES = ['damaged', 'password_protected', 'too_complex'] as const;

export type PdfFailure = (typeof PDF_FAILURES)[number];

export const PDF_FAILURE_MESSAGES: Record<PdfFailure, string> = {
  damaged: 'This PDF looks damaged, so it has no preview. The original is saved.',
  password_protected: 'This PDF needs a password, so it has no preview. The original is saved.',
  too_complex: 'This PDF is too complex to preview. The original is saved.',
};

/** Recognized text is never a reason to refuse a document, so it is repaired instead. */
export function sanitizeOcrText(text: string): string {
  return truncateText(text, MAX_OCR_TEXT_LENGTH).replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ');
}

export const documentFieldsSchema = z.strictObject({
  title: titleSchema,
  type: z.enum(DOCUMENT_TYPES),
  ocrText: z.string().overwrite(sanitizeOcrText),
  docDate: calendarDateSchema.nullable(),
  amountCents: amountCentsSchema.nullable(),
  vendor: optionalShortTextSchema,
  itemId: idSchema.nullable(),
  expiresOn: calendarDateSchema.nullable(),
  policyNumber: optionalShortTextSchema,
});

export const documentUpdateSchema = documentFieldsSchema.partial();
export const documentCreateSchema = documentUpdateSchema.required({ title: true });
export const documentSchema = recordMetadataSchema.extend({
  ...documentFieldsSchema.shape,
  ocrText: z.string(),
  pageKeys: z.array(z.string()),
  pdfKey: z.string().nullable(),
  /** The original's page count, of which `pageKeys` may hold only the first. */
  pdfPageCount: z.int().nullable(),
  /** Why the PDF has no rendered pages. */
  pdfFailure: z.enum(PDF_FAILURES).nullable(),
  /** Null once the author's account is deleted. */
  createdBy: idSchema.nullable(),
});

export const uploadedPageSchema = z.object({ key: z.string() });
export const pageOrderSchema = z.strictObject({
  pageKeys: z.array(z.string()).max(MAX_LINKED_RECORD_COUNT),
});

export type DocumentFields = z.infer<typeof documentFieldsSchema>;
/** Not named `Document`, which is a DOM global. */
export type HomeDocument = z.infer<typeof documentSchema>;

export const DOCUMENT_DEFAULTS: Omit<DocumentFields, 'title'> = {
  type: 'other',
  ocrText: '',
  docDate: null,
  amountCents: null,
  vendor: null,
  itemId: null,
  expiresOn: null,
  policyNumber: null,
};

type FileFields = Pick<HomeDocument, 'pageKeys' | 'pdfKey' | 'pdfPageCount' | 'pdfFailure'>;

export const EMPTY_FILE_FIELDS: FileFields = {
  pageKeys: [],
  pdfKey: null,
  pdfPageCount: null,
  pdfFailure: null,
};
