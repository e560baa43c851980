import { randomBytes } from 'node:crypto';
import {
  buildDatabaseUrl,
  executeMaintenanceQuery,
} from './developmentDatabase.ts';

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function createDatabaseFromTemplate(
  templateName: string,
): Promise<TestDatabase> {
  const name = `maru_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceQuery(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: async () => {
      await executeMaintenanceQuery(`drop database ${name} with (force)`);
    },
  };
}

export function createEmptyDatabase(): Promise<TestDatabase> {
  return createDatabaseFromTemplate('template0');
}

export function createMigratedDatabase(): Promise<TestDatabase> {
  const templateName = process.env.MARU_TEMPLATE_DATABASE;
  if (!templateName) {
    throw new Error(
      'MARU_TEMPLATE_DATABASE is not set; createTemplateDatabase must run first',
    );
  }
  return createDatabaseFromTemplate(templateName);
}
