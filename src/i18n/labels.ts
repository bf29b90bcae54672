import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Role } from '@yonkoma/domain/common/permissions';
import { DESTINATION_NAMES } from '@yonkoma/domain/connections/destination-names';
import type { Destination } from '@yonkoma/domain/connections/schemas';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import type { Stage } from '@yonkoma/domain/versions/stages';

export const STATUS_LABELS: Record<VersionStatus, MessageDescriptor> = {
  draft: msg`Draft`,
  in_review: msg`In review`,
  changes_requested: msg`Changes requested`,
  approved: msg`Approved`,
  scheduled: msg`Scheduled`,
  publishing: msg`Publishing`,
  published: msg`Published`,
  failed: msg`Failed`,
};

export const STAGE_LABELS: Record<Stage, MessageDescriptor> = {
  draft: msg`Draft`,
  review: msg({ message: 'Review', comment: 'Noun: the stage in which a version is checked.' }),
  scheduled: msg`Scheduled`,
  results: msg`Results`,
};

export const ROLE_LABELS: Record<Role, MessageDescriptor> = {
  owner: msg`Owner`,
  editor: msg({ message: 'Editor', comment: 'A role in a team.' }),
  approver: msg`Approver`,
  viewer: msg({ message: 'Viewer', comment: 'A role in a team.' }),
};

export function getDestinationName(destination: Destination): string {
  return destination === 'custom' ? t`Other network` : DESTINATION_NAMES[destination];
}
