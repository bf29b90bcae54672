import { useLingui } from '@lingui/react/macro';
import type { AssignableRole, Member } from '@yonkoma/domain/team/schemas';

import { Avatar, Badge, Row, Sheet, useConfirm, useSheet } from '@/components/ui';
import { useActor } from '@/contexts/workspace';
import { useChangeRoleMutation, useRemoveMemberMutation } from '@/hooks/mutation/team';
import { ROLE_LABELS } from '@/i18n/labels';

import { RoleChoices } from './role-choices';
import { useConfirmedTransfer } from './use-confirmed-transfer';

export function MemberRow({ member, canManage }: { member: Member; canManage: boolean }) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const sheet = useSheet();
  const changeRoleMutation = useChangeRoleMutation();
  const removeMutation = useRemoveMemberMutation();
  const transferWorkspace = useConfirmedTransfer();
  const { userId, displayName: name, email, role } = member;
  const title = userId === useActor().userId ? t`${name} (you)` : name;
  const roleLabel = t(ROLE_LABELS[role]);
  const isEditable = canManage && role !== 'owner';

  function changeRole(nextRole: AssignableRole) {
    sheet.close();
    changeRoleMutation.mutate({ userId, role: nextRole });
  }

  function makeOwner() {
    sheet.close();
    void transferWorkspace(member);
  }

  async function remove() {
    sheet.close();
    const isConfirmed = await confirm({
      title: t`Remove ${name}?`,
      message: t`They lose access at once, and their guest links stop. Their work stays.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(userId);
  }

  return (
    <>
      <Row
        title={title}
        subtitle={email || undefined}
        leading={<Avatar name={name} id={userId} size={40} />}
        trailing={<Badge label={roleLabel} tone={role === 'owner' ? 'info' : 'neutral'} />}
        accessibilityLabel={`${title}, ${roleLabel}`}
        hasChevron={isEditable}
        onPress={isEditable ? sheet.open : undefined}
      />
      <Sheet title={name} {...sheet.sheetProps}>
        <RoleChoices value={role} onChange={changeRole} />
        <Row title={t`Make owner`} icon="key-outline" hasChevron={false} onPress={makeOwner} />
        <Row
          title={t`Remove from team`}
          icon="person-remove-outline"
          isDestructive
          hasChevron={false}
          onPress={() => void remove()}
        />
      </Sheet>
    </>
  );
}
