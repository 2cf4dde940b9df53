import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { createPersistOptions } from '../services/query/persistOptions';
import { createQueryClient } from '../services/query/queryClient';
import { useSession } from './SessionContext';

/** Gives each account its own query client, so that no cached data passes between accounts. */
export function AccountQueryProvider({ children }) {
  const { session } = useSession();

  return (
    <QueryScope key={session?.account.id} storage={session?.storage}>
      {children}
    </QueryScope>
  );
}

function QueryScope({ storage, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => storage && createPersistOptions(storage));

  return persistOptions ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
