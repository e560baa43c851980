import type { Locale } from '../api';

/** Joins the parts that are present into one line: `Today 14:32 · Locker A-12`. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts as the server does: code points of the trimmed, composed text. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC').trim()).length;
}

/** True if the text contains each search term, ignoring case and the text's spacing, which varies in Korean. */
export function matchesSearch(text: string, searchText: string): boolean {
  const splitTerms = (value: string) =>
    value.normalize('NFKC').toLowerCase().split(/\s+/);
  const compactText = splitTerms(text).join('');
  return splitTerms(searchText).every(term => compactText.includes(term));
}

/** For server text that has an optional English version. */
export function selectLocalizedText(
  locale: Locale,
  text: string,
  englishText: string | null,
): string {
  return locale === 'en' && englishText ? englishText : text;
}

/** Lowercases a capitalised first word for use inside a sentence, and leaves an acronym such as TV. */
export function decapitalizeText(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
}

export function capitalizeText(text: string): string {
  return text.replace(/^[a-z]/, letter => letter.toUpperCase());
}
