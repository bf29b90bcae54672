import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import { findBaseline } from '@yonkoma/domain/review/baseline';
import { isApproved } from '@yonkoma/domain/versions/actions';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CommentComposer } from '@/components/comments/comment-composer';
import { CommentThread } from '@/components/comments/comment-thread';
import { UnsentBadge } from '@/components/offline/unsent-badge';
import { ScheduleSheet } from '@/components/schedule/schedule-sheet';
import {
  DestinationIcon,
  EmptyState,
  Header,
  Pager,
  StageBar,
  type Tab,
  TopTabs,
  useIsNarrowScreen,
  useSheet,
} from '@/components/ui';
import { useUpdateVersionMutation } from '@/hooks/mutation/versions';
import { useCampaignQuery } from '@/hooks/query/campaigns';
import { useCommentsQuery } from '@/hooks/query/comments';
import { useVersionHistoryQuery } from '@/hooks/query/versions';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/theme/theme';

import { getConnectionTitle } from './connection-title';
import { DecisionFooter } from './decision-footer';
import { EditingBanner, SaveErrorBanner } from './editor-banners';
import { EditorMenu } from './editor-menu';
import type { EditorSession, EditorTab } from './editor-session';
import { PostExcerptPanel } from './post-excerpt-panel';
import { PreviewTab } from './preview-tab';
import { ReadTab } from './read-tab';
import { ScheduleFooter } from './schedule-footer';
import { SubmitButton } from './submit-button';
import { useDraft } from './use-draft';
import { useEditLock } from './use-edit-lock';
import { useIsCompact } from './use-is-compact';
import { useStatusRefetch } from './use-status-refetch';
import { useValidator } from './use-validator';
import { useVersionActions } from './use-version-actions';
import { WriteTab } from './write-tab';

interface VersionEditorProps extends Pick<EditorSession, 'version' | 'connection'> {
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
}

export function VersionEditor({ version, connection, tab, onTabChange }: VersionEditorProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const showsTitleIcon = !useIsNarrowScreen() && !isManga;
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = useIsCompact();
  const campaign = useCampaignQuery(version.campaignId).data;
  const history = useVersionHistoryQuery(version.id).data;
  const commentCount = useCommentsQuery(version.id).data?.length;
  const updateMutation = useUpdateVersionMutation(version);
  const scheduleSheet = useSheet();

  useStatusRefetch(version.status);

  const draft = useDraft(version);
  const validator = useValidator(draft, connection);
  const actions = useVersionActions(version);
  const session = { version, connection, campaign, actions, draft, validator };
  const editLock = useEditLock(session);

  const isWriting = editLock.isEditing && tab === 'write';
  const isInReview = version.status === 'in_review';
  const baseline = isInReview && history ? findBaseline(history) : null;
  const showsThread = tab === 'comments' || (tab === 'write' && isInReview && !isWriting);
  const showsFooter = !isWriting && !isKeyboardVisible;
  const readLabel = baseline
    ? t({ message: 'Changes', comment: 'Noun: tab that shows what was edited.' })
    : t({ message: 'Post', context: 'noun' });
  const tabs: Tab<EditorTab>[] = [
    {
      key: 'write',
      label: editLock.isEditing
        ? t({ message: 'Write', comment: 'Tab in which the text is written.' })
        : readLabel,
    },
    { key: 'preview', label: t({ message: 'Preview', comment: 'Noun.' }) },
    { key: 'comments', label: t`Comments`, count: commentCount },
  ];

  const refresh = () => queryClient.refetchQueries({ type: 'active' });

  function showTab(nextTab: EditorTab) {
    Keyboard.dismiss();
    void draft.flush();
    onTabChange(nextTab);
  }

  async function startEditing() {
    if (await editLock.unlock()) onTabChange('write');
  }

  function renderPage(page: EditorTab) {
    if (page === 'preview') return tab === 'preview' && <PreviewTab session={session} />;
    if (page === 'comments') {
      const message = actions.canComment ? t`Type @ to notify a teammate.` : undefined;
      const empty = (
        <EmptyState icon="chatbubbles-outline" title={t`No comments yet`} message={message} />
      );
      return (
        <CommentThread
          version={version}
          header={isManga ? <PostExcerptPanel version={version} /> : <View className="h-2" />}
          empty={empty}
          onRefresh={refresh}
        />
      );
    }
    if (!editLock.isEditing)
      return <ReadTab session={session} baseline={baseline} onRefresh={refresh} />;
    return (
      <>
        <EditingBanner
          session={session}
          lastApproval={history?.approvals[0]}
          onStopEditing={editLock.lock}
          onShowComments={() => showTab('comments')}
        />
        <WriteTab session={session} onPlanTime={scheduleSheet.open} />
      </>
    );
  }

  return (
    <>
      <Header
        title={getConnectionTitle(connection)}
        subtitle={campaign?.name}
        titleIcon={
          showsTitleIcon && <DestinationIcon destination={getDestination(connection)} size={20} />
        }
        hasBorder={false}
        end={
          <>
            {actions.canSubmit && <SubmitButton session={session} />}
            <EditorMenu
              session={session}
              onEdit={editLock.canUnlock ? () => void startEditing() : undefined}
            />
          </>
        }
      />
      <View className={isManga ? 'gap-1 px-3 py-1' : 'gap-1 px-4 pt-2'}>
        {!isCompact && <StageBar status={version.status} />}
        {!isOnline && <UnsentBadge id={version.id} className="self-start" />}
      </View>
      <TopTabs tabs={tabs} value={tab} onChange={showTab} />
      <SaveErrorBanner draft={draft} />
      <Pager tabs={tabs} value={tab} onChange={showTab} renderPage={renderPage} />
      {actions.canComment && <CommentComposer versionId={version.id} isVisible={showsThread} />}
      <DecisionFooter session={session} isVisible={showsFooter && actions.canDecide} />
      {showsFooter && isApproved(version.status) && tab !== 'comments' && (
        <ScheduleFooter
          session={session}
          onEdit={() => void startEditing()}
          onSchedule={scheduleSheet.open}
        />
      )}
      {actions.canEdit && (
        <ScheduleSheet
          {...scheduleSheet.sheetProps}
          version={version}
          onPlan={(scheduledAt) => updateMutation.mutate({ scheduledAt })}
        />
      )}
    </>
  );
}
