import { expect, test } from 'vitest';
import { loadConfig } from '../../config';
import { TEST_ENVIRONMENT } from '../helpers/test-app';

test.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'AUTH_SECRET',
])('%s has no default', variableName => {
  expect(() =>
    loadConfig({ ...TEST_ENVIRONMENT, [variableName]: undefined }),
  ).toThrow(variableName);
});

test('an invalid value is reported by its variable name', () => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, PORT: 'eighty' })).toThrow(
    'PORT',
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    PUBLIC_URL: 'https://cityvane.test/api/',
  });

  expect(config.PUBLIC_URL).toBe('https://cityvane.test/api');
});
