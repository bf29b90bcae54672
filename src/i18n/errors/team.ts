import { msg } from '@lingui/core/macro';
import type { teamErrorStatuses } from '@yonkoma/domain/team/error-codes';
import { MAX_TEAM_SIZE } from '@yonkoma/domain/team/schemas';

import type { ErrorMessages } from './common';

export const teamErrorMessages: ErrorMessages<typeof teamErrorStatuses> = {
  invite_for_other_address: () => msg`This invite is for another e-mail address.`,
  already_invited: () => msg`This e-mail address is already invited.`,
  already_member: () => msg`This person is already on the team.`,
  owner_must_transfer: () => msg`The owner has to transfer the workspace first.`,
  team_full: () => msg`The team has reached its limit of ${{ limit: MAX_TEAM_SIZE }}.`,
};
