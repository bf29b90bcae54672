import { plural, t } from '@lingui/core/macro';
import { getDaysLeft, isAssetExpired, isAssetExpiringSoon } from '@yonkoma/domain/assets/expiry';
import { getLinkHost } from '@yonkoma/domain/assets/link-url';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

import type { IconName } from '@/components/ui';

export interface AssetStatus {
  label: string;
  icon?: IconName;
  /** Set when the status needs the user's attention. */
  tone?: 'warning' | 'danger';
}

export function getAssetStatus(asset: Asset, now: Instant): AssetStatus {
  if (asset.isLinkBroken) return { label: t`Broken link`, icon: 'unlink-outline', tone: 'danger' };
  if (asset.sourceUrl !== null)
    return { label: getLinkHost(asset.sourceUrl), icon: 'link-outline' };
  if (isAssetExpired(asset, now))
    return {
      label: t({ message: 'Expired', comment: 'Of an uploaded file.' }),
      icon: 'close-circle-outline',
      tone: 'danger',
    };
  const daysLeft = getDaysLeft(asset, now) ?? 0;
  const label = plural(daysLeft, { one: '# day left', other: '# days left' });
  return isAssetExpiringSoon(asset, now)
    ? { label, icon: 'hourglass-outline', tone: 'warning' }
    : { label };
}
