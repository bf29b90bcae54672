import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { detachAsset } from '@yonkoma/domain/assets/deletion';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Content } from '@yonkoma/domain/versions/schemas';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Badge, Icon, Touchable, useSheet } from '@/components/ui';
import { useAssetQuery } from '@/hooks/query/assets';
import { useNow } from '@/hooks/use-now';

import { getAssetStatus } from './asset-status';
import { AttachedCover } from './attached-cover';
import { AttachmentSheet } from './attachment-sheet';
import { MediaFrame } from './media-frame';

interface AttachmentTileProps {
  assetId: string;
  now: Instant;
  altText: string | undefined;
  position: number;
  total: number;
  onPress: () => void;
  onRemove?: () => void;
}

function AttachmentTile({
  assetId,
  now,
  altText,
  position,
  total,
  onPress,
  onRemove,
}: AttachmentTileProps) {
  const { t } = useLingui();
  const { data: asset } = useAssetQuery(assetId);
  const status = asset && getAssetStatus(asset, now);
  const name = asset?.name ?? t`Media ${position} of ${total}`;
  return (
    <View>
      <Touchable
        accessibilityLabel={t`Media ${position} of ${total}`}
        accessibilityHint={altText}
        onPress={onPress}
      >
        <MediaFrame className="size-28">
          <AttachedCover assetId={assetId} now={now} />
          <View className="absolute inset-1.5 items-start justify-between">
            <View className="pe-7">
              {altText !== undefined && (altText !== '' || onRemove) && (
                <Badge
                  tone="overlay"
                  icon={altText === '' ? 'add' : 'checkmark'}
                  label={t({ message: 'ALT', comment: 'Badge on a photo: alt text.' })}
                  className="min-h-5 gap-0.5 ps-1 pe-1.5"
                />
              )}
            </View>
            {status?.tone && (
              <Badge
                tone={status.tone}
                icon={status.icon}
                label={status.label}
                className="min-h-5 max-w-full px-1"
              />
            )}
          </View>
        </MediaFrame>
      </Touchable>
      {onRemove && (
        <Touchable
          accessibilityLabel={t`Remove ${name}`}
          onPress={onRemove}
          className="absolute end-0 top-0 size-11 items-end p-1.5"
        >
          <View className="size-6 items-center justify-center rounded-full bg-overlay">
            <Icon name="close" size={16} color="onFill" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

type Attachments = Pick<Content, 'assetIds' | 'altTexts'>;

interface MediaAttachmentsProps {
  assetIds: string[];
  /** Omit it for ideas and products, whose attachments have no alt text of their own. */
  altTexts?: Attachments['altTexts'];
  onChange: (attachments: Attachments) => void;
  /** When false, a tile opens the full-screen viewer. */
  isEditable?: boolean;
}

export function MediaAttachments({
  assetIds,
  altTexts,
  onChange,
  isEditable = true,
}: MediaAttachmentsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const sheet = useSheet();
  const [editedId, setEditedId] = useState('');
  if (assetIds.length === 0) return null;

  const attachments = { assetIds, altTexts: altTexts ?? {} };
  const getAltText = (assetId: string) => altTexts && (altTexts[assetId] ?? '');

  function openAttachment(assetId: string, index: number): void {
    if (!isEditable)
      return navigation.navigate('MediaViewer', { assetIds, initialIndex: index, altTexts });
    setEditedId(assetId);
    sheet.open();
  }

  function moveAttachment(targetIndex: number): void {
    const otherIds = assetIds.filter((id) => id !== editedId);
    onChange({
      ...attachments,
      assetIds: [...otherIds.slice(0, targetIndex), editedId, ...otherIds.slice(targetIndex)],
    });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-2"
      >
        {assetIds.map((assetId, index) => (
          <AttachmentTile
            key={assetId}
            assetId={assetId}
            now={now}
            altText={getAltText(assetId)}
            position={index + 1}
            total={assetIds.length}
            onPress={() => openAttachment(assetId, index)}
            onRemove={isEditable ? () => onChange(detachAsset(attachments, assetId)) : undefined}
          />
        ))}
      </ScrollView>
      {isEditable && assetIds.includes(editedId) && (
        <AttachmentSheet
          {...sheet.sheetProps}
          assetId={editedId}
          index={assetIds.indexOf(editedId)}
          total={assetIds.length}
          value={getAltText(editedId)}
          onChange={(altText) =>
            onChange({ assetIds, altTexts: { ...altTexts, [editedId]: altText } })
          }
          onMove={moveAttachment}
        />
      )}
    </>
  );
}
