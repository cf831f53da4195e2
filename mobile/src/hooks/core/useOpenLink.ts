import { useFeedback, useServices } from './contexts';

/** Returns the function that opens a web, phone or mail link outside the app. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const { showSnackbar } = useFeedback();

  return (url) => {
    links.openUrl(url).catch(() => showSnackbar('No app on this phone can open that.'));
  };
}
