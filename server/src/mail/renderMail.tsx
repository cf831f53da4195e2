import { joinParts } from '@gable/domain';
import type { CSSProperties, ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import type { MailMessage } from './mailer';
import { THEME_COLORS } from '../themeColors';

interface MailContent {
  subject: string;
  introduction: string;
  action: { label: string; url: string };
  instructions: string;
  code?: string;
  footnote: string;
}

/** Inline, because many mail clients drop style sheets. */
const STYLES = {
  body: {
    margin: 0,
    padding: 16,
    backgroundColor: THEME_COLORS.mutedTint,
    color: THEME_COLORS.text,
    font: '16px/24px Inter, -apple-system, "Segoe UI", Roboto, Arial, sans-serif',
  },
  card: {
    maxWidth: 480,
    margin: '0 auto',
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: THEME_COLORS.surface,
  },
  brand: {
    padding: '16px 24px',
    backgroundColor: THEME_COLORS.primary,
    color: THEME_COLORS.onPrimary,
    fontSize: 20,
    fontWeight: 700,
  },
  content: { padding: 24, overflowWrap: 'break-word' },
  heading: { margin: 0, fontSize: 24, lineHeight: '30px' },
  button: {
    display: 'block',
    padding: 12,
    borderRadius: 12,
    backgroundColor: THEME_COLORS.primary,
    color: THEME_COLORS.onPrimary,
    fontWeight: 600,
    textAlign: 'center',
    textDecoration: 'none',
  },
  code: {
    padding: 16,
    borderRadius: 12,
    backgroundColor: THEME_COLORS.accentTint,
    color: THEME_COLORS.accent,
    fontSize: 32,
    fontWeight: 700,
    letterSpacing: 6,
    textAlign: 'center',
  },
  footnote: { margin: 0, color: THEME_COLORS.muted, fontSize: 14, lineHeight: '20px' },
} satisfies Record<string, CSSProperties>;

function MailDocument(content: MailContent): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{content.subject}</title>
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.card}>
          <div style={STYLES.brand}>Gable</div>
          <div style={STYLES.content}>
            <h1 style={STYLES.heading}>{content.subject}</h1>
            <p>{content.introduction}</p>
            <a href={content.action.url} style={STYLES.button}>
              {content.action.label}
            </a>
            <p>{content.instructions}</p>
            {content.code && <p style={STYLES.code}>{content.code}</p>}
            <p style={STYLES.footnote}>{content.footnote}</p>
          </div>
        </div>
      </body>
    </html>
  );
}

/** Builds the text and HTML parts from the same content. */
export function renderMail(to: string, content: MailContent): MailMessage {
  const { subject, introduction, action, instructions, code, footnote } = content;
  return {
    to,
    subject,
    text: joinParts(
      [introduction, `${action.label}:\n${action.url}`, instructions, code, footnote],
      '\n\n',
    ),
    html: `<!doctype html>${renderToStaticMarkup(<MailDocument {...content} />)}`,
  };
}
