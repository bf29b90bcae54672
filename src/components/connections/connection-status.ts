import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { IconName } from '@/components/ui';
import type { ColorName } from '@/theme/tokens';

interface StatusStyle {
  label: MessageDescriptor;
  icon: IconName;
  color: ColorName;
}

export function getStatusStyle({ status, network }: Connection, isDemo: boolean): StatusStyle {
  if (status === 'expired')
    return {
      label: msg({ message: 'Expired', context: 'connection' }),
      icon: 'alert-circle-outline',
      color: 'danger',
    };
  if (status === 'revoked')
    return { label: msg`Disconnected`, icon: 'unlink-outline', color: 'textTertiary' };
  if (network === 'manual')
    return {
      label: msg({ message: 'By hand', comment: 'Of a connection: the user posts by hand.' }),
      icon: 'hand-left-outline',
      color: 'textTertiary',
    };
  if (isDemo) return { label: msg`Simulated`, icon: 'flask-outline', color: 'textTertiary' };
  return {
    label: msg({ message: 'Active', comment: 'Of a connection.' }),
    icon: 'checkmark-circle-outline',
    color: 'success',
  };
}
