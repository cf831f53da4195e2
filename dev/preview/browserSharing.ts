import type { Sharing } from '@gable/mobile/src/services/device/sharing';

/** A shared file becomes a download, and a shared link opens in a new tab. */
export const browserSharing: Sharing = {
  shareFile: ({ uri, name }) => {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = name;
    anchor.click();
    return Promise.resolve();
  },
  shareLink: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
};
