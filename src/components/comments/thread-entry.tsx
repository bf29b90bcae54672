import { useLingui } from '@lingui/react/macro';
import type { Comment } from '@yonkoma/domain/comments/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { type Mentionable, splitByMentions } from '@yonkoma/domain/review/mentions';
import type { Approval } from '@yonkoma/domain/versions/schemas';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  IconLabel,
  type Mood,
  SpeechPanel,
  StatusChip,
  Text,
} from '@/components/ui';
import { useResolveCommentMutation } from '@/hooks/mutation/comments';
import { useIsOnline } from '@/hooks/use-is-online';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

interface EntryFrameProps {
  authorId: string | null;
  authorName: string | null;
  isFromGuest: boolean;
  createdAt: Instant;
  trailing?: ReactNode;
  /** The figure's face and the stamp, in manga. */
  mood: Mood;
  stamp?: string;
}

/** A row of the thread, or a comic panel in manga. */
function EntryFrame({
  authorId,
  authorName,
  isFromGuest,
  createdAt,
  trailing,
  mood,
  stamp,
  children,
}: PropsWithChildren<EntryFrameProps>) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const time = useDateFormat().formatTimestamp(createdAt);
  const name = isFromGuest ? t`${authorName} (guest)` : (authorName ?? t`Former member`);
  if (isManga) {
    return (
      <SpeechPanel
        memberId={authorId ?? name}
        mood={mood}
        name={name}
        time={time}
        stamp={stamp}
        actions={trailing}
        className="mx-3 mb-2"
      >
        {children}
      </SpeechPanel>
    );
  }
  return (
    <View className="flex-row gap-3 px-4 py-2">
      <Avatar name={name} id={authorId} size={32} />
      <View className="flex-1">
        <View className="min-h-6 flex-row items-center gap-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="meta" color="textTertiary" className="grow">
            {time}
          </Text>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

interface CommentEntryProps {
  comment: Comment;
  members: Mentionable[];
  canResolve: boolean;
  /** The version's author answers, and everyone else asks. */
  isReply: boolean;
}

/** Memoized, because the editor renders its threads again at each autosave. */
export const CommentEntry = memo(function CommentEntry({
  comment,
  members,
  canResolve,
  isReply,
}: CommentEntryProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const isOnline = useIsOnline();
  const resolveMutation = useResolveCommentMutation(comment.id);
  const { resolved, body, mentionedUserIds } = comment;
  const mentionedMembers = members.filter(({ userId }) => mentionedUserIds.includes(userId));

  const resolveButton = canResolve && (
    <Button
      label={
        resolved
          ? t({ message: 'Reopen', comment: 'Verb: open a resolved comment again.' })
          : t({ message: 'Resolve', comment: 'Verb: close a comment.' })
      }
      variant={isManga ? 'outline' : 'link'}
      size="small"
      className={isManga ? undefined : '-my-2'}
      isDisabled={!isOnline}
      onPress={() => resolveMutation.mutate(!resolved)}
    />
  );
  return (
    <EntryFrame
      {...comment}
      mood={isReply ? 'reply' : 'ask'}
      stamp={resolved ? t({ message: 'Resolved', comment: 'Of a comment.' }) : undefined}
      trailing={resolveButton}
    >
      <Text
        selectable
        align={isManga ? 'center' : 'start'}
        weight={isManga ? 'semibold' : undefined}
        color={resolved ? 'textSecondary' : 'text'}
      >
        {splitByMentions(body, mentionedMembers).map(({ text, userIds }, index) =>
          userIds.length > 0 ? (
            <Text key={index} color="accentText" weight="semibold">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {resolved && !isManga && <IconLabel icon="checkmark" label={t`Resolved`} color="success" />}
    </EntryFrame>
  );
});

export function DecisionEntry({ approval }: { approval: Approval }) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { approverId, approverName, decision, note, at } = approval;
  const decisionLabel = t(STATUS_LABELS[decision]);
  return (
    <EntryFrame
      authorId={approverId}
      authorName={approverName}
      isFromGuest={approverId === null && approverName !== null}
      createdAt={at}
      mood={decision === 'approved' ? 'approve' : 'alert'}
      stamp={note ? decisionLabel : undefined}
    >
      {isManga ? (
        <Text selectable align="center" weight={note ? 'semibold' : 'display'}>
          {note || decisionLabel}
        </Text>
      ) : (
        <View className="items-start gap-1 pt-0.5">
          <StatusChip status={decision} />
          {note !== '' && <Text selectable>{note}</Text>}
        </View>
      )}
    </EntryFrame>
  );
}
