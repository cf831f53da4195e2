import type { Links } from '@gable/mobile/src/services/device/deviceServices';

function readLinkFragment(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('link');
}

/** A link reaches the preview in its address's fragment: `#link=gable://…`. */
export const browserLinks: Links = {
  openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  openAppSettings: () => Promise.resolve(),
  getInitialUrl: () => Promise.resolve(readLinkFragment()),
  subscribeToUrls: (listener) => {
    function handleHashChange(): void {
      const url = readLinkFragment();
      if (url !== null) listener(url);
    }
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
