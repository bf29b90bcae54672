import { useMutation, useQueryClient } from '@tanstack/react-query';
import type {
  ChangePasswordInput,
  LoginInput,
  RegisterInput,
  ResetPasswordInput,
  Session,
  UpdateProfileInput,
} from '@yonkoma/domain/accounts/schemas';

import { useAuthClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { useSession } from '@/contexts/session';
import { deferDeviceUnregistration } from '@/hooks/use-device-unregistration';
import type { AuthClient } from '@/lib/api/workspace-client';
import { invalidateResources } from '@/lib/query-client';
import { useSettingsStore } from '@/store/settings';

type AccountClient = AuthClient['accounts'];

export type LinkPurpose = 'magic-link' | 'reset-password';

function useSignInMutation<Input, Result extends Session>(
  createSession: (accounts: AccountClient, input: Input) => Promise<Result>,
) {
  const { accounts } = useAuthClient();
  const signIn = useSession((state) => state.signIn);
  return useMutation({
    mutationFn: (input: Input) => createSession(accounts, input),
    onSuccess: (session) => signIn(session),
  });
}

export function useLoginMutation() {
  return useSignInMutation((accounts, body: LoginInput) => accounts.login({ body }));
}

/** The new account starts with the theme and language that are in use. */
export function useRegisterMutation() {
  return useSignInMutation((accounts, input: Omit<RegisterInput, 'theme' | 'locale'>) => {
    const { theme, locale } = useSettingsStore.getState();
    return accounts.register({ body: { ...input, theme, locale } });
  });
}

export function useRedeemMagicLinkMutation() {
  return useSignInMutation((accounts, token: string) =>
    accounts.redeemMagicLink({ body: { token } }),
  );
}

export function useResetPasswordMutation() {
  return useSignInMutation((accounts, body: ResetPasswordInput) =>
    accounts.resetPassword({ body }),
  );
}

export function useRequestLinkMutation(purpose: LinkPurpose) {
  const { accounts } = useAuthClient();
  const requestLink =
    purpose === 'magic-link' ? accounts.requestMagicLink : accounts.requestPasswordReset;
  return useMutation({ mutationFn: (body: { email: string }) => requestLink({ body }) });
}

export function useUpdateProfileMutation() {
  const { accounts } = useAuthClient();
  const queryClient = useQueryClient();
  const setUser = useSession((state) => state.setUser);
  return useMutation({
    // One at a time, so that the last choice is the one that stays.
    scope: { id: 'profile' },
    mutationFn: (body: UpdateProfileInput) => accounts.update({ body }),
    onSuccess: setUser,
    onSettled: () => invalidateResources(queryClient, ['accounts', 'team']),
  });
}

export function useChangePasswordMutation() {
  const { accounts } = useAuthClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ChangePasswordInput) => accounts.changePassword({ body }),
    onSuccess: () => invalidateResources(queryClient, ['accounts']),
  });
}

/** Signs out on this phone once `endSession` has succeeded. */
function useEndSessionMutation<Input = void>(
  endSession: (accounts: AccountClient, input: Input) => Promise<void>,
) {
  const { accounts } = useAuthClient();
  const signOut = useSession((state) => state.signOut);
  return useMutation({
    mutationFn: (input: Input) => endSession(accounts, input),
    onSuccess: () => signOut(),
  });
}

/** Works offline too: the phone then forgets a token that the server keeps until it expires. */
export function useSignOutMutation() {
  const services = useDeviceServices();
  return useEndSessionMutation((accounts) =>
    accounts.logout({}).catch(() => deferDeviceUnregistration(services)),
  );
}

export function useSignOutEverywhereMutation() {
  return useEndSessionMutation((accounts) => accounts.logoutEverywhere({}));
}

export function useDeleteAccountMutation() {
  return useEndSessionMutation((accounts, body: { currentPassword: string }) =>
    accounts.delete({ body }),
  );
}
