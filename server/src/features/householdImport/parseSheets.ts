import type { z } from 'zod';
import { ValidationError } from '../../errors.ts';
import { normalizeIdentifier } from '../../schemas/text.ts';
import {
  findHeaderRow,
  findMissingColumns,
  headerSearchRowCount,
  type ColumnName,
  type HeaderRow,
} from './header.ts';
import {
  getUnitKey,
  householdRowSchema,
  type HouseholdRow,
  type Sheet,
} from './schemas.ts';

export interface HouseholdImportFile {
  rows: HouseholdRow[];
  ignoredColumnTitles: string[];
  ignoredSheetNames: string[];
}

interface DataRow {
  location: string;
  values: Record<ColumnName, string>;
  hasExcessCells: boolean;
}

export class InvalidRowsError extends ValidationError {
  constructor(readonly rowErrors: string[]) {
    super(
      'validation_failed',
      `Nothing was imported. Invalid rows: ${rowErrors.length}`,
    );
  }
}

const totalLabelPattern = /^((합|소|총|총합)?계|(sub|grand)?total):?$/i;
const maxQuotedValueLength = 40;

function isBlank(cell: string): boolean {
  return normalizeIdentifier(cell) === '';
}

function isTotalOrFootnote(cells: string[]): boolean {
  const [firstValue = '', ...otherValues] = cells
    .map(normalizeIdentifier)
    .filter(value => value !== '');
  const isFootnote = firstValue.startsWith('※') && otherValues.length === 0;
  return isFootnote || totalLabelPattern.test(firstValue);
}

function createHeaderError({ name, rows }: Sheet): ValidationError {
  const subject = name === undefined ? 'File' : `Sheet "${name}"`;
  return new ValidationError(
    'required',
    `${subject} has no column for ${findMissingColumns(rows).join(', ')}; one of the first ${headerSearchRowCount} rows must be a header with 동, 호, 층 or building, unit, floor`,
  );
}

/** Omits empty rows, totals, footnotes, and the header where it is repeated for each printed page. */
function extractDataRows(sheet: Sheet, header: HeaderRow): DataRow[] {
  const locationPrefix =
    sheet.name === undefined ? '' : `sheet "${sheet.name}", `;
  return sheet.rows.flatMap((cells, rowIndex) => {
    const getCell = (columnName: ColumnName) =>
      cells[header.columns.indexOf(columnName)] ?? '';
    const values = {
      building: getCell('building'),
      unit: getCell('unit'),
      floor: getCell('floor'),
      registrationCode: getCell('registrationCode'),
    };
    if (
      rowIndex <= header.rowIndex ||
      Object.values(values).every(isBlank) ||
      isTotalOrFootnote(cells) ||
      header.titles.every((title, index) => title === cells[index])
    ) {
      return [];
    }
    return {
      location: `${locationPrefix}row ${rowIndex + 1}`,
      values,
      hasExcessCells: !cells.slice(header.titles.length).every(isBlank),
    };
  });
}

function formatIssues({ values }: DataRow, { issues }: z.ZodError): string {
  return issues
    .map(({ path, message }) => {
      const columnName = path[0] as ColumnName;
      const value = values[columnName].slice(0, maxQuotedValueLength);
      return `${columnName} ${JSON.stringify(value)}: ${message}`;
    })
    .join('. ');
}

function parseDataRows(dataRows: DataRow[]): HouseholdRow[] {
  const rows: HouseholdRow[] = [];
  const rowErrors: string[] = [];
  const locationsByUnit = new Map<string, string>();
  for (const dataRow of dataRows) {
    const { location } = dataRow;
    if (dataRow.hasExcessCells) {
      rowErrors.push(
        `${location}: Has more cells than the header; quote a value that contains the delimiter`,
      );
      continue;
    }
    const { data: row, error } = householdRowSchema.safeParse(dataRow.values);
    if (error) {
      rowErrors.push(`${location}: ${formatIssues(dataRow, error)}`);
      continue;
    }
    const firstLocation = locationsByUnit.get(getUnitKey(row));
    if (firstLocation) {
      rowErrors.push(
        `${location}: Duplicate of ${firstLocation} (building ${row.building}, unit ${row.unit})`,
      );
      continue;
    }
    locationsByUnit.set(getUnitKey(row), location);
    rows.push(row);
  }
  if (rowErrors.length > 0) {
    throw new InvalidRowsError(rowErrors);
  }
  return rows;
}

/** Reads every sheet that has a header, because some offices keep one sheet per building. */
export function parseSheets(sheets: Sheet[]): HouseholdImportFile {
  const tables: { sheet: Sheet; header: HeaderRow }[] = [];
  const ignoredSheets: Sheet[] = [];
  for (const sheet of sheets) {
    const header = findHeaderRow(sheet.rows);
    if (header) {
      tables.push({ sheet, header });
    } else if (findMissingColumns(sheet.rows).length === 1) {
      // A sheet with two of the three required columns lists households, which must not be omitted.
      throw createHeaderError(sheet);
    } else if (sheet.rows.length > 0) {
      ignoredSheets.push(sheet);
    }
  }
  if (tables.length === 0 && ignoredSheets[0]) {
    throw createHeaderError(ignoredSheets[0]);
  }

  const rows = parseDataRows(
    tables.flatMap(({ sheet, header }) => extractDataRows(sheet, header)),
  );
  if (rows.length === 0) {
    throw new ValidationError('required', 'File has no household rows');
  }
  const ignoredColumnTitles = tables.flatMap(({ header }) =>
    header.titles.filter(
      (title, index) => !header.columns[index] && !isBlank(title),
    ),
  );
  return {
    rows,
    ignoredColumnTitles: [...new Set(ignoredColumnTitles)],
    ignoredSheetNames: ignoredSheets.flatMap(sheet => sheet.name ?? []),
  };
}
