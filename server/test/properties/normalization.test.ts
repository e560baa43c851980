import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { passwordSchema } from '../../src/features/auth/schemas.ts';
import {
  buildingSchema,
  unitSchema,
} from '../../src/features/households/address.ts';
import {
  isValidPlate,
  normalizePlate,
} from '../../src/features/visitorCars/plates.ts';
import {
  createTextSchema,
  normalizeIdentifier,
} from '../../src/schemas/text.ts';
import { propertyOptions } from './propertyOptions.ts';

const unicodeTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'제동호가01b-－ \u200b\u0301\u1100\u1161'),
  ),
});

const plateArbitrary = fc
  .tuple(
    fc.constantFrom('', '서울', '경기', '제주'),
    fc.stringMatching(/^\d{2,3}[가-힣]\d{4}$/),
  )
  .map(parts => parts.join(''));

function convertToFullWidth(character) {
  return character.replace(/[!-~]/, () =>
    String.fromCodePoint(character.codePointAt(0) + 0xfee0),
  );
}

const spellingArbitrary = fc.constantFrom(
  character => character,
  character => character.toLowerCase(),
  character => character.normalize('NFD'),
  convertToFullWidth,
);

/** Generates the ways of typing `text`, with one of `separators` after each character. */
function createTypedTextArbitrary(text, separators) {
  const characterArbitraries = [...text].map(character =>
    fc
      .tuple(
        spellingArbitrary,
        fc.constantFrom('', ' ', '\u3000', '\u200b', ...separators),
      )
      .map(
        ([spellCharacter, separator]) => spellCharacter(character) + separator,
      ),
  );
  return fc
    .tuple(...characterArbitraries)
    .map(characters => characters.join(''));
}

describe('plate normalisation', () => {
  it('restores a plate typed with spaces, hyphens, full-width digits or jamo', () => {
    const typedPlateArbitrary = plateArbitrary.chain(plate =>
      fc.tuple(
        fc.constant(plate),
        createTypedTextArbitrary(plate, ['-', '－', '–']),
      ),
    );
    fc.assert(
      fc.property(typedPlateArbitrary, ([plate, typedPlate]) => {
        expect(normalizePlate(typedPlate)).toBe(plate);
      }),
      propertyOptions,
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(unicodeTextArbitrary.map(normalizePlate), plate => {
        expect(normalizePlate(plate)).toBe(plate);
      }),
      propertyOptions,
    );
  });

  it.each([
    ['accepts every well-formed plate', plate => plate, true],
    [
      'rejects a plate with a missing digit',
      plate => plate.slice(0, -1),
      false,
    ],
    ['rejects a plate with an extra digit', plate => `${plate}0`, false],
  ])('%s', (_title, changePlate, expectedValidity) => {
    fc.assert(
      fc.property(plateArbitrary, plate => {
        expect(isValidPlate(changePlate(plate))).toBe(expectedValidity);
      }),
      propertyOptions,
    );
  });
});

describe.each([
  ['building', buildingSchema, '동'],
  ['unit', unitSchema, '호'],
])('%s normalisation', (_name, schema, suffix) => {
  it(`restores a value typed with or without ${suffix}, in any width and case`, () => {
    const typedValueArbitrary = fc
      .tuple(
        fc.stringMatching(/^([AB]?[1-9]\d{0,3}(-[1-9])?|[가나다])$/),
        fc.constantFrom('', suffix),
      )
      .chain(([value, typedSuffix]) =>
        fc.tuple(
          fc.constant(value),
          createTypedTextArbitrary(value + typedSuffix, []),
        ),
      );
    fc.assert(
      fc.property(typedValueArbitrary, ([value, typedValue]) => {
        expect(schema.parse(typedValue)).toBe(value);
      }),
      propertyOptions,
    );
  });

  it('is idempotent for every accepted value', () => {
    const acceptedValueArbitrary = unicodeTextArbitrary
      .map(text => schema.safeParse(text).data)
      .filter(Boolean);
    fc.assert(
      fc.property(acceptedValueArbitrary, value => {
        expect(schema.parse(value)).toBe(value);
      }),
      propertyOptions,
    );
  });
});

describe('text normalisation', () => {
  const textSchema = createTextSchema(100, { allowEmpty: true });

  it('is idempotent for every accepted text', () => {
    const acceptedTextArbitrary = unicodeTextArbitrary
      .map(text => textSchema.safeParse(text).data)
      .filter(Boolean);
    fc.assert(
      fc.property(acceptedTextArbitrary, text => {
        expect(textSchema.parse(text)).toBe(text);
      }),
      propertyOptions,
    );
  });

  it.each([
    ['text', textSchema],
    ['password', passwordSchema],
  ])('keeps 30 consecutive combining marks of a %s', (_name, schema) => {
    expect(schema.parse(`가${'\u0301'.repeat(40_000)}`)).toBe(
      `가${'\u0301'.repeat(30)}`,
    );
  });

  it('keeps 30 combining marks of an identifier when spaces separate them', () => {
    expect(normalizeIdentifier(`가${' \u0301'.repeat(30_000)}`)).toBe(
      `가${'\u0301'.repeat(30)}`,
    );
  });
});
