import type { ReactElement, ReactNode } from 'react';

import { PublicPage } from './PublicPage';

interface MessagePageProps {
  /** The outline of an icon on a 24 by 24 grid, as SVG path data. */
  iconPath?: string;
  title: string;
  message: string;
  /** What to do next, such as a link with the class `button`. */
  children?: ReactNode;
}

/** A public page with one centred message. */
export function MessagePage({
  iconPath,
  title,
  message,
  children,
}: MessagePageProps): ReactElement {
  return (
    <PublicPage title={title}>
      <section className="message">
        {iconPath && (
          <svg width="96" height="96" viewBox="0 0 24 24" aria-hidden>
            <path
              d={iconPath}
              fill="none"
              stroke="currentColor"
              strokeWidth="2"
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </svg>
        )}
        <h1>{title}</h1>
        <p className="muted">{message}</p>
        {children}
      </section>
    </PublicPage>
  );
}
