import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { parseConfig, parseOperatorConfig } from '../../src/config.ts';

const operatorVariables = {
  DATABASE_URL: 'postgres://localhost/maru',
  SERVER_SECRET: randomUUID(),
};
const requiredVariables = {
  ...operatorVariables,
  HOST: '127.0.0.1',
  PORT: '4000',
  SMTP_URL: 'smtps://mail.maru.example',
  MAIL_FROM: 'Maru <no-reply@maru.example>',
  TRUSTED_PROXY_COUNT: '1',
};

describe('parseConfig', () => {
  it('converts numeric variables', () => {
    expect(parseConfig(requiredVariables)).toMatchObject({
      port: 4000,
      trustedProxyCount: 1,
    });
  });

  describe.each([
    ['missing', undefined],
    ['empty', ''],
    ['blank', ' '],
  ])('when a variable is %s', (_description, value) => {
    it.each(Object.keys(requiredVariables))('requires %s', variableName => {
      expect(() =>
        parseConfig({ ...requiredVariables, [variableName]: value }),
      ).toThrow(variableName);
    });

    it.each([
      ['LOG_LEVEL', { logLevel: 'info' }],
      ['DATABASE_POOL_SIZE', { databasePoolSize: 10 }],
      ['WORKER_CONCURRENCY', { workerConcurrency: 10 }],
      ['VISITOR_IMAGE_RETENTION_DAYS', { visitorImageRetentionDays: 30 }],
    ])('uses the default of %s', (variableName, expectedConfig) => {
      expect(
        parseConfig({ ...requiredVariables, [variableName]: value }),
      ).toMatchObject(expectedConfig);
    });
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/maru'],
    ['SERVER_SECRET', 'a'.repeat(31)],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['SMTP_URL', 'https://mail.maru.example'],
    ['MAIL_FROM', 'Maru'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['TRUSTED_PROXY_COUNT', '-1'],
    ['LOG_LEVEL', 'verbose'],
    ['DATABASE_POOL_SIZE', '1'],
    ['WORKER_CONCURRENCY', '2.5'],
    ['VISITOR_IMAGE_RETENTION_DAYS', '0'],
  ])('rejects %s=%s', (variableName, value) => {
    expect(() =>
      parseConfig({ ...requiredVariables, [variableName]: value }),
    ).toThrow(variableName);
  });

  it.each(['DATABASE_URL', 'SERVER_SECRET', 'SMTP_URL'])(
    'omits the value of an invalid %s from the error',
    variableName => {
      const secret = randomUUID().slice(0, 20);

      expect(() =>
        parseConfig({ ...requiredVariables, [variableName]: secret }),
      ).toThrow(
        expect.objectContaining({
          message: expect.not.stringContaining(secret),
        }),
      );
    },
  );
});

describe('parseOperatorConfig', () => {
  it('needs only DATABASE_URL and SERVER_SECRET', () => {
    expect(parseOperatorConfig(operatorVariables)).toMatchObject({
      databaseUrl: 'postgres://localhost/maru',
      gatewayTimeoutMs: 10_000,
    });
  });
});
