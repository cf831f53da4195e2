import type { DocumentType } from '@gable/domain';

import type { Appearance } from '../styles/appearance';

export const DOCUMENT_APPEARANCES: Record<DocumentType, Appearance> = {
  receipt: { icon: 'receipt-text-outline', tone: 'success' },
  work_order: { icon: 'clipboard-text-outline', tone: 'orange' },
  warranty: { icon: 'shield-check-outline', tone: 'warning' },
  insurance: { icon: 'umbrella-outline', tone: 'purple' },
  manual: { icon: 'book-open-outline', tone: 'info' },
  deed: { icon: 'file-certificate-outline', tone: 'accent' },
  other: { icon: 'file-document-outline', tone: 'muted' },
  photo: { icon: 'image-outline', tone: 'muted' },
};
