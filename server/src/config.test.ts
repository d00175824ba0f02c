import { expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/dinbahi',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Dinbahi <no-reply@example.com>',
};

it('trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT).TRUSTED_PROXY_COUNT).toBe(0);
});

it.each([undefined, ''])('names a required variable whose value is %j', (value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, SMTP_URL: value })).toThrow(/^SMTP_URL is not set$/);
});

it('names an invalid variable without printing its value', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, DATABASE_URL: 'mysql://root:secret@host' })).toThrow(
    new Error('DATABASE_URL is invalid (expected a postgres:// URL)'),
  );
});

it.each(['Dinbahi', 'Dinbahi <no-reply@>', 'a@example.com, b@example.com'])(
  'rejects MAIL_FROM=%s',
  (value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, MAIL_FROM: value })).toThrow(
      /^MAIL_FROM is invalid/,
    );
  },
);

it.each(['dinbahi@localhost', '"Agrawal, Anil" <anil@example.com>', 'दिनबही <a@example.com>'])(
  'accepts MAIL_FROM=%s',
  (value) => {
    expect(parseConfig({ ...ENVIRONMENT, MAIL_FROM: value }).MAIL_FROM).toBe(value);
  },
);

it("defaults PRIVACY_CONTACT_EMAIL to MAIL_FROM's address", () => {
  expect(parseConfig(ENVIRONMENT).PRIVACY_CONTACT_EMAIL).toBe('no-reply@example.com');
});

it('uses PRIVACY_CONTACT_EMAIL when it is set', () => {
  const config = parseConfig({ ...ENVIRONMENT, PRIVACY_CONTACT_EMAIL: 'help@example.com' });

  expect(config.PRIVACY_CONTACT_EMAIL).toBe('help@example.com');
});

it('rejects markup in PRIVACY_CONTACT_EMAIL', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PRIVACY_CONTACT_EMAIL: '<b>@example.com' })).toThrow(
    /^PRIVACY_CONTACT_EMAIL is invalid/,
  );
});
