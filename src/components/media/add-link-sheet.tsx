import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { addLinkInputSchema, type Asset } from '@yonkoma/domain/assets/schemas';
import { useForm } from 'react-hook-form';

import { Button, Footer, FormTextField, Sheet, type SheetProps, showToast } from '@/components/ui';
import { useAddLinkMutation } from '@/hooks/mutation/assets';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { createId } from '@/lib/create-id';

import { URL_FIELD_PROPS } from './url-field-props';

interface AddLinkSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  brandId?: string;
  onAdded?: (asset: Asset) => void;
}

const linkFormSchema = addLinkInputSchema.pick({ id: true, sourceUrl: true }).required();
const createFormValues = () => ({ id: createId(), sourceUrl: '' });

/** The form outlives the sheet, so closing it by accident keeps the typed address. */
export function AddLinkSheet({ brandId, onAdded, ...sheetProps }: AddLinkSheetProps) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const addLink = useAddLinkMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: createFormValues(),
  });

  const submit = handleSubmit((input) =>
    addLink.mutate(
      { ...input, brandId },
      {
        onSuccess(asset) {
          reset(createFormValues());
          sheetProps.onClose();
          if (asset.isLinkBroken) showToast(t`This link can’t be reached.`, { tone: 'danger' });
          onAdded?.(asset);
        },
      },
    ),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t`Add link`}
      isPadded
      footer={
        <Footer note={offlineReason}>
          <Button
            label={t`Add to Library`}
            isLoading={addLink.isPending}
            isDisabled={offlineReason !== undefined}
            onPress={() => void submit()}
          />
        </Footer>
      }
    >
      <FormTextField
        {...URL_FIELD_PROPS}
        control={control}
        name="sourceUrl"
        label={t`Web address`}
        hint={t`A link stays at its source. It is never copied and never expires.`}
        invalidMessage={t`Enter an address that starts with https://`}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
