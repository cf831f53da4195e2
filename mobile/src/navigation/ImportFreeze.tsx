import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';

import type { RouteParams } from './routes';

/** Suspends the screens under an import, which would sort their lists again for each saved chunk. */
export function ImportFreeze({ children }: { children: ReactNode }): ReactElement {
  const isFrozen = useNavigationState<Pick<RouteParams, 'CsvImport'>, boolean>(({ routes }) =>
    routes.some((route) => route.name === 'CsvImport' && route.params?.hasStartedSaving),
  );
  return <Freeze freeze={isFrozen}>{children}</Freeze>;
}
