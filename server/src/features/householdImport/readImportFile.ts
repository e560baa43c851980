import { readFile, stat } from 'node:fs/promises';
import { ValidationError } from '../../errors.ts';
import { parseCsvRows } from './csvFormat.ts';
import { assertFileSizeAllowed } from './limits.ts';
import { parseSheets, type HouseholdImportFile } from './parseSheets.ts';
import { parseXlsxSheets } from './xlsxFormat.ts';

export async function readImportFile(
  filePath: string,
  encoding: string,
): Promise<HouseholdImportFile> {
  const isXlsx = /\.xlsx$/i.test(filePath);
  if (!isXlsx && !/\.(csv|tsv|txt)$/i.test(filePath)) {
    throw new ValidationError(
      'invalid_value',
      `${filePath} has an unsupported extension; save it as .xlsx or .csv`,
    );
  }
  assertFileSizeAllowed((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  return parseSheets(
    isXlsx
      ? await parseXlsxSheets(bytes)
      : [{ rows: parseCsvRows(bytes, encoding) }],
  );
}
