import { useLingui } from '@lingui/react/macro';
import { isApproved } from '@yonkoma/domain/versions/actions';
import { getContent, isSameContent } from '@yonkoma/domain/versions/content';
import type { Snapshot, Version } from '@yonkoma/domain/versions/schemas';

import { PostContent } from '@/components/editor/post-content';
import {
  Button,
  Divider,
  Footer,
  Sheet,
  type SheetProps,
  showToast,
  useConfirm,
} from '@/components/ui';
import { useUpdateVersionMutation } from '@/hooks/mutation/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';

import { ContentDiff } from './content-diff';

interface SnapshotSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  snapshot: Snapshot;
  version: Version;
  canEdit: boolean;
}

export function SnapshotSheet({ snapshot, version, canEdit, ...sheetProps }: SnapshotSheetProps) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { formatDayTime } = useDateFormat();
  const offlineReason = useOfflineReason();
  const updateMutation = useUpdateVersionMutation(version);
  const isCurrent = isSameContent(snapshot, version);

  async function restoreSnapshot() {
    const isConfirmed = await confirm({
      title: t`Replace the current text and media?`,
      message: isApproved(version.status)
        ? t`Editing the text or media returns it to Draft.`
        : undefined,
      confirmLabel: t`Replace`,
    });
    if (!isConfirmed) return;
    const changes = { ...getContent(snapshot), isRestore: true };
    updateMutation.mutate(changes, {
      onSuccess({ isServerCopyNewer }) {
        if (!isServerCopyNewer) showToast(t`Restored`, { tone: 'success' });
        sheetProps.onClose();
      },
    });
  }

  const footer = canEdit && !isCurrent && (
    <Footer note={offlineReason}>
      <Button
        label={t`Restore`}
        isDisabled={Boolean(offlineReason)}
        isLoading={updateMutation.isPending}
        onPress={() => void restoreSnapshot()}
      />
    </Footer>
  );
  return (
    <Sheet {...sheetProps} title={formatDayTime(snapshot.createdAt)} isPadded footer={footer}>
      <PostContent content={snapshot} />
      {!isCurrent && (
        <>
          <Divider />
          <ContentDiff
            title={t`Compared with the current text`}
            before={version}
            after={snapshot}
          />
        </>
      )}
    </Sheet>
  );
}
