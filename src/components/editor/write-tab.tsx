import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { BrandKitSheet } from '@/components/brands/brand-kit-sheet';
import { BrandLogo } from '@/components/brands/brand-logo';
import { LinkBuilderSheet } from '@/components/brands/link-builder-sheet';
import { AssetPickerSheet } from '@/components/media/asset-picker-sheet';
import type { Insertion } from '@/components/media/insertion';
import { Avatar, IconButton, mergeClasses, ScrollArea } from '@/components/ui';
import { useBrand } from '@/hooks/query/brands';
import { insertText, replaceAngleBrackets, replaceAssets } from '@/lib/editor/content-edits';
import { useTheme } from '@/theme/theme';

import { CharacterCounter } from './character-counter';
import { DraftAltTextSheet, DraftAttachments, PostTextField, TitleField } from './draft-fields';
import type { EditorSession } from './editor-session';
import { PostTime } from './post-time';
import { type FixHandlers, PrePublishCheck } from './pre-publish-check';

type SheetName = 'media' | 'link' | 'brand' | 'altText';

export function WriteTab({
  session,
  onPlanTime,
}: {
  session: EditorSession;
  onPlanTime: () => void;
}) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const navigation = useNavigation();
  const { draft, validator, connection, campaign, version } = session;
  const brand = useBrand(campaign?.brandId);
  const assetIds = useStore(draft.store, (state) => state.content.assetIds);
  const textRef = useRef<TextInput>(null);
  const titleRef = useRef<TextInput>(null);
  const caretRef = useRef(Infinity);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  /** The attachments that the sheet opened last replaces or describes. */
  const [targetIds, setTargetIds] = useState<string[]>([]);

  const getContent = () => draft.store.getState().content;
  const getSheetProps = (name: SheetName) => ({
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });

  function openSheet(name: SheetName, ids: string[] = []) {
    setSheetName(name);
    setTargetIds(ids);
  }

  function insert({ text, assets }: Insertion, removedIds = targetIds) {
    draft.edit({
      text: insertText(getContent().text, caretRef.current, text),
      ...replaceAssets(getContent(), removedIds, assets),
    });
  }

  const fixHandlers: FixHandlers = {
    editText: () => textRef.current?.focus(),
    editTitle: () => titleRef.current?.focus(),
    editAltText: (finding) => openSheet('altText', finding.assetIds),
    addMedia: () => openSheet('media'),
    replaceAssets: (finding) => openSheet('media', finding.assetIds),
    removeAssets: (finding) => draft.edit(replaceAssets(getContent(), finding.assetIds, [])),
    replaceBrackets() {
      const { text, title } = getContent();
      draft.edit({ text: replaceAngleBrackets(text), title: replaceAngleBrackets(title) });
    },
    moveLinksToText(finding) {
      const links = validator.assets.filter(({ id }) => finding.assetIds.includes(id));
      insert({ text: links.map((link) => link.sourceUrl).join(' '), assets: [] }, finding.assetIds);
    },
    reconnect: () => navigation.navigate('AddConnection', { connectionId: connection.id }),
  };

  const toolColor = isManga ? 'text' : 'accentText';
  return (
    <>
      <ScrollArea
        className={mergeClasses(
          'flex-row gap-3',
          isManga ? 'mx-3 mb-2 border-[3px] border-text p-3' : 'p-4',
        )}
      >
        {brand ? (
          <BrandLogo brand={brand} size={36} />
        ) : (
          <Avatar name={connection.displayName} id={connection.id} />
        )}
        <View className="flex-1 gap-3">
          {validator.rules.title && <TitleField ref={titleRef} draft={draft} />}
          <PostTextField
            ref={textRef}
            draft={draft}
            onCaretChange={(index) => {
              caretRef.current = index;
            }}
          />
          <DraftAttachments draft={draft} />
          <PostTime version={version} />
          {/* The blank space below the post focuses the text. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="grow"
            onPress={() => textRef.current?.focus()}
          />
        </View>
      </ScrollArea>
      <PrePublishCheck session={session} fixHandlers={fixHandlers} />
      <View
        className={mergeClasses(
          'min-h-12 flex-row items-center',
          isManga
            ? 'mx-3 mb-2 border-[3px] border-text pe-3'
            : 'border-t border-border pe-4 ps-1.5',
        )}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
        >
          {validator.rules.media.maxAssetCount > 0 && (
            <IconButton
              icon="images-outline"
              color={toolColor}
              accessibilityLabel={t`Add media`}
              onPress={() => openSheet('media')}
            />
          )}
          <IconButton
            icon="link-outline"
            color={toolColor}
            accessibilityLabel={t`Add link`}
            onPress={() => openSheet('link')}
          />
          <IconButton
            icon="pricetag-outline"
            color={toolColor}
            accessibilityLabel={t`Brand kit`}
            onPress={() => openSheet('brand')}
          />
          {version.status !== 'failed' && (
            <IconButton
              icon={version.scheduledAt ? 'time' : 'time-outline'}
              color={toolColor}
              accessibilityLabel={t`Planned time`}
              onPress={onPlanTime}
            />
          )}
        </ScrollView>
        <CharacterCounter draft={draft} rules={validator.rules} />
      </View>
      <AssetPickerSheet {...getSheetProps('media')} attachedIds={assetIds} onInsert={insert} />
      <LinkBuilderSheet
        {...getSheetProps('link')}
        campaignName={campaign?.name ?? ''}
        connection={connection}
        onInsert={insert}
      />
      <BrandKitSheet
        {...getSheetProps('brand')}
        brandId={campaign?.brandId ?? null}
        onInsert={insert}
      />
      {targetIds[0] && (
        <DraftAltTextSheet {...getSheetProps('altText')} draft={draft} assetId={targetIds[0]} />
      )}
    </>
  );
}
