import { useLingui } from '@lingui/react/macro';

import { getAssetStatus } from '@/components/media/asset-status';
import { Banner } from '@/components/ui';
import { useAssetQuery } from '@/hooks/query/assets';
import { useNow } from '@/hooks/use-now';

interface LogoNoticeProps {
  logoAssetId: string;
  onReplace: (() => void) | undefined;
}

/** Warns that a logo is about to expire, has expired or is a broken link. */
export function LogoNotice({ logoAssetId, onReplace }: LogoNoticeProps) {
  const { t } = useLingui();
  const now = useNow();
  const { data: logo } = useAssetQuery(logoAssetId);
  const status = logo && getAssetStatus(logo, now);
  if (!status?.tone) return null;
  return (
    <Banner
      tone={status.tone}
      icon={status.icon}
      title={t`Logo`}
      message={status.label}
      action={onReplace && { label: t`Replace`, onPress: onReplace }}
    />
  );
}
