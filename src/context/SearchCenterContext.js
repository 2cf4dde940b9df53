import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useAccountStorage } from './SessionContext';

const STORAGE_NAME = 'searchCenter';

const SearchCenterContext = createContext(null);

export function SearchCenterProvider({ children }) {
  const storage = useAccountStorage();
  const [searchCenter, setSearchCenter] = useState(undefined);

  useEffect(() => {
    storage.getItem(STORAGE_NAME).then(setSearchCenter, () => setSearchCenter(null));
  }, [storage]);

  const value = useMemo(
    () => ({
      searchCenter: searchCenter ?? null,
      isLoading: searchCenter === undefined,
      setSearchCenter({ lat, lng, province, district }) {
        const place = { lat, lng, province, district };
        setSearchCenter(place);
        return storage.setItem(STORAGE_NAME, place);
      },
    }),
    [searchCenter, storage],
  );

  return <SearchCenterContext value={value}>{children}</SearchCenterContext>;
}

/** `searchCenter` is `{lat, lng, province, district}`, or null until the account has chosen one. */
export function useSearchCenter() {
  return useContext(SearchCenterContext);
}
