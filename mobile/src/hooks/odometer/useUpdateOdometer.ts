import { useOdometerPrompt } from './useOdometerPrompt';
import { useHome } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';

/** Returns the function that asks for the open car's reading and saves it. */
export function useUpdateOdometer(): () => void {
  const car = useHome();
  const saveEdits = useSaveEdits();
  const openPrompt = useOdometerPrompt();

  return () =>
    openPrompt({
      car,
      title: 'Update odometer',
      message: 'The reading decides which tasks are due by mileage.',
      saveLabel: 'Save',
      onSave: (odometer) => saveEdits([{ type: 'updateHome', fields: { odometer } }]),
    });
}
