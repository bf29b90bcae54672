import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { IconButton, MenuSheet, useConfirm, useSheet } from '@/components/ui';
import { useDeleteVersionMutation, useUnscheduleVersionMutation } from '@/hooks/mutation/versions';
import { useCopyText } from '@/hooks/use-copy-text';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import type { EditorSession } from './editor-session';

interface EditorMenuProps {
  session: EditorSession;
  /** Given while the content is locked but may be edited. */
  onEdit?: () => void;
}

export function EditorMenu({ session: { version, actions, draft }, onEdit }: EditorMenuProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const menu = useSheet();
  const offlineReason = useOfflineReason();
  const unscheduleMutation = useUnscheduleVersionMutation();
  const deleteMutation = useDeleteVersionMutation(() => navigation.goBack());
  const onlineOnly = { isDisabled: Boolean(offlineReason), description: offlineReason };

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t`Delete this version?`,
      message: t`Its comments and history are deleted too. A published post stays on its network.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(version.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t`More actions`}
        onPress={menu.open}
      />
      <MenuSheet
        {...menu.sheetProps}
        title={t`Version`}
        items={[
          onEdit && { label: t`Edit text`, icon: 'create-outline', onPress: onEdit },
          {
            label: t`Copy text`,
            icon: 'copy-outline',
            onPress: () => copyText(draft.store.getState().content.text),
          },
          {
            label: t`History`,
            icon: 'time-outline',
            onPress: () => navigation.navigate('VersionHistory', { versionId: version.id }),
          },
          {
            label: t`Open campaign`,
            icon: 'albums-outline',
            onPress: () =>
              navigation.navigate(
                'CampaignDetail',
                { campaignId: version.campaignId },
                { pop: true },
              ),
          },
          actions.canUnschedule && {
            ...onlineOnly,
            label: t`Unschedule`,
            icon: 'arrow-undo-outline',
            onPress: () => unscheduleMutation.mutate(version.id),
          },
          actions.canDelete && {
            ...onlineOnly,
            label: t`Delete version`,
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </>
  );
}
