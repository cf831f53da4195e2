import { useFeedback, useServices } from './contexts';
import { describeError, isExpectedError } from '../../utils/errorMessages';

/** Returns a function that starts an action from an event handler and shows its failure in a snackbar. */
export function useActionRunner(): (action: () => Promise<unknown>) => void {
  const { reportError } = useServices();
  const { showSnackbar } = useFeedback();

  return (action) => {
    action().catch((error: unknown) => {
      if (!isExpectedError(error)) reportError(error);
      showSnackbar(describeError(error));
    });
  };
}
