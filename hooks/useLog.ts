import {
  QueryClient,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshReminders } from '../lib/routines/refreshReminders';
import { bestEffort } from '../lib/storage/bestEffort';
import { useServices, type Services } from './useServices';

const LOG = 'log';

export function createQueryClient(): QueryClient {
  // The database is on the phone, so there is no network to wait for and no use in retrying.
  // Nothing outlives its screen, which keeps memory flat and leaves no copy of deleted records.
  const local = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...local, staleTime: Infinity, structuralSharing: false },
      mutations: local,
    },
  });
}

export function logKey(childId: string, key: QueryKey): QueryKey {
  return [LOG, childId, ...key];
}

/** A read of one child's records, which runs again after any write. */
export function useLogQuery<Data>(
  childId: string,
  key: QueryKey,
  read: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey: logKey(childId, key), queryFn: () => read(services) });
}

/** To call after a write. Neither step is waited for, and neither can fail it. */
export function useLogChanged(): (change: { affectsReminders: boolean }) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  return ({ affectsReminders }) => {
    void queryClient.invalidateQueries({ queryKey: [LOG] });
    if (affectsReminders) void bestEffort(refreshReminders(services));
  };
}
