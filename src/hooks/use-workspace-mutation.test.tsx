import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useWorkspaceMutation } from './use-workspace-mutation';

jest.mock('@/contexts/clients', () => ({ useWorkspaceClient: () => null }));

const QUERY_KEY = ['campaigns', 'list'];

/** Starts the removal of `first` from a cached list. The request stays open until it is rejected. */
async function startRemoval() {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  queryClient.setQueryData(QUERY_KEY, ['first', 'second']);
  let rejectRequest;
  const { result } = renderHook(
    () =>
      useWorkspaceMutation({
        mutationFn: () => new Promise((_resolve, reject) => (rejectRequest = reject)),
        invalidates: [],
        showsErrorToast: false,
        optimisticUpdate: {
          queryKey: QUERY_KEY,
          apply: (names, removedName) => names.filter((name) => name !== removedName),
        },
      }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  await act(async () => result.current.mutate('first'));
  await waitFor(() => expect(result.current.isPending && rejectRequest).toBeTruthy());
  return { queryClient, result, rejectRequest };
}

test('an optimistic update is in the cache before the reply', async () => {
  const { queryClient } = await startRemoval();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['second']);
});

test('a failed request rolls the optimistic update back', async () => {
  const { queryClient, result, rejectRequest } = await startRemoval();
  rejectRequest(new Error('refused'));
  await waitFor(() => expect(result.current.isError).toBe(true));

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['first', 'second']);
});
