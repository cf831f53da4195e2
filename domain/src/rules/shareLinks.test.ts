import { expect, it } from 'vitest';

import { resolveShareLink } from './shareLinks';

const sharedProject = { shareToken: 'old', shareExpires: '2025-03-31T12:00:00.000Z' };

function resolveAt(project, now) {
  return resolveShareLink(project, { now, newToken: 'new', publicUrl: 'https://gable.test' });
}

it('creates a link that expires after 30 days', () => {
  expect(resolveAt({ shareToken: null, shareExpires: null }, '2025-03-01T12:00:00.000Z')).toEqual({
    url: 'https://gable.test/share/new',
    token: 'new',
    expiresAt: '2025-03-31T12:00:00.000Z',
  });
});

it('keeps a link and its expiry until its last millisecond', () => {
  expect(resolveAt(sharedProject, '2025-03-31T11:59:59.999Z')).toMatchObject({
    token: 'old',
    expiresAt: '2025-03-31T12:00:00.000Z',
  });
});

it('replaces a link from the moment that it expires', () => {
  expect(resolveAt(sharedProject, '2025-03-31T12:00:00.000Z').token).toBe('new');
});
