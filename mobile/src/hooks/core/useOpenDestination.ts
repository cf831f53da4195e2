import { useDestinationStore } from './contexts';
import type { Destination } from '../../stores/destinationStore';

/** Returns the function that opens a destination, after switching to its home if needed. */
export function useOpenDestination(): (destination: Destination) => void {
  const destinationStore = useDestinationStore();
  return (destination) => destinationStore.setState({ destination });
}
