import { useLingui } from '@lingui/react/macro';
import type { Invite } from '@yonkoma/domain/team/schemas';

import { IconCircle, MenuSheet, Row, showToast, useConfirm, useSheet } from '@/components/ui';
import { useResendInviteMutation, useRevokeInviteMutation } from '@/hooks/mutation/team';
import { useNow } from '@/hooks/use-now';
import { joinFacts } from '@/i18n/join-facts';
import { ROLE_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';

export function InviteRow({ invite, canManage }: { invite: Invite; canManage: boolean }) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const sheet = useSheet();
  const resendMutation = useResendInviteMutation();
  const revokeMutation = useRevokeInviteMutation();
  const { id, invitedEmail: email, expiresAt } = invite;
  const isExpired = expiresAt <= useNow();
  const date = useDateFormat().formatDate(expiresAt);
  const expiry = isExpired ? t({ message: 'Expired', context: 'invite' }) : t`Expires ${date}`;

  function resend() {
    resendMutation.mutate(id, {
      onSuccess: () => showToast(t`Invite sent to ${email}`, { tone: 'success' }),
    });
  }

  async function revoke() {
    const isConfirmed = await confirm({
      title: t`Revoke this invite?`,
      message: t`The link sent to ${email} stops working.`,
      confirmLabel: t`Revoke`,
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate(id);
  }

  return (
    <>
      <Row
        title={email}
        subtitle={joinFacts([t(ROLE_LABELS[invite.role]), expiry])}
        leading={
          <IconCircle
            icon={isExpired ? 'time-outline' : 'mail-outline'}
            tone={isExpired ? 'warning' : 'neutral'}
            size={40}
          />
        }
        hasChevron={canManage}
        onPress={canManage ? sheet.open : undefined}
      />
      <MenuSheet
        title={email}
        items={[
          {
            label: t`Resend invite`,
            icon: 'paper-plane-outline',
            isDisabled: resendMutation.isPending,
            onPress: resend,
          },
          {
            label: t`Revoke invite`,
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => void revoke(),
          },
        ]}
        {...sheet.sheetProps}
      />
    </>
  );
}
