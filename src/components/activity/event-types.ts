import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ActivityType } from '@yonkoma/domain/activity/schemas';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme/tokens';

export interface EventLook {
  title: MessageDescriptor;
  icon: IconName;
  tone?: Tone;
}

export const EVENT_TYPES: Record<ActivityType, EventLook> = {
  workspace_created: { title: msg`Workspace created`, icon: 'briefcase-outline' },
  workspace_updated: { title: msg`Workspace updated`, icon: 'briefcase-outline' },
  workspace_transferred: { title: msg`Ownership transferred`, icon: 'key-outline' },
  publishing_paused: { title: msg`Publishing paused`, icon: 'pause', tone: 'warning' },
  publishing_resumed: { title: msg`Publishing resumed`, icon: 'play', tone: 'info' },
  member_invited: { title: msg`Member invited`, icon: 'mail-outline' },
  invite_revoked: { title: msg`Invite revoked`, icon: 'mail-outline' },
  member_joined: { title: msg`Member joined`, icon: 'person-add-outline' },
  member_role_changed: { title: msg`Role changed`, icon: 'person-outline' },
  member_removed: { title: msg`Member removed`, icon: 'person-remove-outline' },
  member_left: { title: msg`Member left`, icon: 'person-remove-outline' },
  guest_invited: { title: msg`Guest invited`, icon: 'mail-outline' },
  guest_revoked: { title: msg`Guest link revoked`, icon: 'mail-outline' },
  connection_added: { title: msg`Connection added`, icon: 'link-outline' },
  connection_reconnected: { title: msg`Reconnected`, icon: 'link-outline', tone: 'success' },
  connection_disconnected: { title: msg`Disconnected`, icon: 'unlink-outline' },
  connection_expired: { title: msg`Connection expired`, icon: 'unlink-outline', tone: 'warning' },
  slots_updated: { title: msg`Posting slots updated`, icon: 'time-outline' },
  brand_created: { title: msg`Brand added`, icon: 'color-palette-outline' },
  brand_updated: { title: msg`Brand updated`, icon: 'color-palette-outline' },
  brand_deleted: { title: msg`Brand deleted`, icon: 'trash-outline' },
  product_created: { title: msg`Product added`, icon: 'pricetag-outline' },
  product_updated: { title: msg`Product updated`, icon: 'pricetag-outline' },
  product_deleted: { title: msg`Product deleted`, icon: 'trash-outline' },
  asset_added: { title: msg`Asset added`, icon: 'image-outline' },
  asset_deleted: { title: msg`Asset deleted`, icon: 'trash-outline' },
  asset_expiring: { title: msg`Upload expires soon`, icon: 'hourglass-outline', tone: 'warning' },
  asset_expired: { title: msg`Upload expired`, icon: 'hourglass-outline' },
  campaign_created: { title: msg`Campaign created`, icon: 'bulb-outline' },
  campaign_updated: { title: msg`Campaign updated`, icon: 'bulb-outline' },
  campaign_duplicated: { title: msg`Campaign duplicated`, icon: 'copy-outline' },
  campaign_deleted: { title: msg`Campaign deleted`, icon: 'trash-outline' },
  posts_imported: { title: msg`Posts imported`, icon: 'download-outline' },
  version_created: { title: msg`Version added`, icon: 'create-outline' },
  version_deleted: { title: msg`Version deleted`, icon: 'trash-outline' },
  version_submitted: { title: msg`Submitted for review`, icon: 'eye-outline', tone: 'warning' },
  version_approved: { title: msg`Approved`, icon: 'checkmark', tone: 'approval' },
  version_changes_requested: {
    title: msg`Changes requested`,
    icon: 'arrow-undo-outline',
    tone: 'changes',
  },
  version_returned_to_draft: { title: msg`Returned to draft`, icon: 'create-outline' },
  version_scheduled: { title: msg`Scheduled`, icon: 'time-outline', tone: 'info' },
  version_rescheduled: { title: msg`Rescheduled`, icon: 'time-outline', tone: 'info' },
  version_unscheduled: {
    title: msg({ message: 'Unscheduled', comment: 'Event: a post was taken off the schedule.' }),
    icon: 'time-outline',
  },
  comment_added: { title: msg`New comment`, icon: 'chatbubble-outline' },
  manual_post_due: { title: msg`Time to post by hand`, icon: 'hand-left-outline', tone: 'warning' },
  version_published: { title: msg`Published`, icon: 'checkmark-done', tone: 'success' },
  publish_failed: { title: msg`Post failed`, icon: 'alert-circle-outline', tone: 'danger' },
  publish_retried: { title: msg`Post retried`, icon: 'refresh', tone: 'progress' },
};
