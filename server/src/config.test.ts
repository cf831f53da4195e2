import { expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/gable',
  PUBLIC_URL: 'https://gable.example/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'gable@example.com',
  STORAGE_DIRECTORY: 'storage',
};

it.each(Object.keys(ENVIRONMENT))('requires %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://gable.example');
});

it.each([
  [undefined, 'loopback'],
  ['false', false],
  ['true', true],
  ['127.0.0.1', '127.0.0.1'],
])('reads TRUST_PROXY %s as %s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});
