import { open, rm } from 'node:fs/promises';
import writeXlsxFile from 'write-excel-file/node';
import type { HouseholdRowWithCode } from './schemas.ts';

const columnTitles = ['동', '호', '층', '등록코드'];

// The text format keeps leading zeros even after the cell is edited.
function createTextCell(value: string) {
  return { value, type: String, format: '@' };
}

function buildWorkbook(rows: HouseholdRowWithCode[]): Promise<Buffer> {
  return writeXlsxFile(
    [
      columnTitles.map(value => ({ value, fontWeight: 'bold' as const })),
      ...rows.map(row => [
        createTextCell(row.building),
        createTextCell(row.unit),
        row.floor,
        createTextCell(row.registrationCode),
      ]),
    ],
    {
      sheet: '등록코드',
      stickyRowsCount: 1,
      columns: columnTitles.map(() => ({ width: 14 })),
    },
  ).toBuffer();
}

/** Resolves when the bytes are on disk. Rejects if filePath exists, since it can hold the only copy of other codes. */
export async function writeCodeFile(
  filePath: string,
  rows: HouseholdRowWithCode[],
): Promise<void> {
  const bytes = await buildWorkbook(rows);
  const file = await open(filePath, 'wx', 0o600);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } catch (error) {
    await rm(filePath);
    throw error;
  } finally {
    await file.close();
  }
}
