import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { STORED_QUERY } from '@/hooks/useStored';
import type { Core } from '@/services/reconcileService';
import { useAlertStatusStore } from '@/stores/useAlertStatusStore';

// Only the core makes a read stale. Nothing is kept once its screen has gone, so neither is deleted or newly hidden text.
const QUERY_DEFAULTS = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } as const;

/** A query client, and the alert status, that follow the core. */
export function useCoreQueryClient(core: Core): QueryClient {
    const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
    useEffect(
        () =>
            core.subscribe((event) => {
                if (event.kind === 'armed') useAlertStatusStore.setState({ status: event.report });
                else void client.invalidateQueries({ queryKey: [STORED_QUERY] });
            }),
        [core, client]
    );
    return client;
}
