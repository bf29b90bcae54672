import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import type { Brand } from '@yonkoma/domain/brands/schemas';
import { useForm } from 'react-hook-form';

import {
  ColorFields,
  FontFields,
  HashtagGroupFields,
  LogoField,
} from '@/components/brands/brand-form-fields';
import { brandFormSchema, getBrandFormValues } from '@/components/brands/brand-form-schema';
import { OwnerFormScreen, SaveFooter } from '@/components/brands/owner-form';
import { Button, FormTextField, ScrollArea, useConfirm } from '@/components/ui';
import {
  useCreateBrandMutation,
  useDeleteBrandMutation,
  useUpdateBrandMutation,
} from '@/hooks/mutation/brands';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsavedForm } from '@/hooks/use-unsaved-form';
import type { ScreenProps } from '@/navigation/param-lists';

type Props = ScreenProps<'BrandEditor'>;

function BrandForm({
  brand,
  navigation,
}: { brand: Brand | undefined } & Pick<Props, 'navigation'>) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(brandFormSchema),
    defaultValues: getBrandFormValues(brand),
  });
  const { control, handleSubmit } = form;
  const { pickChanges, getNewRecordId, finishEditing } = useUnsavedForm(
    `brand/${brand?.id ?? 'new'}`,
    form,
  );
  const id = brand?.id ?? getNewRecordId();
  const createBrand = useCreateBrandMutation();
  const updateBrand = useUpdateBrandMutation(id);
  const deleteBrand = useDeleteBrandMutation(id);

  const close = (screenCount: number) => {
    finishEditing();
    navigation.pop(screenCount);
  };

  const save = handleSubmit((fields) => {
    const options = { onSuccess: () => close(1) };
    if (brand) updateBrand.mutate(pickChanges(fields), options);
    else createBrand.mutate({ ...fields, id: getNewRecordId() }, options);
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete this brand?`,
      message: t`Its kit and products are deleted. Its campaigns and assets stay, without a brand.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    // The screen below this one shows the deleted brand, so it closes too.
    if (isConfirmed) deleteBrand.mutate(undefined, { onSuccess: () => close(2) });
  }

  return (
    <>
      <ScrollArea isPadded>
        <LogoField control={control} brandId={id} />
        <FormTextField control={control} name="name" label={t`Name`} />
        <ColorFields control={control} />
        <FontFields control={control} />
        <FormTextField control={control} name="toneNotes" label={t`Tone of voice`} multiline />
        <HashtagGroupFields control={control} />
        {brand && (
          <Button
            label={t`Delete brand`}
            variant="dangerLink"
            icon="trash-outline"
            isLoading={deleteBrand.isPending}
            isDisabled={!isOnline}
            onPress={() => void confirmDeletion()}
          />
        )}
      </ScrollArea>
      <SaveFooter
        isSaving={createBrand.isPending || updateBrand.isPending}
        onSave={() => void save()}
      />
    </>
  );
}

export function BrandEditorScreen({ navigation, route }: Props) {
  const { t } = useLingui();
  const brandId = route.params?.brandId ?? null;
  return (
    <OwnerFormScreen title={brandId ? t`Edit brand` : t`Add brand`} brandId={brandId}>
      {(brand) => <BrandForm brand={brand} navigation={navigation} />}
    </OwnerFormScreen>
  );
}
