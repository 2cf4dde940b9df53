import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);

export function AdaptersProvider({ adapters, children }) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

/** Returns the adapters that the entry point passed in. `src/adapters/index.js` lists them. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
