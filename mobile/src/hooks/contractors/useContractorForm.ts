import { CONTRACTOR_DEFAULTS, type ContractorFields, contractorFieldsSchema } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { useSaveEdits } from '../core/useRecordActions';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

/** Not strict, so it drops the id and home of a record that filled the form. */
const contractorFormSchema = z.object(contractorFieldsSchema.shape);

interface ContractorFormController extends FormController<typeof contractorFormSchema> {
  fillFields: (fields: ContractorFields) => void;
}

export function useContractorForm({
  contractorId,
}: RouteParams['ContractorForm']): ContractorFormController {
  const saveEdits = useSaveEdits();
  const { initialRecord, buildEdits } = useRecordDraft('contractors', contractorId);
  const form = useSchemaForm(
    contractorFormSchema,
    initialRecord ?? { ...CONTRACTOR_DEFAULTS, name: '' },
  );

  return {
    form,
    saveValues: (values) => saveEdits(buildEdits(values)),
    fillFields: (fields) => form.reset(fields, { keepDefaultValues: true }),
  };
}
