import { z } from 'zod';
import { describeIssue } from './parseInput.ts';

// Includes zero-width characters and the Hangul filler, which render as nothing.
const invisibleCharacterPattern =
  /[\s\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

// 30 is the limit of Unicode's Stream-Safe Text Format.
const excessCombiningMarkPattern =
  /([\p{M}\p{Grapheme_Extend}]{30})[\p{M}\p{Grapheme_Extend}]+/gu;

/** Shortens each run of combining marks first, because normalize() sorts a run in quadratic time. */
export function normalizeUnicode(
  text: string,
  form: 'NFC' | 'NFKC' | 'NFKD',
): string {
  return text
    .toWellFormed()
    .replace(excessCombiningMarkPattern, '$1')
    .normalize(form);
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** For values that are compared, not displayed: folds full-width forms and removes all whitespace. */
export function normalizeIdentifier(text: string): string {
  const visibleText = normalizeUnicode(text, 'NFKD').replace(
    invisibleCharacterPattern,
    '',
  );
  return normalizeUnicode(visibleText, 'NFC');
}

// NFC, not NFKC: NFKC would rewrite standalone jamo such as ㅋㅋ.
function normalizeText(text: string): string {
  return normalizeUnicode(text, 'NFC').replace(/\r\n?/g, '\n').trim();
}

interface TextOptions {
  allowEmpty?: boolean;
  multiline?: boolean;
}

export function createTextSchema(
  maxLength: number,
  { allowEmpty = false, multiline = false }: TextOptions = {},
) {
  return z
    .string()
    .overwrite(normalizeText)
    .overwrite(text => (multiline ? text : text.replace(/\s+/g, ' ')))
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character')
    .refine(
      text => allowEmpty || normalizeIdentifier(text) !== '',
      describeIssue('required', 'Must not be empty'),
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      describeIssue('too_long', `Must have at most ${maxLength} code points`),
    )
    .meta({ maxLength });
}

export const sixDigitCodeSchema = z
  .string()
  .overwrite(text => normalizeIdentifier(text).replace(/\p{Dash}/gu, ''))
  .refine(
    text => /^\d{6}$/.test(text),
    describeIssue('invalid_code_format', 'Must have exactly 6 digits'),
  );

export function formatSixDigitCode(value: number): string {
  return String(value % 1_000_000).padStart(6, '0');
}

export const localeSchema = z.enum(['ko', 'en']).meta({ id: 'Locale' });

export const localizedTextSchema = z
  .object({ ko: z.string(), en: z.string() })
  .meta({ id: 'LocalizedText' });

export type Locale = z.infer<typeof localeSchema>;
export type LocalizedText = z.infer<typeof localizedTextSchema>;
