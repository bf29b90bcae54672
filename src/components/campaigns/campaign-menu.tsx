import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import { MAX_NAME_LENGTH } from '@yonkoma/domain/common/limits';

import { GuestReviewSheet } from '@/components/guest-review/guest-review-sheet';
import { IconButton, MenuSheet, showToast, useConfirm, useSheet } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import {
  useDeleteCampaignMutation,
  useDuplicateCampaignMutation,
} from '@/hooks/mutation/campaigns';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { createId } from '@/lib/create-id';

/** The header button of Campaign detail with its menu. Viewers have no actions, and see neither. */
export function CampaignMenu({ campaign: { id, name } }: { campaign: Campaign }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const canEdit = usePermission('edit');
  const canDecide = usePermission('decide');
  const offlineReason = useOfflineReason();
  const menu = useSheet();
  const guestReview = useSheet();
  const duplicateMutation = useDuplicateCampaignMutation(id);
  const deleteMutation = useDeleteCampaignMutation(id);
  if (!canEdit && !canDecide) return null;

  function duplicateCampaign() {
    const copyName = t({
      message: `${name} (copy)`,
      comment: 'The name of a duplicated campaign.',
    });
    duplicateMutation.mutate(
      { id: createId(), name: copyName.length > MAX_NAME_LENGTH ? name : copyName },
      {
        onSuccess: (copy) => {
          showToast(t`Duplicated as new drafts`, { tone: 'success' });
          navigation.dispatch(StackActions.replace('CampaignDetail', { campaignId: copy.id }));
        },
      },
    );
  }

  async function deleteCampaign() {
    const isConfirmed = await confirm({
      title: t`Delete “${name}”?`,
      message: t`Its versions, comments and scheduled posts are deleted too. Published posts stay on their networks.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate();
    navigation.dispatch(StackActions.popTo('Tabs'));
  }

  const availability = {
    isDisabled: offlineReason !== undefined || duplicateMutation.isPending,
    description: offlineReason,
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t`More actions`}
        onPress={menu.open}
      />
      <MenuSheet
        {...menu.sheetProps}
        title={name}
        items={[
          canEdit && {
            label: t`Edit idea`,
            icon: 'create-outline',
            onPress: () => navigation.navigate('IdeaEditor', { campaignId: id }),
            ...availability,
          },
          canEdit && {
            label: t({ message: 'Duplicate', comment: 'Verb.' }),
            icon: 'copy-outline',
            onPress: duplicateCampaign,
            ...availability,
          },
          canDecide && {
            label: t`Guest review`,
            icon: 'person-add-outline',
            onPress: guestReview.open,
            ...availability,
          },
          canEdit && {
            label: t`Delete campaign`,
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void deleteCampaign(),
            ...availability,
          },
        ]}
      />
      {canDecide && <GuestReviewSheet campaignId={id} {...guestReview.sheetProps} />}
    </>
  );
}
