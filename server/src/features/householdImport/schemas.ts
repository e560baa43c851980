import { z } from 'zod';
import { normalizeIdentifier, sixDigitCodeSchema } from '../../schemas/text.ts';
import { buildingSchema, unitSchema } from '../households/address.ts';

/** A worksheet, or the only table of a CSV file, which has no name. */
export interface Sheet {
  name?: string;
  rows: string[][];
}

// Excel converts an address such as 1-2 to a date, which would pass as another address.
const monthPattern = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const datePattern = new RegExp(
  `^(\\d{4}-\\d\\d-\\d\\d|\\d+월\\d+일|\\d+-${monthPattern}|${monthPattern}-\\d+)$`,
  'i',
);

// These stand for a missing value, but consist of characters that an address may have.
const placeholderPattern =
  /^(\p{Dash}+|nan?|inf|null|none|tbd|unknown|미정|미상|없음|공실)$/iu;

/** `1,203`, `1203.0` and `'1203` all become `1203`. */
function removeNumberFormat(text: string): string {
  return normalizeIdentifier(text)
    .replace(/^'/, '')
    .replace(/(?<=\d)\.00?$/, '')
    .replace(/^(\d{1,3}),(\d{3})$/, '$1$2');
}

/** `101,102` and `1201호 1202호` are lists, whereas `1,203` and `1 203` have a thousands separator. */
function isNumberList(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  return (
    /\d[동호층]?[\s,]+\D?\d/.test(normalizedText) &&
    !/^\D*\d{1,2}[ ,]\d{3}(\.0+)?\D*$/.test(normalizedText)
  );
}

/** `12층`, `12F` and `지상12층` become `12`; `B1` and `지하1층` become `-1`. */
function normalizeFloor(text: string): string {
  return text
    .replace(/(층|F)$/i, '')
    .replace(/^(지상|제)/, '')
    .replace(/^(지하|B|\p{Dash})/iu, '-');
}

/** Excel drops the leading zeros of a number. A lone 0 is what its formulas give for an empty cell. */
function restoreLeadingZeros(text: string): string {
  return /^[1-9]\d*$/.test(text) ? text.padStart(6, '0') : text;
}

const requiredCellSchema = z
  .string()
  .refine(
    text => !isNumberList(text),
    'Must be one value; give each household its own row',
  )
  .overwrite(removeNumberFormat)
  .min(1, 'Must not be empty or merged with another cell')
  .refine(
    text => !placeholderPattern.test(text),
    'Must not be a placeholder for a missing value',
  )
  .refine(
    text => !datePattern.test(text),
    'Must not be a date; format the column as text and retype the value',
  );

const floorSchema = z
  .string()
  .overwrite(normalizeFloor)
  .regex(/^-?\d+$/, 'Must be a floor such as 12, 12층, B1 or 지하1층')
  .transform(Number)
  .pipe(
    z
      .number()
      .refine(
        floor => floor >= -20 && floor <= 200 && floor !== 0,
        'Must be B20 to B1, or 1 to 200',
      ),
  );

export const householdRowSchema = z.object({
  building: requiredCellSchema.pipe(buildingSchema),
  unit: requiredCellSchema.pipe(unitSchema),
  floor: requiredCellSchema.pipe(floorSchema),
  registrationCode: z
    .string()
    .overwrite(removeNumberFormat)
    .transform(text =>
      /^\p{Dash}?$/u.test(text) ? undefined : restoreLeadingZeros(text),
    )
    .pipe(sixDigitCodeSchema.optional()),
});

function isSupportedEncoding(encoding: string): boolean {
  try {
    new TextDecoder(encoding);
    return true;
  } catch {
    return false;
  }
}

export const encodingSchema = z
  .string()
  .refine(
    isSupportedEncoding,
    'Must be an encoding label such as utf-8, euc-kr (for CP949) or utf-16le',
  );

export const codeFilePathSchema = z
  .string()
  .regex(/\.xlsx$/i, 'Must end in .xlsx');

export type HouseholdRow = z.infer<typeof householdRowSchema>;
export type HouseholdRowWithCode = HouseholdRow & { registrationCode: string };

export function getUnitKey({
  building,
  unit,
}: Pick<HouseholdRow, 'building' | 'unit'>): string {
  return `${building}/${unit}`;
}
