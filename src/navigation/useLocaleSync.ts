import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Account } from '../api';
import { useIsOffline } from '../hooks';
import { getSystemLocale } from '../i18n/createI18n';
import { useAppSelector } from '../store/storeHooks';

/** Applies the chosen language to the app, and to the account, whose pushes the server translates. */
export function useLocaleSync(account: Account | undefined): void {
  const { i18n } = useTranslation();
  const locale =
    useAppSelector(state => state.session.preferredLocale) ?? getSystemLocale();
  const isOffline = useIsOffline();
  const [updateAccount] = api.useUpdateAccountMutation();
  // Each choice is sent once, so that two clients with different languages do not keep overwriting it.
  const syncedKey = useRef<string>(undefined);

  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);

  useEffect(() => {
    const key = `${account?.id} ${locale}`;
    if (!account?.hasCurrentConsent || isOffline || syncedKey.current === key) {
      return;
    }
    syncedKey.current = key;
    if (account.locale !== locale) {
      updateAccount({ accountUpdate: { locale } });
    }
  }, [account, isOffline, locale, updateAccount]);
}
