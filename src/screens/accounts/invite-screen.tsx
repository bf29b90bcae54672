import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';

import { LinkErrorState, LinkPendingState } from '@/components/accounts/link-states';
import { useRunOnce } from '@/components/accounts/use-run-once';
import { InviteOffer } from '@/components/team/invite-offer';
import { Header, NotFoundState, Screen, ScrollArea } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useAcceptInviteMutation } from '@/hooks/mutation/team';
import { useInvitePreviewQuery } from '@/hooks/query/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const { t } = useLingui();
  const { token } = route.params;
  const currentEmail = useSession((state) => state.user?.email);
  const { data: invite, error, refetch } = useInvitePreviewQuery(token);
  const acceptMutation = useAcceptInviteMutation();
  const accept = () => acceptMutation.mutate(token);

  // The user has already chosen "Accept invite" in the e-mail.
  const isRecipient = invite !== undefined && invite.invitedEmail === currentEmail;
  useRunOnce(isRecipient, accept);

  function renderState() {
    if (hasErrorCode(error, 'link_invalid')) return <NotFoundState />;
    if (error) return <LinkErrorState error={error} onRetry={refetch} />;
    if (acceptMutation.isError)
      return <LinkErrorState error={acceptMutation.error} onRetry={accept} />;
    if (!invite || isRecipient) return <LinkPendingState />;
    return <InviteOffer token={token} invite={invite} currentEmail={currentEmail} />;
  }

  return (
    <Screen>
      <Header title={t({ message: 'Invite', context: 'noun' })} hasBorder={false} />
      <ScrollArea>{renderState()}</ScrollArea>
    </Screen>
  );
}
