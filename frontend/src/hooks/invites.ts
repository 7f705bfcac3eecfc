import type { InvitePreview } from '@crosscourt/domain';
import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCommand } from './useCommand';
import type { QueryState } from './useLiveQuery';
import { runCommand } from '../api/commands';
import { useServices } from '../context/ServicesContext';

function getInviteCodeKey(groupId: string | null): QueryKey {
  return ['inviteCode', groupId];
}

/** Returns the code of a group, or the viewer's own if `groupId` is null. Offline it is the last one seen. */
export function useInviteCode(groupId: string | null): QueryState<string> {
  const { firebase } = useServices();

  return useQuery({
    queryKey: getInviteCodeKey(groupId),
    queryFn: () => runCommand(firebase, 'getInviteCode', { groupId }),
    // Another admin can replace the code at any time.
    staleTime: 0,
  });
}

export function useReplaceInviteCode(groupId: string | null): () => Promise<string> {
  const queryClient = useQueryClient();
  const replacement = useCommand('replaceInviteCode', {
    successMessage: 'New code ready',
    onSuccess: (code) => queryClient.setQueryData(getInviteCodeKey(groupId), code),
  });
  return () => replacement.mutateAsync({ groupId });
}

export function useInvitePreview(code: string): QueryState<InvitePreview> {
  const { firebase } = useServices();

  return useQuery({
    queryKey: ['invitePreview', code],
    queryFn: () => runCommand(firebase, 'previewInvite', { code }),
    staleTime: 0,
    gcTime: 0,
    // Every request with a wrong code counts towards the daily limit, so none is sent automatically.
    retry: false,
    refetchOnWindowFocus: false,
  });
}
