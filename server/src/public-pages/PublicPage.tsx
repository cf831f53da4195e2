import type { ReactElement, ReactNode } from 'react';

import { STYLESHEET } from './stylesheet';
import { THEME_COLORS } from '../themeColors';

interface PublicPageProps {
  /** The browser tab's title. The page brings its own `h1`. */
  title: string;
  children: ReactNode;
}

function Logo(): ReactElement {
  return (
    <svg width="36" height="36" viewBox="0 0 100 100" fill={THEME_COLORS.onPrimary} aria-hidden>
      <circle cx="50" cy="50" r="50" fill={THEME_COLORS.primary} />
      <path
        d="M22 62 50 34l28 28"
        fill="none"
        stroke={THEME_COLORS.onPrimary}
        strokeWidth="9"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <path d="M63 47V34a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v21z" />
      <circle cx="50" cy="60" r="6" />
    </svg>
  );
}

/** The document around every page that opens in a browser. Its only subresources are the fonts. */
export function PublicPage({ title, children }: PublicPageProps): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>{`${title} · Gable`}</title>
        <link rel="icon" href="data:," />
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <header>
          <Logo />
          Gable
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}
