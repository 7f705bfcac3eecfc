import type { AppLink, LinkResolution } from '@crosscourt/domain';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from './useLiveQuery';
import { useIsOnline } from './useNetwork';
import { runCommand } from '../api/commands';
import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../utils/errorMessages';

/** `unknown` covers loading, a failed read and being offline; its `query` has no data. */
type LinkTarget<Data> =
  | { status: 'available'; data: Data }
  | Exclude<LinkResolution, { status: 'available' }>
  | { status: 'unknown'; query: QueryState<never> };

/** Interprets `query`, the read of the target of `link`. If that read is denied, asks the server why. */
export function useLinkTarget<Data>(link: AppLink, query: QueryState<Data | null>): LinkTarget<Data> {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;
  const isDenied = data === undefined && getErrorCode(error) === 'permission_denied';

  const resolutionQuery = useQuery({
    queryKey: ['linkResolution', link],
    queryFn: () => runCommand(firebase, 'resolveLink', { link }),
    enabled: isDenied,
    staleTime: 0,
  });

  if (data !== undefined && data !== null) return { status: 'available', data };
  if (isOnline && data === null) return { status: 'deleted' };
  if (!isOnline || !isDenied) return { status: 'unknown', query: { data: undefined, error, refetch } };

  const resolution = resolutionQuery.data;
  if (resolution && resolution.status !== 'available') return resolution;
  // If access has been granted since the denial, the listener's next retry loads the target.
  return {
    status: 'unknown',
    query: { data: undefined, error: resolutionQuery.error, refetch: resolutionQuery.refetch },
  };
}
