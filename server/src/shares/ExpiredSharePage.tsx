import { SHARE_LINK_DAYS } from '@gable/domain';
import type { ReactElement } from 'react';

import { MessagePage } from '../public-pages/MessagePage';

const CLOCK_ICON_PATH = 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18M12 7.5V12l3 2';

/** The same for an expired, revoked and unknown token, so that it reveals nothing about a project. */
export function ExpiredSharePage(): ReactElement {
  return (
    <MessagePage
      iconPath={CLOCK_ICON_PATH}
      title="This link has expired"
      message={`A project link works for up to ${SHARE_LINK_DAYS} days. Ask the person who sent it to share the project again.`}
    />
  );
}
