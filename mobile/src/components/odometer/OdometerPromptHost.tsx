import { type ReactElement, type ReactNode, useState } from 'react';

import { OdometerDialog } from './OdometerDialog';
import { type OdometerPrompt, OdometerPromptContext } from '../../hooks/odometer/useOdometerPrompt';

/** Owns the odometer dialog, so that it outlives the recycled list row that opened it. */
export function OdometerPromptHost({ children }: { children: ReactNode }): ReactElement {
  const [prompt, setPrompt] = useState<OdometerPrompt | null>(null);
  return (
    <OdometerPromptContext value={setPrompt}>
      {children}
      {prompt && <OdometerDialog {...prompt} onClose={() => setPrompt(null)} />}
    </OdometerPromptContext>
  );
}
