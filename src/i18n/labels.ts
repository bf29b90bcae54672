import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Role } from '@yonkoma/domain/common/permissions';
import { DESTINATION_NAMES } from '@yonkoma/domain/connections/destination-names';
import type { Destination } from '@yonkoma/domain/connections/schemas';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import type { Stage } from '@yonkoma/domain/versions/stages';

export const STATUS_LABELS: Record<VersionStatus, MessageDescriptor> = {
  draft: msg({ message: 'Draft', comment: 'Noun: status of a version.' }),
  in_review: msg`In review`,
  changes_requested: msg`Changes requested`,
  approved: msg({ message: 'Approved', comment: 'Status of a version.' }),
  scheduled: msg({ message: 'Scheduled', comment: 'Status of a version.' }),
  publishing: msg({
    message: 'Publishing',
    comment: 'Status of a version that is being posted now.',
  }),
  published: msg({ message: 'Published', comment: 'Status of a version.' }),
  failed: msg({ message: 'Failed', comment: 'Status of a version that could not be posted.' }),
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
