import type { HomeFields } from '@gable/domain';
import { createContext } from 'react';

import { useRequiredContext } from '../core/contexts';

export interface OdometerPrompt {
  car: HomeFields;
  title: string;
  message: string;
  saveLabel: string;
  /** The dialog stays open and shows the error when this rejects. */
  onSave: (odometer: number) => Promise<void>;
}

type OpenPrompt = (prompt: OdometerPrompt) => void;

export const OdometerPromptContext = createContext<OpenPrompt | null>(null);

/** Returns the function that opens a dialog asking for a car's reading. */
export function useOdometerPrompt(): OpenPrompt {
  return useRequiredContext(OdometerPromptContext, 'OdometerPromptContext');
}
