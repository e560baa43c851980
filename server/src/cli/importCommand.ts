import path from 'node:path';
import type { Command } from 'commander';
import { DateTime } from 'luxon';
import { importHouseholds } from '../features/householdImport/importHouseholds.ts';
import type { HouseholdImportFile } from '../features/householdImport/parseSheets.ts';
import type { ImportPlan } from '../features/householdImport/planImport.ts';
import { readImportFile } from '../features/householdImport/readImportFile.ts';
import {
  codeFilePathSchema,
  encodingSchema,
} from '../features/householdImport/schemas.ts';
import { runWithDependencies, type CliContext } from './context.ts';
import { formatSingleLine } from './formatError.ts';
import { createComplexOption, createOption } from './options.ts';

interface ImportOptions {
  complex: string;
  dryRun: boolean;
  encoding: string;
  output?: string;
}

function buildDefaultCodeFilePath(importFilePath: string, now: Date): string {
  const { dir, name } = path.parse(importFilePath);
  const timestamp = DateTime.fromJSDate(now).toFormat('yyyyMMdd-HHmmss');
  return path.join(dir, `${name}-codes-${timestamp}.xlsx`);
}

function formatSummary(file: HouseholdImportFile, plan: ImportPlan): string {
  const providedCodeCount = plan.newRowsWithCode.length;
  const generatedCodeCount = plan.newRowsWithoutCode.length;
  const buildings = new Set(file.rows.map(row => row.building));
  const optionalFields = {
    'Floors changed': plan.floorChanges.length,
    'Codes ignored because the household has another': plan.differingCodeCount,
    'Moved-out households that need a new code from a manager':
      plan.revokedCodeCount,
    'Households kept although the file omits them': plan.unlistedCount,
    'Ignored columns': file.ignoredColumnTitles.join(', '),
    'Ignored sheets': file.ignoredSheetNames.join(', '),
  };
  return [
    `Buildings in the file: ${[...buildings].join(', ')}`,
    `New households: ${providedCodeCount + generatedCodeCount}`,
    `Codes from the file: ${providedCodeCount}`,
    `Codes generated: ${generatedCodeCount}`,
    `Existing households: ${plan.existingCount}`,
    ...Object.entries(optionalFields)
      .filter(([, value]) => value)
      .map(([label, value]) => formatSingleLine(`${label}: ${value}`)),
  ].join('\n');
}

export function registerImportCommand(
  program: Command,
  context: CliContext,
): void {
  program
    .command('import-households')
    .summary("import households from the office's roster")
    .description(
      'Import households and generate the registration codes that the file lacks. One invalid row prevents the whole import. Existing codes and members never change.',
    )
    .argument(
      '<file>',
      'XLSX or CSV with the columns 동, 호, 층 and optionally 등록코드 (or building, unit, floor, code)',
    )
    .addOption(createComplexOption())
    .option(
      '--dry-run',
      'validate and print the summary, but save nothing',
      false,
    )
    .addOption(
      createOption(
        '--encoding <label>',
        'encoding of a CSV file; Korean Excel saves euc-kr',
        encodingSchema,
      ).default('utf-8'),
    )
    .addOption(
      createOption(
        '--output <file>',
        'new file for the generated codes (default: NAME-codes-TIMESTAMP.xlsx beside the roster)',
        codeFilePathSchema,
      ),
    )
    .action(async (filePath: string, options: ImportOptions) => {
      const file = await readImportFile(filePath, options.encoding);
      const codeFilePath = path.resolve(
        options.output ??
          buildDefaultCodeFilePath(filePath, context.clock.now()),
      );
      const plan = await runWithDependencies(context, dependencies =>
        importHouseholds(dependencies, {
          complexId: options.complex,
          rows: file.rows,
          codeFilePath,
          isDryRun: options.dryRun,
        }),
      );
      context.printLine(formatSummary(file, plan));
      if (options.dryRun) {
        context.printLine('Dry run: nothing was saved.');
      } else if (plan.newRowsWithoutCode.length > 0) {
        context.printLine(`Code file: ${codeFilePath}`);
      }
    });
}
