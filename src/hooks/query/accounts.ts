import { useQuery } from '@tanstack/react-query';

import { useAuthClient } from '@/contexts/clients';

export function useAccountQuery() {
  const client = useAuthClient();
  return useQuery({ queryKey: ['accounts', 'current'], queryFn: () => client.accounts.get({}) });
}

export function useInvitePreviewQuery(token: string) {
  const client = useAuthClient();
  return useQuery({
    queryKey: ['accounts', 'invite', token],
    queryFn: () => client.accounts.previewInvite({ body: { token } }),
    // Each opening of the link reads it once. A refetch after accepting would report it as used.
    staleTime: 'static',
    gcTime: 0,
  });
}
