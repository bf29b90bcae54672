import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type Product, productFieldsInputSchema } from '@yonkoma/domain/brands/schemas';
import { useController, useForm } from 'react-hook-form';

import { OwnerFormScreen, SaveFooter } from '@/components/brands/owner-form';
import { AssetPickerSheet } from '@/components/media/asset-picker-sheet';
import type { Insertion } from '@/components/media/insertion';
import { MediaAttachments } from '@/components/media/media-attachments';
import {
  Button,
  FormTextField,
  NotFoundState,
  ScrollArea,
  useConfirm,
  useSheet,
} from '@/components/ui';
import {
  useCreateProductMutation,
  useDeleteProductMutation,
  useUpdateProductMutation,
} from '@/hooks/mutation/brands';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsavedForm } from '@/hooks/use-unsaved-form';
import type { ScreenProps } from '@/navigation/param-lists';

function ProductForm({ brandId, product }: { brandId: string; product: Product | undefined }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const picker = useSheet();
  const form = useForm({
    resolver: zodResolver(productFieldsInputSchema),
    defaultValues: {
      name: product?.name ?? '',
      description: product?.description ?? '',
      assetIds: product?.assetIds ?? [],
    },
  });
  const { control, handleSubmit, getValues, setValue } = form;
  const {
    field: { value: assetIds, onChange: setAssetIds },
  } = useController({ control, name: 'assetIds' });
  const { pickChanges, getNewRecordId, finishEditing } = useUnsavedForm(
    `product/${brandId}/${product?.id ?? 'new'}`,
    form,
  );
  const id = product?.id ?? getNewRecordId();
  const createProduct = useCreateProductMutation(brandId);
  const updateProduct = useUpdateProductMutation(id);
  const deleteProduct = useDeleteProductMutation(id);

  const closeOnSuccess = {
    onSuccess() {
      finishEditing();
      navigation.goBack();
    },
  };

  const save = handleSubmit((fields) => {
    if (product) updateProduct.mutate(pickChanges(fields), closeOnSuccess);
    else createProduct.mutate({ ...fields, id: getNewRecordId() }, closeOnSuccess);
  });

  function insertAssets({ text, assets }: Insertion): void {
    setAssetIds([...assetIds, ...assets.map((asset) => asset.id)]);
    const description = [getValues('description'), text].filter(Boolean).join('\n');
    setValue('description', description, { shouldDirty: true });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete this product?`,
      message: t`Its assets stay in the Library.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed) deleteProduct.mutate(undefined, closeOnSuccess);
  }

  return (
    <>
      <ScrollArea isPadded>
        <FormTextField control={control} name="name" label={t`Name`} />
        <FormTextField
          control={control}
          name="description"
          label={t`Description`}
          hint={t`One tap in the editor inserts the name, description and media.`}
          multiline
        />
        <MediaAttachments
          assetIds={assetIds}
          onChange={(attachments) => setAssetIds(attachments.assetIds)}
        />
        <Button
          label={t`Add media`}
          icon="images-outline"
          variant="secondary"
          onPress={picker.open}
        />
        {product && (
          <Button
            label={t`Delete product`}
            variant="dangerLink"
            icon="trash-outline"
            isLoading={deleteProduct.isPending}
            isDisabled={!isOnline}
            onPress={() => void confirmDeletion()}
          />
        )}
      </ScrollArea>
      <SaveFooter
        isSaving={createProduct.isPending || updateProduct.isPending}
        onSave={() => void save()}
      />
      <AssetPickerSheet {...picker.sheetProps} attachedIds={assetIds} onInsert={insertAssets} />
    </>
  );
}

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const { brandId, productId } = route.params;
  const { t } = useLingui();
  return (
    <OwnerFormScreen title={productId ? t`Edit product` : t`Add product`} brandId={brandId}>
      {(brand) => {
        const product = brand?.products.find(({ id }) => id === productId);
        return productId && !product ? (
          <NotFoundState />
        ) : (
          <ProductForm key={productId} brandId={brandId} product={product} />
        );
      }}
    </OwnerFormScreen>
  );
}
