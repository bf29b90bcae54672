import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Role } from '@yonkoma/domain/common/permissions';

import type { IconName, Option } from '@/components/ui';
import { ROLE_LABELS } from '@/i18n/labels';

const ROLE_DETAILS: Record<Role, { icon: IconName; description: MessageDescriptor }> = {
  owner: { icon: 'key-outline', description: msg`Can do everything` },
  editor: { icon: 'create-outline', description: msg`Writes and schedules` },
  approver: {
    icon: 'checkmark-circle-outline',
    description: msg({
      message: 'Comments and approves',
      comment: 'What a person in this role does.',
    }),
  },
  viewer: { icon: 'eye-outline', description: msg`Reads only` },
};

export function useRoleOptions<Value extends Role>(roles: readonly Value[]): Option<Value>[] {
  const { t } = useLingui();
  return roles.map((role) => ({
    value: role,
    label: t(ROLE_LABELS[role]),
    description: t(ROLE_DETAILS[role].description),
    icon: ROLE_DETAILS[role].icon,
  }));
}
