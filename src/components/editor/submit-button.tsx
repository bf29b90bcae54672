import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button, showToast } from '@/components/ui';
import { useSubmitVersionMutation } from '@/hooks/mutation/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { playHaptic } from '@/theme/haptics';

import type { EditorSession } from './editor-session';

export function SubmitButton({
  session: { draft, validator, version },
}: {
  session: EditorSession;
}) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const submitMutation = useSubmitVersionMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const hasErrors = useStore(draft.store, ({ content }) =>
    validator.validate(content).some((finding) => finding.severity === 'error'),
  );

  async function submitDraft() {
    setIsSubmitting(true);
    Keyboard.dismiss();
    try {
      if (!(await draft.flush())) return;
      await submitMutation.mutateAsync(version.id);
      showToast(t`Submitted for review`, { tone: 'success' });
    } catch {
      // The mutation shows the reason.
      playHaptic('error');
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Button
      label={t({ message: 'Submit', comment: 'Short for “Submit for review”.' })}
      accessibilityLabel={t`Submit for review`}
      accessibilityHint={offlineReason}
      size="small"
      className="shrink"
      isDisabled={hasErrors || Boolean(offlineReason)}
      isLoading={isSubmitting}
      onPress={() => void submitDraft()}
    />
  );
}
