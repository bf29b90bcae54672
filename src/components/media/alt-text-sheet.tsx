import { useLingui } from '@lingui/react/macro';
import { MAX_ALT_TEXT_LENGTH } from '@yonkoma/domain/common/limits';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button, Footer, Sheet, type SheetProps, TextField } from '@/components/ui';

import { AssetThumbnail } from './asset-thumbnail';

export interface AltTextSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  assetId: string;
  /** Undefined hides the field, for attachments that have no alt text of their own. */
  value: string | undefined;
  /** Called on each keystroke, so that closing the sheet or the app loses nothing. */
  onChange: (altText: string) => void;
  title?: string;
}

/** `children` are further controls, beside the picture. */
export function AltTextSheet({
  assetId,
  value,
  onChange,
  title,
  children,
  ...sheetProps
}: PropsWithChildren<AltTextSheetProps>) {
  const { t } = useLingui();
  return (
    <Sheet
      {...sheetProps}
      title={title ?? t`Alt text`}
      isPadded
      footer={
        <Footer>
          <Button label={t`Done`} onPress={sheetProps.onClose} />
        </Footer>
      }
    >
      <View className="flex-row items-center justify-center gap-4">
        <AssetThumbnail assetId={assetId} size={112} />
        {children}
      </View>
      {value !== undefined && (
        // Uncontrolled, because a value that arrives through the sheet's portal lags behind typing.
        <TextField
          key={assetId}
          label={t`Alt text`}
          hint={t`Describe it for people who can’t see it.`}
          defaultValue={value}
          onChangeText={onChange}
          maxLength={MAX_ALT_TEXT_LENGTH}
          multiline
        />
      )}
    </Sheet>
  );
}
