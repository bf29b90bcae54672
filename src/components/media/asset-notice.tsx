import { useLingui } from '@lingui/react/macro';
import { isAssetExpired, isAssetExpiringSoon } from '@yonkoma/domain/assets/expiry';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

import { Banner } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useCheckLinkMutation } from '@/hooks/mutation/assets';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDateFormat } from '@/i18n/use-date-format';

function BrokenLinkNotice({ assetId }: { assetId: string }) {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const isOnline = useIsOnline();
  const checkLink = useCheckLinkMutation(assetId);
  return (
    <Banner
      isInset
      tone="danger"
      icon="unlink-outline"
      title={t`Broken link`}
      message={t`It doesn’t answer, or it isn’t a public https address.`}
      action={
        canEdit
          ? {
              label: t`Try again`,
              onPress: () => checkLink.mutate(),
              isDisabled: !isOnline || checkLink.isPending,
            }
          : undefined
      }
    />
  );
}

/** Explains a broken link, or an upload that has expired or soon will. */
export function AssetNotice({ asset, now }: { asset: Asset; now: Instant }) {
  const { t } = useLingui();
  const { formatDate } = useDateFormat();
  if (asset.isLinkBroken) return <BrokenLinkNotice assetId={asset.id} />;
  if (asset.expiresAt === null) return null;
  if (isAssetExpired(asset, now)) {
    return (
      <Banner
        isInset
        tone="danger"
        icon="close-circle-outline"
        title={t`Expired`}
        message={t`The file was deleted after 180 days. Upload it again to use it.`}
      />
    );
  }
  if (!isAssetExpiringSoon(asset, now)) return null;
  const date = formatDate(asset.expiresAt);
  return (
    <Banner
      isInset
      tone="warning"
      icon="hourglass-outline"
      message={t`This file will be deleted on ${date}. Upload it again to keep using it.`}
    />
  );
}
