import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { AltTextSheet, type AltTextSheetProps } from './alt-text-sheet';

interface AttachmentSheetProps extends AltTextSheetProps {
  index: number;
  total: number;
  onMove: (targetIndex: number) => void;
}

/** Edits one attachment's alt text and its position among the others. */
export function AttachmentSheet({ index, total, onMove, ...altTextProps }: AttachmentSheetProps) {
  const { t } = useLingui();
  const position = index + 1;
  return (
    <AltTextSheet {...altTextProps} title={t`Media ${position} of ${total}`}>
      {total > 1 && (
        <View className="flex-1 gap-2">
          <Button
            label={t({
              message: 'Move earlier',
              comment: 'In the order of the attachments, not in time.',
            })}
            icon="arrow-back"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Button
            label={t({
              message: 'Move later',
              comment: 'In the order of the attachments, not in time.',
            })}
            icon="arrow-forward"
            variant="secondary"
            isDisabled={position === total}
            onPress={() => onMove(index + 1)}
          />
        </View>
      )}
    </AltTextSheet>
  );
}
