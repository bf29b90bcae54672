import { useLingui } from '@lingui/react/macro';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { AltTextSheet } from '@/components/media/alt-text-sheet';
import { MediaAttachments } from '@/components/media/media-attachments';
import { Input, type SheetProps } from '@/components/ui';
import type { Draft } from '@/lib/editor/draft-store';

const MIN_TEXT_HEIGHT = 96;

interface FieldProps {
  draft: Draft;
  ref: Ref<TextInput>;
}

export function TitleField({ draft, ref }: FieldProps) {
  const { t } = useLingui();
  const title = useStore(draft.store, (state) => state.content.title);
  return (
    <Input
      ref={ref}
      accessibilityLabel={t({ message: 'Title', comment: 'Of a video.' })}
      placeholder={t`Title`}
      variant="header"
      multiline
      submitBehavior="blurAndSubmit"
      scrollEnabled={false}
      value={title}
      onChangeText={(nextTitle) => draft.edit({ title: nextTitle })}
      style={{ minHeight: 44, paddingTop: 6 }}
    />
  );
}

export function PostTextField({
  draft,
  ref,
  onCaretChange,
}: FieldProps & { onCaretChange: (index: number) => void }) {
  const { t } = useLingui();
  const text = useStore(draft.store, (state) => state.content.text);
  return (
    <Input
      ref={ref}
      accessibilityLabel={t({ message: 'Post text', comment: 'Noun: the text of a post.' })}
      placeholder={t`Write your post`}
      multiline
      scrollEnabled={false}
      value={text}
      onChangeText={(nextText) => draft.edit({ text: nextText })}
      onSelectionChange={({ nativeEvent }) => onCaretChange(nativeEvent.selection.end)}
      style={{ minHeight: MIN_TEXT_HEIGHT }}
    />
  );
}

export function DraftAttachments({ draft }: { draft: Draft }) {
  const assetIds = useStore(draft.store, (state) => state.content.assetIds);
  const altTexts = useStore(draft.store, (state) => state.content.altTexts);
  return (
    <MediaAttachments
      assetIds={assetIds}
      altTexts={altTexts}
      isEditable
      onChange={(media) => draft.edit(media)}
    />
  );
}

interface DraftAltTextSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  draft: Draft;
  assetId: string;
}

export function DraftAltTextSheet({ draft, assetId, ...sheetProps }: DraftAltTextSheetProps) {
  const altTexts = useStore(draft.store, (state) => state.content.altTexts);
  return (
    <AltTextSheet
      {...sheetProps}
      assetId={assetId}
      value={altTexts[assetId] ?? ''}
      onChange={(altText) => draft.edit({ altTexts: { ...altTexts, [assetId]: altText } })}
    />
  );
}
