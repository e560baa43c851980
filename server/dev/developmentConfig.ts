import { parseConfig, type Config } from '../src/config.ts';
import { getDevelopmentDatabaseUrl } from '../test/support/developmentDatabase.ts';

export function createDevelopmentConfig(): Config {
  return parseConfig({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '4000',
    SERVER_SECRET: 'development-only-secret-0123456789abcdef',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@maru.example',
    TRUSTED_PROXY_COUNT: '0',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
}

export function getGatewayControlPort(config: Config): number {
  return config.port + 1;
}
