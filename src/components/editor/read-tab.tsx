import { useLingui } from '@lingui/react/macro';
import type { Baseline } from '@yonkoma/domain/review/baseline';
import { isReadOnly } from '@yonkoma/domain/versions/actions';
import { useStore } from 'zustand';

import { CommentThread } from '@/components/comments/comment-thread';
import { ScheduledPushPrompt } from '@/components/notifications/push-prompt';
import { VersionJobStatus } from '@/components/queue/version-job-status';
import { VersionResults } from '@/components/results/version-results';
import { ChangesSinceDecision } from '@/components/review/changes-since-decision';
import { Note, ScrollArea, Section, SectionHeader } from '@/components/ui';

import type { EditorSession } from './editor-session';
import { PostContent } from './post-content';
import { PostTime } from './post-time';
import { PrePublishCheck } from './pre-publish-check';

interface ReadTabProps {
  session: EditorSession;
  /** Given when the tab shows the changes since a decision in place of the content. */
  baseline: Baseline | null;
  onRefresh: () => Promise<unknown>;
}

/** The first tab while the content is not being edited. In review, the thread follows the content. */
export function ReadTab({ session, baseline, onRefresh }: ReadTabProps) {
  const { t } = useLingui();
  const { version, draft } = session;
  const content = useStore(draft.store, (state) => state.content);
  const contentSection = (
    <Section isPadded>
      {baseline ? (
        <ChangesSinceDecision baseline={baseline} content={content} />
      ) : (
        <PostContent content={content} />
      )}
      <PostTime version={version} />
    </Section>
  );

  if (version.status === 'in_review') {
    const header = (
      <>
        {contentSection}
        <PrePublishCheck session={session} />
        <SectionHeader title={t`Comments`} variant="plain" />
      </>
    );
    return (
      <CommentThread
        version={version}
        header={header}
        empty={<Note text={t`No comments yet`} />}
        onRefresh={onRefresh}
      />
    );
  }
  return (
    <ScrollArea onRefresh={onRefresh}>
      {version.status === 'scheduled' ? (
        <ScheduledPushPrompt posts={[version]} />
      ) : (
        <VersionJobStatus versionId={version.id} />
      )}
      {contentSection}
      {!isReadOnly(version.status) && <PrePublishCheck session={session} />}
      <VersionResults version={version} />
    </ScrollArea>
  );
}
