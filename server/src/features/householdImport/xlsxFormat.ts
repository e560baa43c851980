import { unzipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import { DomainError, ValidationError } from '../../errors.ts';
import {
  assertRowCountAllowed,
  assertUncompressedSizeAllowed,
} from './limits.ts';
import type { Sheet } from './schemas.ts';

const rowEndTag = Buffer.from('</row>');

/** read-excel-file has no row limit, and parses an oversized workbook for many seconds. */
function assertWorkbookSizeAllowed(bytes: Buffer): void {
  let uncompressedByteCount = 0;
  const worksheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      uncompressedByteCount += originalSize;
      assertUncompressedSizeAllowed(uncompressedByteCount);
      return name.startsWith('xl/worksheets/');
    },
  });
  const xmlBytes = Buffer.concat(Object.values(worksheets));
  let rowCount = 0;
  let offset = xmlBytes.indexOf(rowEndTag);
  while (offset !== -1) {
    rowCount += 1;
    assertRowCountAllowed(rowCount);
    offset = xmlBytes.indexOf(rowEndTag, offset + 1);
  }
}

function formatCell(value: CellValue | null): string {
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '');
}

export async function parseXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookSizeAllowed(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new ValidationError(
          'invalid_value',
          `File is not a readable XLSX workbook; save it from Excel as .xlsx without a password (${String(error)})`,
        );
  }
}
