import { useLingui } from '@lingui/react/macro';
import { isApproved } from '@yonkoma/domain/versions/actions';
import { getExcerpt } from '@yonkoma/domain/versions/content';
import type { Approval } from '@yonkoma/domain/versions/schemas';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { getErrorMessage } from '@/i18n/errors';
import { STATUS_LABELS } from '@/i18n/labels';
import type { Draft } from '@/lib/editor/draft-store';

import type { EditorSession } from './editor-session';

export function SaveErrorBanner({ draft }: { draft: Draft }) {
  const { t } = useLingui();
  const saveError = useStore(draft.store, (state) => state.saveError);
  useUnsavedChangesGuard(saveError !== null);
  if (saveError === null) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t`Not saved`}
      message={getErrorMessage(saveError)}
      action={{ label: t`Try again`, onPress: () => void draft.flush() }}
    />
  );
}

/** The whole note is in the thread. */
function shortenNote(note: string): string {
  const line = note.replace(/\s+/g, ' ');
  const excerpt = getExcerpt(line);
  return excerpt === line ? line : `${excerpt}…`;
}

interface EditingBannerProps {
  session: EditorSession;
  lastApproval: Approval | undefined;
  onStopEditing: () => void;
  onShowComments: () => void;
}

/** Says what editing means in the version's status. */
export function EditingBanner({
  session: { version, actions },
  lastApproval,
  onStopEditing,
  onShowComments,
}: EditingBannerProps) {
  const { t } = useLingui();
  const doneAction = { label: t`Done`, onPress: onStopEditing };
  if (isApproved(version.status)) {
    return (
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t`Editing the text or media returns it to Draft.`}
        action={doneAction}
      />
    );
  }
  if (version.status === 'in_review') {
    return (
      <Banner
        tone="warning"
        icon="eye-outline"
        message={t`Reviewers see your edits as you make them.`}
        action={actions.canDecide ? doneAction : undefined}
      />
    );
  }
  if (version.status !== 'changes_requested' || !lastApproval) return null;
  return (
    <Banner
      tone="changes"
      icon="arrow-undo-outline"
      title={lastApproval.approverName ?? undefined}
      message={shortenNote(lastApproval.note) || t(STATUS_LABELS.changes_requested)}
      action={{ label: t`Comments`, onPress: onShowComments }}
    />
  );
}
