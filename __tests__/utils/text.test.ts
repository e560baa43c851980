import {
  countCharacters,
  decapitalizeText,
  matchesSearch,
  selectLocalizedText,
} from '../../src/utils/text';

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('🏠')).toBe(1);
  });

  it('counts decomposed Hangul by syllable', () => {
    expect(countCharacters('마루'.normalize('NFD'))).toBe(2);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCharacters(' a b\n')).toBe(3);
  });
});

describe('matchesSearch', () => {
  it.each([
    ['spacing', '가스 밸브 잠금', '가스밸브'],
    ['case and character width', 'TV room', 'ｔｖ'],
    ['the order of terms', 'gas valve', 'valve gas'],
  ])('ignores %s', (_description, text, searchText) => {
    expect(matchesSearch(text, searchText)).toBe(true);
  });

  it('requires every term', () => {
    expect(matchesSearch('gas valve', 'gas meter')).toBe(false);
  });
});

it('selectLocalizedText falls back to the original without an English text', () => {
  expect(selectLocalizedText('en', '서재', null)).toBe('서재');
});

it('decapitalizeText leaves an acronym unchanged', () => {
  expect(decapitalizeText('TV light')).toBe('TV light');
});
