import { useLingui } from '@lingui/react/macro';
import { MAX_COMMENT_LENGTH } from '@yonkoma/domain/common/limits';
import {
  completeMention,
  findMentionedUserIds,
  suggestMentions,
} from '@yonkoma/domain/review/mentions';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  Chip,
  ChipRow,
  FieldError,
  IconButton,
  Input,
  mergeClasses,
  Text,
} from '@/components/ui';
import { useActor } from '@/contexts/workspace';
import { useCreateCommentMutation } from '@/hooks/mutation/comments';
import { useMembersQuery } from '@/hooks/query/team';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useUnsentText } from '@/hooks/use-unsent-text';
import { useTheme } from '@/theme/theme';

const MAX_INPUT_HEIGHT = 120;

/** Stays mounted while hidden, so that a half-written comment survives a change of tab. */
export function CommentComposer({
  versionId,
  isVisible,
}: {
  versionId: string;
  isVisible: boolean;
}) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { userId } = useActor();
  const offlineReason = useOfflineReason();
  const members = useMembersQuery().data ?? [];
  const createMutation = useCreateCommentMutation(versionId);
  const { id, text: body, setText, markSent } = useUnsentText(`comment/${versionId}`, isVisible);
  const [caret, setCaret] = useState(body.length);
  if (!isVisible) return null;

  const isEmpty = body.trim() === '';
  const isTooLong = body.length > MAX_COMMENT_LENGTH;
  const ownName = members.find((member) => member.userId === userId)?.displayName;
  const teammates = members.filter((member) => member.userId !== userId);
  const suggestions = suggestMentions(body.slice(0, caret), teammates);

  function changeBody(nextBody: string) {
    setText(nextBody);
    setCaret(nextBody.length - Math.max(0, body.length - caret));
  }

  function sendComment() {
    createMutation.mutate(
      { id, body, mentionedUserIds: findMentionedUserIds(body, teammates) },
      { onSuccess: markSent },
    );
  }

  return (
    <View>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((member) => (
            <Chip
              key={member.userId}
              label={member.displayName}
              leading={<Avatar name={member.displayName} id={member.userId} size={22} />}
              onPress={() => changeBody(completeMention(body, caret, member))}
            />
          ))}
        </ChipRow>
      )}
      <View className={mergeClasses('gap-1 py-2', isManga ? 'px-3' : 'px-4')}>
        {isTooLong && <FieldError message={t`This is too long.`} />}
        {offlineReason && !isEmpty && (
          <Text variant="meta" color="textTertiary">
            {offlineReason}
          </Text>
        )}
        <View className="flex-row items-end gap-2">
          {!isManga && ownName && (
            <View className="me-1 h-11 justify-center">
              <Avatar name={ownName} id={userId} size={32} />
            </View>
          )}
          <View
            className={mergeClasses(
              'min-h-11 flex-1 justify-center',
              isManga ? 'rounded-[22px] border-2 border-text px-4' : 'rounded-lg bg-surface px-3',
            )}
          >
            <Input
              accessibilityLabel={t`Add a comment`}
              placeholder={t`Add a comment`}
              variant="body"
              multiline
              value={body}
              onChangeText={changeBody}
              onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
              style={{ maxHeight: MAX_INPUT_HEIGHT, paddingTop: 10, paddingBottom: 10 }}
            />
          </View>
          {(isManga || !isEmpty) && (
            <IconButton
              icon="send"
              size={20}
              isFilled
              accessibilityLabel={t`Send comment`}
              isDisabled={
                isEmpty || isTooLong || createMutation.isPending || Boolean(offlineReason)
              }
              onPress={sendComment}
            />
          )}
        </View>
      </View>
    </View>
  );
}
