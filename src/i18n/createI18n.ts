import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Locale } from '../api';
import en from './en.json';
import ko from './ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const languageNames: Record<Locale, string> = {
  ko: '한국어',
  en: 'English',
};

export function getSystemLocale(): Locale {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko')
    ? 'ko'
    : 'en';
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: getSystemLocale(),
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // Text components do not interpret markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
