import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { writeCodeFile } from '../../src/features/householdImport/writeCodeFile.ts';
import { households } from '../../src/features/households/tables.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  createComplex,
  createResident,
  createUser,
} from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { getOutputField, runComplexCommand } from './support/runCommand.ts';
import {
  createTemporaryDirectory,
  writeTemporaryFile,
} from './support/temporaryFiles.ts';

const environment = useTestEnvironment();

async function importLines(complex, lines, options = []) {
  const filePath = await writeTemporaryFile(
    'roster.csv',
    ['동,호,층,등록코드,비고', ...lines].join('\n'),
  );
  return runComplexCommand(environment, 'import-households', complex, [
    filePath,
    ...options,
  ]);
}

function selectHouseholds(complex) {
  return environment.db
    .select()
    .from(households)
    .where(eq(households.complexId, complex.id));
}

async function linkNewUser(complex, unit, registrationCode) {
  const { apiClient } = await createUser(environment);
  return apiClient
    .post('/households/link')
    .send({ complexId: complex.id, building: '101', unit, registrationCode });
}

describe('a first import', () => {
  it('stores the code that the file gives', async () => {
    const complex = await createComplex(environment);

    await importLines(complex, ['101동,1203호,12층,12345']);

    const response = await linkNewUser(complex, '1203', '012345');
    expect(response.body.membership.role).toBe('head');
  });

  it('prints a summary that names the ignored columns', async () => {
    const complex = await createComplex(environment);

    const { stdout } = await importLines(complex, ['101,1203,12,123456']);

    expect(stdout.split('\n')).toEqual([
      'Buildings in the file: 101',
      'New households: 1',
      'Codes from the file: 1',
      'Codes generated: 0',
      'Existing households: 0',
      'Ignored columns: 비고',
    ]);
  });

  it('stores 12,000 households', async () => {
    const complex = await createComplex(environment);

    await importLines(
      complex,
      Array.from({ length: 12_000 }, (_, index) => `101,${index + 1},1`),
    );

    expect(await selectHouseholds(complex)).toHaveLength(12_000);
  });

  it('generates codes once when it runs twice at the same time', async () => {
    const complex = await createComplex(environment);

    const results = await Promise.all([
      importLines(complex, ['101,1203,12']),
      importLines(complex, ['101,1203,12']),
    ]);

    const generatedCounts = results.map(({ stdout }) =>
      getOutputField(stdout, 'Codes generated'),
    );
    expect(generatedCounts.sort()).toEqual(['0', '1']);
  });

  it('saves nothing with --dry-run', async () => {
    const complex = await createComplex(environment);
    const directory = await createTemporaryDirectory();

    const { stdout } = await importLines(
      complex,
      ['101,1203,12'],
      ['--dry-run', `--output=${directory}/codes.xlsx`],
    );

    expect(stdout).toContain('New households: 1');
    expect(await selectHouseholds(complex)).toEqual([]);
    expect(await readdir(directory)).toEqual([]);
  });

  it('saves nothing if rows are invalid, and lists each of them', async () => {
    const complex = await createComplex(environment);

    const { exitCode, stderr } = await importLines(complex, [
      '101,1,0',
      '101,2,1',
      '101,2,1',
    ]);

    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([
      'row 2: floor "0": Must be B20 to B1, or 1 to 200',
      'row 4: Duplicate of row 3 (building 101, unit 2)',
      'error: Nothing was imported. Invalid rows: 2',
    ]);
    expect(await selectHouseholds(complex)).toEqual([]);
  });
});

describe('the code file', () => {
  it('lists only the households whose code was generated', async () => {
    const complex = await createComplex(environment);

    const { stdout } = await importLines(complex, [
      '101,1,1,123456',
      '101,2,1',
    ]);

    expect(await readSheet(getOutputField(stdout, 'Code file'))).toEqual([
      ['동', '호', '층', '등록코드'],
      ['101', '2', 1, expect.stringMatching(/^\d{6}$/)],
    ]);
  });

  it('keeps Hangul and leading zeros', async () => {
    const filePath = path.join(await createTemporaryDirectory(), 'codes.xlsx');

    await writeCodeFile(filePath, [
      { building: '가', unit: 'B1', floor: -1, registrationCode: '001234' },
    ]);

    expect((await readSheet(filePath))[1]).toEqual(['가', 'B1', -1, '001234']);
  });

  it('has mode 0600', async () => {
    const complex = await createComplex(environment);

    const { stdout } = await importLines(complex, ['101,1203,12']);

    const { mode } = await stat(getOutputField(stdout, 'Code file'));
    expect(mode & 0o777).toBe(0o600);
  });

  it('never replaces an existing file', async () => {
    const complex = await createComplex(environment);
    const filePath = await writeTemporaryFile('codes.xlsx', 'earlier codes');

    const { stderr } = await importLines(
      complex,
      ['101,1203,12'],
      ['--output', filePath],
    );

    expect(stderr).toContain('file already exists');
    expect(await readFile(filePath, 'utf8')).toBe('earlier codes');
  });

  it('rolls the import back if it cannot be written', async () => {
    const complex = await createComplex(environment);
    const directory = await createTemporaryDirectory();

    const { stderr } = await importLines(
      complex,
      ['101,1203,12'],
      [`--output=${directory}/missing/codes.xlsx`],
    );

    expect(stderr).toContain('the code file cannot be written');
    expect(await selectHouseholds(complex)).toEqual([]);
  });
});

describe('a repeated import', () => {
  it.each(['101,1201,12,', '101,1201,12,000000'])(
    'of %s leaves an occupied household unchanged',
    async line => {
      const { complex } = await createResident(environment);
      const householdsBefore = await selectHouseholds(complex);

      const { stdout } = await importLines(complex, [line]);

      expect(stdout).toContain('Existing households: 1');
      expect(await selectHouseholds(complex)).toEqual(householdsBefore);
    },
  );

  it('does not restore a code that a move-out revoked', async () => {
    const { complex, household, apiClient } = await createResident(environment);
    const { registrationCode } = household;
    await getSuccessBody(
      apiClient.post('/households/leave').send({ confirmMoveOut: true }),
    );

    const { stdout } = await importLines(complex, [
      `101,1201,12,${registrationCode}`,
    ]);

    const response = await linkNewUser(complex, '1201', registrationCode);
    expect(stdout).toContain('need a new code from a manager: 1');
    expect(response.body.code).toBe('invalid_registration_code');
  });

  it('corrects a floor', async () => {
    const complex = await createComplex(environment);
    await importLines(complex, ['101,B101,1']);

    await importLines(complex, ['101,B101,지하1층']);

    expect(await selectHouseholds(complex)).toMatchObject([{ floor: -1 }]);
  });

  it('keeps a household that the file omits', async () => {
    const complex = await createComplex(environment);
    await importLines(complex, ['101,101,1']);

    await importLines(complex, ['102,101,1']);

    expect(await selectHouseholds(complex)).toHaveLength(2);
  });
});
