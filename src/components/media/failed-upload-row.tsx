import { useLingui } from '@lingui/react/macro';
import { DomainError, errorStatuses } from '@yonkoma/domain/common/errors';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Icon, IconButton, Row } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/i18n/errors';
import type { PendingUpload } from '@/lib/uploads/upload-queue';

import { MediaFrame } from './media-frame';

/** A file that was refused for its size or content would be refused again. */
function isRetryable(error: Error | null): boolean {
  return !(error instanceof DomainError && [413, 415, 422].includes(errorStatuses[error.code]));
}

interface FailedUploadRowProps {
  upload: PendingUpload;
  onRetry: () => void;
  onDismiss: () => void;
}

export function FailedUploadRow({
  upload: { file, previewUri, error },
  onRetry,
  onDismiss,
}: FailedUploadRowProps) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  return (
    <Row
      title={file.fileName}
      subtitle={<FieldError message={getErrorMessage(error)} />}
      leading={
        <MediaFrame className="size-11 items-center justify-center">
          <Icon
            name={file.kind === 'video' ? 'videocam-outline' : 'image-outline'}
            color="textSecondary"
          />
          {previewUri && (
            <Image source={previewUri} contentFit="cover" style={StyleSheet.absoluteFill} />
          )}
        </MediaFrame>
      }
      action={
        <IconButton
          icon="close"
          size={20}
          accessibilityLabel={t({ message: 'Dismiss', comment: 'Hides an error.' })}
          onPress={onDismiss}
        />
      }
    >
      {isRetryable(error) && (
        <Button
          label={t`Retry`}
          icon="refresh"
          variant="outline"
          size="small"
          className="mt-2 self-start"
          isDisabled={!isOnline}
          onPress={onRetry}
        />
      )}
    </Row>
  );
}
