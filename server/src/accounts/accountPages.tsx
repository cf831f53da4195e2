import {
  buildSignInAppUrl,
  INVITES_APP_URL,
  MAGIC_LINK_LIFETIME_MINUTES,
  PRIVACY_SECTIONS,
} from '@gable/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { findLinkByToken } from '../auth/magicLinks';
import { MessagePage } from '../public-pages/MessagePage';
import { PublicPage } from '../public-pages/PublicPage';
import { sendPublicPage } from '../public-pages/sendPublicPage';
import type { Server, ServerContext } from '../serverContext';

const PHONE_ICON_PATH =
  'M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zm3 16h2';
const ENVELOPE_ICON_PATH = 'M3 5h18v14H3zm0 1 9 7 9-7';

function SignInPage({ token }: { token: string }): ReactElement {
  return (
    <MessagePage
      iconPath={PHONE_ICON_PATH}
      title="Continue in the app"
      message="If Gable is on another device, enter the code from the email there instead."
    >
      <a className="button" href={buildSignInAppUrl(token)}>
        Open Gable
      </a>
    </MessagePage>
  );
}

function ExpiredLinkPage(): ReactElement {
  return (
    <MessagePage
      iconPath={ENVELOPE_ICON_PATH}
      title="This link has expired"
      message={`A link works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. Ask for a new one in the app.`}
    />
  );
}

function JoinPage(): ReactElement {
  return (
    <MessagePage
      iconPath={ENVELOPE_ICON_PATH}
      title="Your invite is in the app"
      message="Install Gable on your phone, and sign in with the address that got the invite. It’s waiting under Homes and cars."
    >
      <a className="button" href={INVITES_APP_URL}>
        Open Gable
      </a>
    </MessagePage>
  );
}

function PrivacyPage(): ReactElement {
  return (
    <PublicPage title="Privacy">
      <h1>Privacy</h1>
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <section key={title}>
          <h2>{title}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </section>
      ))}
    </PublicPage>
  );
}

export function registerAccountPages(server: Server, { db }: ServerContext): void {
  // Mail scanners fetch links before the recipient does, so this route consumes nothing.
  server.get(
    '/sign-in',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Get the page of an emailed sign-in link, which opens the app',
        produces: ['text/html'],
        querystring: z.object({ token: z.string().default('') }),
      },
    },
    async ({ query: { token } }, reply) =>
      (await findLinkByToken(db, token))
        ? sendPublicPage(reply, <SignInPage token={token} />)
        : sendPublicPage(reply.status(410), <ExpiredLinkPage />),
  );

  server.get(
    '/join',
    {
      config: { isPublic: true },
      schema: { summary: 'Get the page of an emailed invite', produces: ['text/html'] },
    },
    (_request, reply) => sendPublicPage(reply, <JoinPage />),
  );

  server.get(
    '/privacy',
    {
      config: { isPublic: true },
      schema: { summary: 'Get the privacy page', produces: ['text/html'] },
    },
    (_request, reply) => sendPublicPage(reply, <PrivacyPage />),
  );
}
