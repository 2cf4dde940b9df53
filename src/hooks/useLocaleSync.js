import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Keeps the account's locale, in which the server writes e-mail, equal to the app's language. */
export function useLocaleSync(account) {
  const { language } = useTranslation().i18n;
  const { mutate: updateAccount } = useUpdateAccount();
  const isOnline = useIsOnline();

  const canUpdate = isOnline && account?.status === 'active' && account.displayName !== null;
  const needsUpdate = canUpdate && account.locale !== language;

  useEffect(() => {
    if (needsUpdate) {
      updateAccount({ locale: language });
    }
  }, [language, needsUpdate, updateAccount]);
}
