import openApiDocument from '../../server/openapi.json';
import en from '../../src/i18n/en.json';
import ko from '../../src/i18n/ko.json';

function flattenMessages(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function getVariableNames(message = ''): string {
  return [...new Set(message.match(/{{.+?}}/g))].sort().join();
}

/** Korean has only the plural category "other". */
function getKoreanKey(englishKey: string): string {
  return englishKey.replace(/_one$/, '_other');
}

const englishMessages = new Map(flattenMessages(en));
const koreanMessages = new Map(flattenMessages(ko));
const englishKeys = [...englishMessages.keys()];
const koreanKeys = [...koreanMessages.keys()];

it('has a Korean message for each English key', () => {
  expect(
    englishKeys.filter(key => !koreanMessages.get(getKoreanKey(key))),
  ).toEqual([]);
});

it('has an English message for each Korean key', () => {
  expect(koreanKeys.filter(key => !englishMessages.get(key))).toEqual([]);
});

it('has an English singular for each plural', () => {
  expect(
    englishKeys.filter(
      key => !englishMessages.has(key.replace(/_other$/, '_one')),
    ),
  ).toEqual([]);
});

it('has no Korean singular', () => {
  expect(koreanKeys.filter(key => key.endsWith('_one'))).toEqual([]);
});

it('uses the same interpolation variables in both languages', () => {
  const mismatchedKeys = englishKeys.filter(
    key =>
      getVariableNames(englishMessages.get(key)) !==
      getVariableNames(koreanMessages.get(getKoreanKey(key))),
  );

  expect(mismatchedKeys).toEqual([]);
});

it.each([
  ['English', englishMessages],
  ['Korean', koreanMessages],
])(
  'has a message in %s for each ErrorCode of the API',
  (_language, messages) => {
    const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

    expect(
      errorCodes.filter(errorCode => !messages.get(`errors.${errorCode}`)),
    ).toEqual([]);
  },
);
