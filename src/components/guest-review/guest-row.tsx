import { useLingui } from '@lingui/react/macro';
import type { GuestReview } from '@yonkoma/domain/guest-reviews/schemas';

import { Avatar, IconButton, Row, Text, useConfirm } from '@/components/ui';
import { useRevokeGuestMutation } from '@/hooks/mutation/guest-reviews';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDateFormat } from '@/i18n/use-date-format';

export function GuestRow({ review }: { review: GuestReview }) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const revokeMutation = useRevokeGuestMutation();
  const { guestName, email, status } = review;
  const date = useDateFormat().formatDate(review.expiresAt);
  const statusText = {
    active: t`Link works until ${date}`,
    expired: t({ message: 'Expired', context: 'link' }),
    revoked: t({ message: 'Revoked', comment: 'Of a link.' }),
  }[status];

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t`Revoke the link for ${guestName}?`,
      confirmLabel: t`Revoke`,
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate(review.id);
  }

  return (
    <Row
      leading={<Avatar name={guestName} id={email} />}
      title={guestName}
      subtitle={email}
      action={
        <IconButton
          icon="close-circle-outline"
          color="textSecondary"
          accessibilityLabel={`${t`Revoke`}, ${guestName}`}
          isDisabled={!isOnline || revokeMutation.isPending}
          onPress={() => void revokeLink()}
        />
      }
    >
      <Text variant="meta" color={status === 'active' ? 'success' : 'warning'}>
        {statusText}
      </Text>
    </Row>
  );
}
