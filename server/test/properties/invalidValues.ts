import fc from 'fast-check';
import { propertyOptions } from './propertyOptions.ts';

const unknownId = '0195a7c0-0000-7000-8000-000000000000';
const sampleOptions = { ...propertyOptions, numRuns: 3 };

const invalidStrings = [
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  "%_\\'; --",
  '__proto__',
  'constructor',
  '9'.repeat(6000),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), sampleOptions),
];

const invalidNumbers = [
  -1,
  0,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  -1e308,
];

const wrongTypeValues = [
  undefined,
  null,
  true,
  2 ** 31,
  'a\0b',
  [],
  [null],
  {},
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), sampleOptions),
];

const invalidIds = [
  unknownId,
  unknownId.toUpperCase(),
  `${unknownId}\n`,
  unknownId.slice(1),
];

const invalidDates = [
  '0000-01-01',
  '1900-01-01',
  '2030-02-30',
  '2999-12-31',
  '+275760-09-13',
];

const invalidTimestamps = [
  ...invalidDates.map(date => `${date}T00:00:00+23:59`),
  '2030-03-06T00:00:00+99:99',
  '2030-03-05T23:59:60Z',
  `2030-03-06T00:00:00.${'9'.repeat(50)}Z`,
];

const invalidCursors = [
  ...invalidStrings,
  ...[...invalidTimestamps, 'true', '\0'].map(
    value => `${value}\n${unknownId}`,
  ),
  '2030-03-06T00:00:00Z\n\0',
  'true\n\0',
].map(text => Buffer.from(text).toString('base64url'));

/** Values that look like validValue, and so pass more of the validation. */
function getSimilarStrings(validValue: string): string[] {
  if (/^[\da-f-]{36}$/.test(validValue)) {
    return invalidIds;
  }
  if (/^\d{4}-\d\d-\d\d/.test(validValue)) {
    return validValue.includes('T') ? invalidTimestamps : invalidDates;
  }
  return [`${validValue}\0`, `${validValue}\udc00`];
}

export function getInvalidStrings(
  fieldName: string,
  validValue: string,
): string[] {
  return [
    ...invalidStrings,
    ...(fieldName === 'cursor'
      ? invalidCursors
      : getSimilarStrings(validValue)),
  ];
}

function getSameTypeValues(fieldName: string, validValue: unknown): unknown[] {
  if (Array.isArray(validValue)) {
    return [2, 600].map(length =>
      Array<unknown>(length).fill(validValue[0] ?? unknownId),
    );
  }
  switch (typeof validValue) {
    case 'string':
      return getInvalidStrings(fieldName, validValue);
    case 'number':
      return invalidNumbers;
    case 'object':
      return ['\0', '\ud800', '__proto__', 'toString'].map(key => ({
        ...validValue,
        [key]: '\0',
      }));
    default:
      return [];
  }
}

/** `undefined` omits the field. */
export function getInvalidValues(
  fieldName: string,
  validValue: unknown,
): unknown[] {
  return [
    ...getSameTypeValues(fieldName, validValue),
    ...wrongTypeValues,
  ].filter(value => value !== validValue);
}
