import { useLingui } from '@lingui/react/macro';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Button, QueryBoundary, SkeletonRows } from '@/components/ui';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { useActor, usePermission } from '@/contexts/workspace';
import { useCommentsQuery } from '@/hooks/query/comments';
import { useMembersQuery } from '@/hooks/query/team';
import { useVersionHistoryQuery } from '@/hooks/query/versions';

import { CommentEntry, DecisionEntry } from './thread-entry';

interface CommentThreadProps {
  version: Version;
  header?: ReactNode;
  empty?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A version's comments and decisions, oldest first. */
export function CommentThread({ version, header, empty, onRefresh }: CommentThreadProps) {
  const { t } = useLingui();
  const { userId } = useActor();
  const canComment = usePermission('comment');
  const commentsQuery = useCommentsQuery(version.id);
  const approvals = useVersionHistoryQuery(version.id).data?.approvals ?? [];
  const members = useMembersQuery().data ?? [];
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const shownCountRef = useRef(commentsQuery.data?.length);

  const comments = commentsQuery.data ?? [];
  const entries = [
    ...comments,
    ...approvals.map((approval) => ({ ...approval, createdAt: approval.at })),
  ].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));

  function revealOwnNewComment() {
    const hasGrown = comments.length > (shownCountRef.current ?? Infinity);
    if (hasGrown && comments.at(-1)?.authorId === userId) scrollRef.current?.scrollToEnd();
    shownCountRef.current = commentsQuery.data?.length;
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow pb-2"
      onContentSizeChange={revealOwnNewComment}
    >
      {header}
      <QueryBoundary query={commentsQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          entries.length === 0
            ? empty
            : entries.map((entry) =>
                'decision' in entry ? (
                  <DecisionEntry key={entry.id} approval={entry} />
                ) : (
                  <CommentEntry
                    key={entry.id}
                    comment={entry}
                    members={members}
                    canResolve={canComment}
                    isReply={entry.authorId === version.authorId}
                  />
                ),
              )
        }
      </QueryBoundary>
      {commentsQuery.hasNextPage && (
        <Button
          label={t`Show more`}
          variant="link"
          isLoading={commentsQuery.isFetchingNextPage}
          onPress={() => void commentsQuery.fetchNextPage()}
        />
      )}
    </ScrollView>
  );
}
