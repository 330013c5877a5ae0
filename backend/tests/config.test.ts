import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/dermafolio',
  JWT_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'sign-in@example.com',
  PHOTO_DIRECTORY: 'photos',
};

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named in the error', (variableName) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [variableName]: undefined })).toThrow(variableName);
});

test('a JWT_SECRET below 32 characters is refused', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, JWT_SECRET: 'a'.repeat(31) })).toThrow('JWT_SECRET');
});

test('by default the server listens on loopback and trusts no proxy or origin', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0, CORS_ORIGINS: [] });
});
