import {
  formatAmount,
  formatCount,
  formatShortDate,
  type HomeDocument,
  joinParts,
  toCalendarDate,
} from '@gable/domain';

import type { IconName } from '../../styles/appearance';
import type { Tone } from '../../styles/theme';
import { describeUpload } from '../../utils/documentLabels';
import { useCurrency } from '../core/useOpenHome';
import { useToday } from '../core/useToday';
import { useUploadProgress } from '../document-files/useUploadProgress';

interface DocumentCaption {
  text: string;
  icon?: IconName;
  tone: Tone;
}

/** The line under a document's title: its upload status, or else the first two of its facts. */
export function useDocumentCaption(document: HomeDocument): DocumentCaption {
  const today = useToday();
  const currency = useCurrency();
  const progress = useUploadProgress(document);
  if (progress) return describeUpload(progress);

  const { expiresOn, docDate, amountCents, pdfKey, createdAt } = document;
  const pageCount = document.pdfPageCount ?? document.pageKeys.length;
  const facts = [
    expiresOn
      ? `${expiresOn < today ? 'Ended' : 'Ends'} ${formatShortDate(expiresOn, today)}`
      : docDate && formatShortDate(docDate, today),
    !expiresOn && amountCents !== null && formatAmount(amountCents, currency),
    pdfKey && 'PDF',
    pageCount > 1 && formatCount(pageCount, 'page'),
  ];
  const addedText = `Added ${formatShortDate(toCalendarDate(new Date(createdAt)), today)}`;
  return { text: joinParts(facts.filter(Boolean).slice(0, 2)) || addedText, tone: 'muted' };
}
