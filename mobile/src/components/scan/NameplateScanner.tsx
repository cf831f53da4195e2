import { extractNameplateFields, type NameplateFields } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { CandidateChips } from './CandidateChips';
import { ScanHint } from './ScanHint';
import { ScanModal } from './ScanModal';
import { useServices } from '../../hooks/core/contexts';
import type { ItemFormController } from '../../hooks/items/useItemForm';
import type { ScannedPage } from '../../services/scan/scannedPages';
import { USER_EDIT_OPTIONS } from '../../utils/formValues';
import { FilledButton } from '../buttons/FilledButton';

function describeResult({ model, serial }: NameplateFields): string {
  return model || serial
    ? 'Read from your photo. Check before saving.'
    : 'No model or serial number found. Try closer, with the flashlight.';
}

/** Fills the item form's model and serial number from a photo of the rating plate. */
export function NameplateScanner({ form }: Pick<ItemFormController, 'form'>): ReactElement {
  const { imageProcessor } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  const [result, setResult] = useState<NameplateFields | null>(null);

  function fillFields([page]: ScannedPage[]): void {
    setIsScanning(false);
    if (!page) return;
    const fields = extractNameplateFields(page.lines);
    if (fields.model) form.setValue('model', fields.model, USER_EDIT_OPTIONS);
    if (fields.serial) form.setValue('serial', fields.serial, USER_EDIT_OPTIONS);
    setResult(fields);
    imageProcessor.deleteImage(page.uri);
  }

  return (
    <>
      {result && (
        <>
          <ScanHint message={describeResult(result)} />
          <CandidateChips
            control={form.control}
            name="model"
            label="Model"
            candidates={result.candidates.models.filter((text) => text !== result.serial)}
          />
          <CandidateChips
            control={form.control}
            name="serial"
            label="Serial"
            candidates={result.candidates.serials.filter((text) => text !== result.model)}
          />
        </>
      )}
      <FilledButton
        variant="secondary"
        icon="line-scan"
        label="Scan model and serial"
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanModal
          title="Scan rating plate"
          hint="Find the label with the model and serial"
          onPages={fillFields}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
