import { createHash } from 'node:crypto';

import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { STYLESHEET } from './stylesheet';

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

/** For a response whose URL holds a token: no script, indexing, caching, framing or referrer. */
export const PUBLIC_PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    "font-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'x-robots-tag': 'noindex, nofollow',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
};

/** Sends `page`, whose root is a `PublicPage`, with the status that `reply` already has. */
export function sendPublicPage(reply: FastifyReply, page: ReactElement): FastifyReply {
  return reply
    .headers(PUBLIC_PAGE_HEADERS)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
