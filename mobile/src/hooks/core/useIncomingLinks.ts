import { useEffect, useEffectEvent } from 'react';

import { useServices } from './contexts';

/**
 * Calls `onLink` with the URL that launched the app, and with each later one. Use it in a component
 * that stays mounted, such as `SessionNavigator`: every mount reads the launch URL again.
 */
export function useIncomingLinks(onLink: (url: string) => void): void {
  const { links, reportError } = useServices();
  const handleUrl = useEffectEvent((url: string | null) => {
    if (url !== null) onLink(url);
  });

  useEffect(() => {
    links.getInitialUrl().then((url) => handleUrl(url), reportError);
    return links.subscribeToUrls((url) => handleUrl(url));
  }, [links, reportError]);
}
