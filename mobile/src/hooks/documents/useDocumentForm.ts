import {
  buildCreateEdit,
  buildUpdateEdit,
  DOCUMENT_DEFAULTS,
  DOCUMENT_TYPE_LABELS,
  type DocumentFields,
  documentFieldsSchema,
  type Edit,
  isPolicyType,
  MAX_NAME_LENGTH,
  parseAmountCents,
  shortTextSchema,
  truncateText,
} from '@gable/domain';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type DocumentExpense, useDocumentExpense } from './useDocumentExpense';
import { type DraftPages, useDraftPages } from './useDraftPages';
import { type ScanSuggestions, useScanSuggestions } from './useScanSuggestions';
import type { RouteParams } from '../../navigation/routes';
import { buildAttachEdit } from '../../utils/documentOwners';
import { createAmountInputSchema, formatAmountInput } from '../../utils/formValues';
import { useHomeState } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';
import { useDocumentFileActions } from '../document-files/useDocumentFileActions';
import { useIsPdf } from '../document-files/useIsPdf';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const editableShape = documentFieldsSchema.omit({ ocrText: true }).shape;

const documentFormSchema = z.object({
  ...editableShape,
  title: shortTextSchema,
  amountCents: createAmountInputSchema(editableShape.amountCents),
});

export interface DocumentFormController extends FormController<typeof documentFormSchema> {
  documentId: string;
  /** A PDF's pages come from its file, so the form cannot change them. */
  isPdf: boolean;
  draftPages: DraftPages;
  candidates: ScanSuggestions['candidates'];
  /** Null when this save cannot add an expense. */
  expense: DocumentExpense | null;
}

const SUGGESTED_FIELDS = ['vendor', 'amountCents', 'docDate'] as const;

export function getDefaultTitle({ vendor, type }: Pick<DocumentFields, 'vendor' | 'type'>): string {
  return vendor || DOCUMENT_TYPE_LABELS[type];
}

export function useDocumentForm({
  documentId,
  owner,
  type,
  pages = [],
  pdf,
}: RouteParams['DocumentForm']): DocumentFormController {
  const records = useHomeState((state) => state.records);
  const saveEdits = useSaveEdits();
  const { addPdf } = useDocumentFileActions();
  const { recordId, initialRecord, buildEdits } = useRecordDraft('documents', documentId);
  const isNew = initialRecord === undefined;
  const isSavedPdf = useIsPdf(initialRecord);
  const draftPages = useDraftPages(initialRecord, pages);
  const { values: suggestedValues, candidates } = useScanSuggestions(draftPages.pages);
  const serviceEvent =
    owner?.table === 'serviceEvents' ? records.serviceEvents.get(owner.id) : undefined;

  const form = useSchemaForm(
    documentFormSchema,
    initialRecord
      ? { ...initialRecord, amountCents: formatAmountInput(initialRecord.amountCents) }
      : {
          ...DOCUMENT_DEFAULTS,
          ...suggestedValues,
          title: pdf ? truncateText(pdf.name.replace(/\.pdf$/i, ''), MAX_NAME_LENGTH) : '',
          type: type ?? (pdf ? 'other' : 'receipt'),
          itemId: owner?.table === 'items' ? owner.id : (serviceEvent?.itemId ?? null),
        },
  );

  const [currentType, vendor, amountText, docDate] = useWatch({
    control: form.control,
    name: ['type', 'vendor', 'amountCents', 'docDate'],
  });
  const ownerExpense = useDocumentExpense({
    documentId: recordId,
    owner,
    type: currentType,
    vendor,
    amountCents: parseAmountCents(amountText),
    docDate,
  });
  const expense = isNew ? ownerExpense : null;

  // Adding or removing a page changes the suggestions. A field follows them until it is edited.
  const previousValuesRef = useRef(suggestedValues);
  useEffect(() => {
    if (!isNew) return;
    for (const name of SUGGESTED_FIELDS) {
      if (form.getValues(name) === previousValuesRef.current[name]) {
        form.setValue(name, suggestedValues[name]);
      }
    }
    previousValuesRef.current = suggestedValues;
  }, [form, isNew, suggestedValues]);

  function buildDocumentEdits(values: z.output<typeof documentFormSchema>): Edit[] {
    const fields: Partial<DocumentFields> = {
      ...values,
      title: values.title || getDefaultTitle(values),
    };
    if (!isPolicyType(values.type)) Object.assign(fields, { policyNumber: null, expiresOn: null });
    if (draftPages.hasChanges) fields.ocrText = draftPages.buildText();
    if (!isNew) return buildEdits(fields);

    // The record exists already when an earlier save failed while copying its files.
    const buildEdit = records.documents.has(recordId) ? buildUpdateEdit : buildCreateEdit;
    return [
      buildEdit('documents', recordId, fields),
      ...(owner && owner.table !== 'items' ? [buildAttachEdit(records, owner, recordId)] : []),
      ...(expense?.buildEdits(values) ?? []),
    ];
  }

  async function saveValues(values: z.output<typeof documentFormSchema>): Promise<void> {
    await saveEdits(buildDocumentEdits(values));
    if (pdf) await addPdf(recordId, pdf.uri);
    if (draftPages.hasChanges) await draftPages.savePages(recordId);
  }

  return {
    form,
    saveValues,
    documentId: recordId,
    isPdf: pdf !== undefined || isSavedPdf,
    draftPages,
    candidates,
    expense,
  };
}
