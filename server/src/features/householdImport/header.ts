import { ValidationError } from '../../errors.ts';
import { normalizeIdentifier } from '../../schemas/text.ts';

export const headerSearchRowCount = 50;

const requiredColumnNames = ['building', 'unit', 'floor'] as const;
const columnNames = [...requiredColumnNames, 'registrationCode'] as const;

export type ColumnName = (typeof columnNames)[number];

const titlePatterns: Record<ColumnName, RegExp> = {
  building: /^(동(명|번호)?|(building|bldg|dong)(no|number)?)$/,
  unit: /^(호(수|실|명)?|(unit|ho)(no|number)?)$/,
  floor: /^(층수?|floor(no|number)?)$/,
  registrationCode:
    /^((월패드|세대)?(등록|인증)(코드|번호)|(월패드)?코드|(wallpad)?(registration)?code)$/,
};

export interface HeaderRow {
  rowIndex: number;
  titles: string[];
  /** By column index. Undefined for a column that the import ignores. */
  columns: (ColumnName | undefined)[];
}

/** Ignores case, spacing, punctuation and a remark in parentheses, as in `등록 코드 (6자리)`. */
function identifyColumn(title: string): ColumnName | undefined {
  const normalizedTitle = normalizeIdentifier(title)
    .toLowerCase()
    .replace(/\([^()]*\)|\p{P}/gu, '');
  return columnNames.find(name => titlePatterns[name].test(normalizedTitle));
}

function listMissingColumns(cells: string[]): ColumnName[] {
  const columns = cells.map(identifyColumn);
  return requiredColumnNames.filter(name => !columns.includes(name));
}

/** Returns the required columns that the row closest to a header lacks. */
export function findMissingColumns(rows: string[][]): ColumnName[] {
  const [missingColumns = [...requiredColumnNames]] = rows
    .slice(0, headerSearchRowCount)
    .map(listMissingColumns)
    .sort((first, second) => first.length - second.length);
  return missingColumns;
}

export function findHeaderRow(rows: string[][]): HeaderRow | undefined {
  const titles = rows
    .slice(0, headerSearchRowCount)
    .find(cells => listMissingColumns(cells).length === 0);
  if (!titles) {
    return undefined;
  }
  const rowIndex = rows.indexOf(titles);
  const columns = titles.map(identifyColumn);
  const repeatedColumn = columnNames.find(
    name => columns.indexOf(name) !== columns.lastIndexOf(name),
  );
  if (repeatedColumn) {
    throw new ValidationError(
      'invalid_value',
      `The header in row ${rowIndex + 1} has more than one ${repeatedColumn} column`,
    );
  }
  return { rowIndex, titles, columns };
}
