import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useContractorChoices } from '../../hooks/contractors/useContractorChoices';
import type { FieldProps } from '../form/fieldProps';
import { RecordPickerField } from '../form/RecordPickerField';

/** Picks one of the home's contractors, or creates one from a typed name. */
export function ContractorField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const contractorChoices = useContractorChoices();
  return <RecordPickerField {...props} source={contractorChoices} />;
}
