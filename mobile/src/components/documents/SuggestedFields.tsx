import { formatDate, formatPlainAmount, getCurrencySymbol } from '@gable/domain';
import type { ReactElement } from 'react';

import { useCurrency } from '../../hooks/core/useOpenHome';
import type { DocumentFormController } from '../../hooks/documents/useDocumentForm';
import { AmountField } from '../form/AmountField';
import { DatePickerField } from '../form/DatePickerField';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { CandidateChips } from '../scan/CandidateChips';

/** The three fields that a scan prefills, and the other values that it found for them. */
export function SuggestedFields({
  form: { control },
  candidates,
}: Pick<DocumentFormController, 'form' | 'candidates'>): ReactElement {
  const currency = useCurrency();
  return (
    <>
      <TextField
        control={control}
        name="vendor"
        label="Vendor"
        autoCapitalize="words"
        nextName="amountCents"
      />
      <CandidateChips
        control={control}
        name="vendor"
        label="Also found"
        candidates={candidates.vendors}
      />
      <FieldPair>
        <AmountField control={control} name="amountCents" label="Amount" currency={currency} />
        <DatePickerField control={control} name="docDate" label="Date" />
      </FieldPair>
      <CandidateChips
        control={control}
        name="amountCents"
        label="Also found"
        candidates={candidates.amountsCents.map(formatPlainAmount)}
        formatCandidate={(amount) => getCurrencySymbol(currency) + amount}
      />
      <CandidateChips
        control={control}
        name="docDate"
        label="Other dates"
        candidates={candidates.dates}
        formatCandidate={formatDate}
      />
    </>
  );
}
