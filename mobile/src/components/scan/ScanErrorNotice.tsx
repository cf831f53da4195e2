import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

export function ScanErrorNotice({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : <Notice icon="alert-circle" tone="danger" message={message} />;
}
