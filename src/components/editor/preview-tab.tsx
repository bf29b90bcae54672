import { useStore } from 'zustand';

import { PostPreview } from '@/components/previews/post-preview';
import { ScrollArea } from '@/components/ui';

import type { EditorSession } from './editor-session';

export function PreviewTab({
  session: { draft, connection, campaign, version },
}: {
  session: EditorSession;
}) {
  const content = useStore(draft.store, (state) => state.content);
  return (
    <ScrollArea isPadded>
      <PostPreview
        content={content}
        connection={connection}
        brandId={campaign?.brandId}
        scheduledAt={version.scheduledAt}
      />
    </ScrollArea>
  );
}
