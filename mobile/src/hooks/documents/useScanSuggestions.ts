import {
  buildOcrText,
  type CalendarDate,
  extractReceiptFields,
  type ReceiptFields,
} from '@gable/domain';
import { useMemo } from 'react';

import type { DraftPage } from './useDraftPages';
import { formatAmountInput } from '../../utils/formValues';
import { useHome } from '../core/useOpenHome';

export interface ScanSuggestions {
  /** As the form's fields hold them. */
  values: { vendor: string | null; amountCents: string; docDate: CalendarDate | null };
  candidates: ReceiptFields['candidates'];
}

/** What the newly scanned pages suggest for the vendor, amount and date. */
export function useScanSuggestions(pages: DraftPage[]): ScanSuggestions {
  const countryCode = useHome().country;
  return useMemo(() => {
    const pageLines = pages.flatMap(({ scan }) => (scan ? [scan.lines] : []));
    // Frames are comparable only within one page.
    const lines =
      pageLines.length === 1
        ? pageLines.flat()
        : pageLines.map((page) => ({ text: buildOcrText(page) }));
    const { vendor, amountCents, date, candidates } = extractReceiptFields(lines, { countryCode });
    return {
      values: { vendor, amountCents: formatAmountInput(amountCents), docDate: date },
      candidates,
    };
  }, [countryCode, pages]);
}
