import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/useIsForeground';

function createQueryClient(): QueryClient {
  // The default networkMode pauses database work while offline. Every retry is the reader's choice.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isForeground = useIsForeground();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
