import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient, persistQueries } from '../../shared/query';
import { useSession } from '../../shared/session';

/** Gives each user a new cache, so that no data crosses between accounts on one phone. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { userId } = useSession();
  return <UserQueryProvider key={userId}>{children}</UserQueryProvider>;
}

function UserQueryProvider({ children }: PropsWithChildren) {
  const { userStorage } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(userStorage === null);

  useEffect(() => {
    if (userStorage) {
      persistQueries(queryClient, userStorage).finally(() => setIsRestored(true));
    }
    return () => queryClient.clear();
  }, [queryClient, userStorage]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
