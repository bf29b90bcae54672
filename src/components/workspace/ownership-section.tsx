import { useLingui } from '@lingui/react/macro';

import { useConfirmedTransfer } from '@/components/team/use-confirmed-transfer';
import { Avatar, Row, Section, Sheet, useConfirm, useSheet } from '@/components/ui';
import { useWorkspace } from '@/contexts/workspace';
import { useDeleteWorkspaceMutation } from '@/hooks/mutation/workspaces';
import { useMembersQuery } from '@/hooks/query/team';
import { useOfflineReason } from '@/hooks/use-offline-reason';

export function OwnershipSection({ onTransferred }: { onTransferred: () => void }) {
  const { t } = useLingui();
  const { name } = useWorkspace();
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();
  const candidates = useMembersQuery().data?.filter(({ role }) => role !== 'owner') ?? [];
  const transferSheet = useSheet();
  const transferWorkspace = useConfirmedTransfer(onTransferred);
  const deleteMutation = useDeleteWorkspaceMutation();
  const transferObstacle =
    offlineReason ?? (candidates.length === 0 ? t`Invite someone first.` : undefined);

  async function deleteWorkspace() {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`Its campaigns, scheduled posts and uploads are deleted for all members. Published posts stay on their networks. This can’t be undone.`,
      confirmLabel: t`Delete workspace`,
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <>
      <Section title={t`Ownership`}>
        <Row
          title={t`Transfer workspace`}
          subtitle={transferObstacle}
          icon="swap-horizontal-outline"
          isDisabled={transferObstacle !== undefined}
          onPress={transferSheet.open}
        />
        <Row
          title={t`Delete workspace`}
          subtitle={offlineReason}
          icon="trash-outline"
          isDestructive
          hasChevron={false}
          isDisabled={offlineReason !== undefined || deleteMutation.isPending}
          onPress={() => void deleteWorkspace()}
        />
      </Section>
      <Sheet title={t`Transfer workspace`} {...transferSheet.sheetProps}>
        {candidates.map((member) => (
          <Row
            key={member.userId}
            title={member.displayName}
            subtitle={member.email}
            leading={<Avatar name={member.displayName} id={member.userId} />}
            onPress={() => {
              transferSheet.close();
              void transferWorkspace(member);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
