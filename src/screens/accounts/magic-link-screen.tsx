import { useLingui } from '@lingui/react/macro';

import { LinkErrorState, LinkPendingState } from '@/components/accounts/link-states';
import { useRunOnce } from '@/components/accounts/use-run-once';
import { EmptyState, Header, Screen, ScrollArea, showToast } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useRedeemMagicLinkMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

export function MagicLinkScreen({ navigation, route }: ScreenProps<'MagicLink'>) {
  const { t } = useLingui();
  const email = useSession((state) => state.user?.email);
  const mutation = useRedeemMagicLinkMutation();

  function redeem() {
    mutation.mutateAsync(route.params.token).then(
      ({ isPasswordCleared }) => {
        if (isPasswordCleared)
          showToast(t`For your safety, your old password is off. Set a new one in Settings.`);
      },
      // The screen shows `mutation.error`.
      () => undefined,
    );
  }

  // Anyone can send a link to their own account, so it never replaces a session unasked.
  useRunOnce(email === undefined, redeem);

  function renderState() {
    if (mutation.isError) {
      const onPress = () => navigation.replace('RequestLink', { purpose: 'magic-link' });
      return (
        <LinkErrorState
          error={mutation.error}
          onRetry={redeem}
          action={{ label: t`Send a new link`, onPress }}
        />
      );
    }
    if (email === undefined || !mutation.isIdle) return <LinkPendingState />;
    return (
      <EmptyState
        icon="person-outline"
        title={t`Sign in with this link?`}
        message={t`You’re signed in as ${email}.`}
        action={{ label: t`Sign in`, onPress: redeem }}
      />
    );
  }

  return (
    <Screen>
      <Header title={t`Sign-in link`} hasBorder={false} />
      <ScrollArea>{renderState()}</ScrollArea>
    </Screen>
  );
}
