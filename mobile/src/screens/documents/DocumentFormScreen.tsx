import {
  DOCUMENT_TYPE_LABELS,
  type DocumentType,
  isPaymentType,
  isPolicyType,
} from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { RowCard } from '../../components/data/Card';
import { ListRow } from '../../components/data/ListRow';
import { DocumentLinkFields } from '../../components/documents/DocumentLinkFields';
import { PageStrip } from '../../components/documents/PageStrip';
import { SuggestedFields } from '../../components/documents/SuggestedFields';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ScanHint } from '../../components/scan/ScanHint';
import { ScanModal } from '../../components/scan/ScanModal';
import { ChoiceChips } from '../../components/ui/ChipRow';
import { IconTile } from '../../components/ui/IconTile';
import { useFeedback } from '../../hooks/core/contexts';
import { useOpenDestination } from '../../hooks/core/useOpenDestination';
import { useHomeId } from '../../hooks/core/useOpenHome';
import { getDefaultTitle, useDocumentForm } from '../../hooks/documents/useDocumentForm';
import type { RouteProps } from '../../navigation/routes';
import { DOCUMENT_GROUPS } from '../../utils/documentLabels';
import { USER_EDIT_OPTIONS } from '../../utils/formValues';
import { buildOptions, type LabeledOption } from '../../utils/options';

/** `initialType` comes first, so that it is visible without scrolling. */
function buildTypeOptions(initialType: DocumentType): LabeledOption<DocumentType>[] {
  const types = new Set([initialType, ...DOCUMENT_GROUPS.map((group) => group.value)]);
  return buildOptions([...types], DOCUMENT_TYPE_LABELS);
}

/** Reviews a new scan or PDF, or edits a document and its pages. */
export function DocumentFormScreen({
  navigation,
  route: { params },
}: RouteProps<'DocumentForm'>): ReactElement {
  const { form, saveValues, documentId, isPdf, draftPages, candidates, expense } =
    useDocumentForm(params);
  const { control } = form;
  const [type, vendor] = useWatch({ control, name: ['type', 'vendor'] });
  const [typeOptions] = useState(() => buildTypeOptions(type));
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const { showSnackbar } = useFeedback();
  const openDestination = useOpenDestination();
  const homeId = useHomeId();
  const isNew = params.documentId === undefined;
  const newTitle = isPdf ? 'Add PDF' : 'Review scan';
  const isSingleScan = isNew && draftPages.pages.length === 1;
  const hasText = draftPages.pages.some((page) => page.text !== '');

  function announceNewDocument(): void {
    navigation.goBack();
    showSnackbar(expense?.isIncluded ? 'Document and expense saved' : 'Document saved', [
      {
        label: 'View',
        onPress: () =>
          openDestination({ type: 'record', homeId, table: 'documents', recordId: documentId }),
      },
    ]);
  }

  // A receipt's title defaults to its vendor, so the field comes last.
  const titleField = (
    <TextField
      control={control}
      name="title"
      label="Title"
      placeholder={getDefaultTitle({ type, vendor })}
    />
  );

  return (
    <FormScreen
      title={isNew ? newTitle : 'Edit document'}
      saveLabel={isNew && !isPdf ? 'Confirm and save' : 'Save document'}
      secondaryAction={
        isSingleScan ? { label: 'Retake', onPress: () => setRetakeIndex(0) } : undefined
      }
      form={form}
      onSave={saveValues}
      onSaved={isNew ? announceNewDocument : undefined}
      hasOtherChanges={draftPages.hasChanges}
    >
      {params.pdf && (
        <RowCard>
          <ListRow
            leading={<IconTile icon="file-pdf-box" tone="danger" />}
            title={params.pdf.name}
            subtitle="Its pages appear once it uploads."
          />
        </RowCard>
      )}
      {!isPdf && <PageStrip draftPages={draftPages} onRetake={setRetakeIndex} />}
      <ChoiceChips
        label="Type"
        options={typeOptions}
        value={type}
        onChange={(value) => form.setValue('type', value, USER_EDIT_OPTIONS)}
      />
      {isNew && draftPages.pages.length > 0 && (
        <ScanHint
          message={
            hasText
              ? 'Read from your scan. Check before saving.'
              : 'No text found. Add the details, or save it as is.'
          }
        />
      )}
      {!isPaymentType(type) && titleField}
      {isPolicyType(type) && (
        <FieldPair>
          <TextField
            control={control}
            name="policyNumber"
            label="Policy number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DatePickerField control={control} name="expiresOn" label="Expires" />
        </FieldPair>
      )}
      <SuggestedFields form={form} candidates={candidates} />
      <DocumentLinkFields form={form} expense={expense} />
      {isPaymentType(type) && titleField}
      {retakeIndex !== null && (
        <ScanModal
          title="Retake"
          hint="Fit the whole page in view"
          onPages={(scans) => {
            setRetakeIndex(null);
            draftPages.replacePage(retakeIndex, scans);
          }}
          onClose={() => setRetakeIndex(null)}
        />
      )}
    </FormScreen>
  );
}
