import { useLingui } from '@lingui/react/macro';
import { MAX_COMMENT_LENGTH } from '@yonkoma/domain/common/limits';

import { Button, Footer, Sheet, type SheetProps, TextField } from '@/components/ui';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useUnsentText } from '@/hooks/use-unsent-text';

interface RequestChangesSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  versionId: string;
  isSending: boolean;
  /** Resolves to whether the request was stored. */
  onSend: (note: string) => Promise<boolean>;
}

/** The note outlives a closed sheet and a refused request. */
export function RequestChangesSheet({
  versionId,
  isSending,
  onSend,
  ...sheetProps
}: RequestChangesSheetProps) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const { text: note, setText: setNote } = useUnsentText(`note/${versionId}`, sheetProps.isOpen);
  const isTooLong = note.length > MAX_COMMENT_LENGTH;

  async function sendNote() {
    if (!(await onSend(note))) return;
    setNote('');
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t`Request changes`}
      isPadded
      footer={
        <Footer note={offlineReason}>
          <Button
            label={t`Send request`}
            isLoading={isSending}
            isDisabled={isTooLong || Boolean(offlineReason)}
            onPress={() => void sendNote()}
          />
        </Footer>
      }
    >
      <TextField
        label={t`What should change?`}
        multiline
        value={note}
        onChangeText={setNote}
        error={isTooLong ? t`This is too long.` : null}
      />
    </Sheet>
  );
}
