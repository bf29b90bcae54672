import { useLingui } from '@lingui/react/macro';
import type { Decision } from '@yonkoma/domain/versions/schemas';

import { RequestChangesSheet } from '@/components/review/request-changes-sheet';
import { Button, Footer, useSheet } from '@/components/ui';
import { useDecideVersionMutation } from '@/hooks/mutation/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { playHaptic } from '@/theme/haptics';

import type { EditorSession } from './editor-session';

/** Stays mounted while hidden, so that a note being typed survives. */
export function DecisionFooter({
  session: { version, draft },
  isVisible,
}: {
  session: EditorSession;
  isVisible: boolean;
}) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const decideMutation = useDecideVersionMutation();
  const noteSheet = useSheet();
  const isDisabled = Boolean(offlineReason);

  /** Decides on the revision that is on screen, with the reviewer's own edits saved first. */
  async function decide(decision: Decision, note = ''): Promise<boolean> {
    const shownContent = draft.store.getState().content;
    if (!(await draft.flush())) return false;
    const { base, content } = draft.store.getState();
    if (content !== shownContent) return false;
    try {
      await decideMutation.mutateAsync({ id: base.id, revision: base.revision, decision, note });
      if (decision === 'approved') playHaptic('success');
      return true;
    } catch {
      // The mutation shows the reason.
      return false;
    }
  }

  return (
    <>
      {isVisible && (
        <Footer note={offlineReason}>
          <Button
            label={t`Request changes`}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={noteSheet.open}
          />
          <Button
            label={t`Approve`}
            icon="checkmark"
            isDisabled={isDisabled}
            isLoading={decideMutation.isPending}
            onPress={() => void decide('approved')}
          />
        </Footer>
      )}
      <RequestChangesSheet
        {...noteSheet.sheetProps}
        versionId={version.id}
        isSending={decideMutation.isPending}
        onSend={(note) => decide('changes_requested', note)}
      />
    </>
  );
}
