// Node's TextDecoder lacks the CP949 syllables, such as 샾, that Korean Excel writes as euc-kr.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import { ValidationError } from '../../errors.ts';
import { findMissingColumns, headerSearchRowCount } from './header.ts';
import { assertRowCountAllowed, maxRowCount } from './limits.ts';

const lineBreakPattern = /\r\n|\n|\r/;

function decodeText(bytes: Buffer, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new ValidationError(
      'invalid_value',
      `File is not valid ${encoding} text; pass its encoding with --encoding (euc-kr for a CSV file from Korean Excel, utf-16le for Unicode text), or save it as .xlsx`,
    );
  }
}

/** Exports write `="012345"`, quoted or not, so that Excel keeps the leading zero. */
function unwrapTextFormulas(text: string): string {
  return text.replace(/"=""(\d+)"""|="(\d+)"/g, '$1$2');
}

/** Returns the delimiter that yields the most required columns. csv-parse's delimiter_auto throws on Hangul. */
function selectDelimiter(lines: string[]): string {
  const countMissingColumns = (delimiter: string) =>
    findMissingColumns(lines.map(line => line.split(delimiter))).length;
  return [',', ';', '\t', '|'].reduce((bestDelimiter, delimiter) =>
    countMissingColumns(delimiter) < countMissingColumns(bestDelimiter)
      ? delimiter
      : bestDelimiter,
  );
}

/** Keeps empty rows, so that an index corresponds to the row number that Excel shows. */
export function parseCsvRows(bytes: Buffer, encoding: string): string[][] {
  const text = unwrapTextFormulas(decodeText(bytes, encoding));
  const lines = text.trimEnd().split(lineBreakPattern, maxRowCount + 1);
  assertRowCountAllowed(lines.length);
  try {
    return parseCsv(text, {
      delimiter: selectDelimiter(lines.slice(0, headerSearchRowCount)),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new ValidationError(
          'invalid_value',
          `Row ${Number(error.records) + 1} is not valid CSV (${error.message})`,
        )
      : error;
  }
}
