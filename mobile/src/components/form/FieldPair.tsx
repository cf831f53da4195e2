import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '../../styles/theme';
import { Columns } from '../layout/Columns';

/** Two short fields side by side, or stacked on a narrow screen. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <Columns gap={SPACING.md} minScreenWidth={356}>
      {children}
    </Columns>
  );
}
