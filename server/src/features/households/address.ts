import { z } from 'zod';
import { describeIssue } from '../../schemas/parseInput.ts';
import { normalizeIdentifier } from '../../schemas/text.ts';

function normalizeAddressPart(text: string, suffixPattern: RegExp): string {
  return normalizeIdentifier(text)
    .replace(/[a-z]/g, letter => letter.toUpperCase())
    .replace(/\p{Dash}/gu, '-')
    .replace(suffixPattern, '')
    .replace(/^제(?=\d)/, '')
    .replace(/^0+(?=\d)/, '');
}

/** `101동`, `제101동`, `0101` and `１０１` all become `101`. */
export function normalizeBuilding(text: string): string {
  return normalizeAddressPart(text, /(?<=.)동+$/u);
}

export function normalizeUnit(text: string): string {
  return normalizeAddressPart(text, /(?<=.)호+$/u);
}

function createAddressPartSchema(normalizeText: (text: string) => string) {
  return z
    .string()
    .max(100, { abort: true })
    .overwrite(normalizeText)
    .refine(text => text !== '', describeIssue('required', 'Must not be empty'))
    .refine(
      text => /^[0-9A-Z가-힣-]{0,20}$/.test(text),
      'Must be at most 20 digits, letters or hyphens',
    );
}

export const buildingSchema = createAddressPartSchema(normalizeBuilding);
export const unitSchema = createAddressPartSchema(normalizeUnit);

export interface HouseholdAddress {
  complexId: string;
  building: string;
  unit: string;
}
