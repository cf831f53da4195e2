import type { DocumentType } from '@gable/domain';

import type { LabeledOption } from './options';
import type { UploadProgress } from '../hooks/document-files/useUploadProgress';
import type { Appearance } from '../styles/appearance';

/** The types that the Docs tab lists, in its order, with their headings. */
export const DOCUMENT_GROUPS: LabeledOption<DocumentType>[] = [
  { value: 'receipt', label: 'Receipts' },
  { value: 'work_order', label: 'Work orders' },
  { value: 'warranty', label: 'Warranties' },
  { value: 'insurance', label: 'Insurance' },
  { value: 'manual', label: 'Manuals' },
  { value: 'deed', label: 'Deeds' },
  { value: 'other', label: 'Other' },
];

export function describeUpload({
  status,
  uploadedCount,
  totalCount,
}: UploadProgress): Appearance & { text: string } {
  switch (status) {
    case 'failed':
      return { icon: 'cloud-alert-outline', tone: 'danger', text: 'Upload failed' };
    case 'waiting':
      return { icon: 'cloud-clock-outline', tone: 'muted', text: 'Waiting to upload' };
    case 'uploading': {
      const text = totalCount > 1 ? `Uploading ${uploadedCount + 1} of ${totalCount}` : 'Uploading';
      return { icon: 'cloud-upload-outline', tone: 'muted', text };
    }
  }
}
