import { existsSync } from 'node:fs';
import { z } from 'zod';

const operatorEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SERVER_SECRET: z.string().min(32),
});

const serverEnvironmentSchema = operatorEnvironmentSchema.extend({
  HOST: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65535),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  WORKER_CONCURRENCY: z.coerce.number().int().min(2).default(10),
  VISITOR_IMAGE_RETENTION_DAYS: z.coerce.number().int().min(1).default(30),
});

const gatewayTimeoutMs = 10_000;

export type OperatorConfig = ReturnType<typeof parseOperatorConfig>;
export type Config = ReturnType<typeof parseConfig>;

/** Adds the variables in server/.env to process.env, without overriding any. */
export function loadEnvironmentFile(): void {
  const fileUrl = new URL('../.env', import.meta.url);
  if (existsSync(fileUrl)) {
    process.loadEnvFile(fileUrl);
  }
}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  // A blank variable counts as unset, because z.coerce.number() would read it as 0.
  const variables = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseOperatorConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(operatorEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    serverSecret: variables.SERVER_SECRET,
    gatewayTimeoutMs,
  };
}

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    ...parseOperatorConfig(environment),
    host: variables.HOST,
    port: variables.PORT,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    workerConcurrency: variables.WORKER_CONCURRENCY,
    visitorImageRetentionDays: variables.VISITOR_IMAGE_RETENTION_DAYS,
  };
}
