import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Brand } from '@yonkoma/domain/brands/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { splitByEntities, type TextSegment } from '@yonkoma/domain/text/find-entities';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { useLingui } from '@lingui/react/macro';
import { View, type ViewProps } from 'react-native';

import { BrandLogo } from '@/components/brands/brand-logo';
import { AssetCover, MediaPlaceholder } from '@/components/media/asset-cover';
import { Avatar, Icon, type IconName, mergeClasses, Text, type TextProps } from '@/components/ui';
import { useNow } from '@/hooks/use-now';

/** What each destination's layout draws. */
export interface PreviewProps {
  content: Content;
  connection: Connection;
  /** The images and videos that are posted; links to pages are left out. */
  media: Asset[];
  brand: Brand | undefined;
  postedAt: Instant;
}

export function AccountAvatar({
  connection,
  brand,
  size,
}: Pick<PreviewProps, 'connection' | 'brand'> & { size: number }) {
  if (brand) return <BrandLogo brand={brand} size={size} />;
  return <Avatar name={connection.displayName.replace(/^@/, '')} id={connection.id} size={size} />;
}

const ALL_ENTITIES: TextSegment['type'][] = ['url', 'hashtag', 'mention'];
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

interface PreviewTextProps extends TextProps {
  text: string;
  /** The entities that the destination turns into links. */
  linkedEntities?: TextSegment['type'][];
  isUnderlined?: boolean;
}

export function PreviewText({
  text,
  linkedEntities = ALL_ENTITIES,
  isUnderlined,
  children,
  ...textProps
}: PreviewTextProps) {
  const { t } = useLingui();
  if (!text.trim())
    return <Text color="textSecondary" {...textProps}>{t`Your text appears here.`}</Text>;
  const isRightToLeft = RIGHT_TO_LEFT_START.test(text);
  return (
    <Text
      align={isRightToLeft ? 'end' : 'start'}
      style={{ writingDirection: isRightToLeft ? 'rtl' : 'ltr' }}
      {...textProps}
    >
      {children}
      {splitByEntities(text.trim()).map((segment, index) =>
        linkedEntities.includes(segment.type) ? (
          <Text key={index} color="accentText" className={isUnderlined ? 'underline' : undefined}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Networks crop pictures that are very tall or very wide. */
export function getCroppedAspectRatio({ width, height }: Asset): number {
  return width && height
    ? Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
    : MAX_ASPECT_RATIO;
}

interface PreviewMediaProps extends ViewProps {
  /** Absent where the destination needs media and the version has none yet. */
  asset: Asset | undefined;
  content: Content;
  missingIcon?: IconName;
  hasKindBadge?: boolean;
}

export function PreviewMedia({
  asset,
  content,
  missingIcon = 'image-outline',
  hasKindBadge = asset?.kind === 'video',
  className,
  children,
  ...viewProps
}: PreviewMediaProps) {
  const { t } = useLingui();
  const now = useNow();
  const label = asset && (content.altTexts[asset.id] || asset.name);
  return (
    <View
      accessible={Boolean(asset)}
      role={asset && 'img'}
      accessibilityLabel={label}
      className={mergeClasses('overflow-hidden bg-surface', className)}
      {...viewProps}
    >
      {asset ? (
        <AssetCover asset={asset} now={now} isLarge hasKindBadge={hasKindBadge} />
      ) : (
        <MediaPlaceholder icon={missingIcon} label={t`No media yet`} />
      )}
      {children}
    </View>
  );
}

/** The destination's buttons, drawn for recognition only. */
export function ActionIcons({ icons, className }: { icons: IconName[]; className?: string }) {
  return (
    <View aria-hidden className={mergeClasses('flex-row items-center', className)}>
      {icons.map((icon) => (
        <Icon key={icon} name={icon} color="textSecondary" />
      ))}
    </View>
  );
}
