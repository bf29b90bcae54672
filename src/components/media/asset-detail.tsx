import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import { type Asset, updateAssetInputSchema } from '@yonkoma/domain/assets/schemas';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { BrandPicker } from '@/components/brands/brand-picker';
import {
  Button,
  Footer,
  FormTextField,
  mergeClasses,
  Row,
  ScrollArea,
  Section,
  showToast,
  Text,
  useConfirm,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useDeleteAssetMutation, useUpdateAssetMutation } from '@/hooks/mutation/assets';
import { useNow } from '@/hooks/use-now';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useUnsavedForm } from '@/hooks/use-unsaved-form';
import { useTheme } from '@/theme/theme';

import { AssetFacts } from './asset-facts';
import { AssetNotice } from './asset-notice';
import { AssetPreview } from './asset-preview';
import { AssetUsageSection } from './asset-usage-section';

const assetFormSchema = updateAssetInputSchema.required();
const getFormValues = ({ name, altText, brandId }: Asset) => ({ name, altText, brandId });

export function AssetDetail({
  asset,
  onRefresh,
}: {
  asset: Asset;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const canEdit = usePermission('edit');
  const offlineReason = useOfflineReason();
  const updateAsset = useUpdateAssetMutation(asset.id);
  const deleteAsset = useDeleteAssetMutation(asset.id);
  const form = useForm({
    resolver: zodResolver(assetFormSchema),
    // The screen opens on a cached copy, which another member may have edited since.
    values: getFormValues(asset),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, handleSubmit, reset, formState } = form;
  const { pickChanges, finishEditing } = useUnsavedForm(`asset/${asset.id}`, form);

  const save = handleSubmit((fields) =>
    updateAsset.mutate(pickChanges(fields), {
      onSuccess(savedAsset) {
        reset(getFormValues(savedAsset), { keepDirtyValues: false });
        showToast(t`Saved`, { tone: 'success' });
      },
    }),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete this asset?`,
      message: t`It is removed from drafts, ideas and brands, and stops showing in LINE and Viber posts.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteAsset.mutate(undefined, {
      onSuccess() {
        finishEditing();
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ScrollArea onRefresh={onRefresh}>
        <View className={mergeClasses('gap-4 py-4', isManga ? 'px-3' : 'px-4')}>
          <AssetPreview asset={asset} now={now} />
          <AssetNotice asset={asset} now={now} />
          {canEdit ? (
            <>
              <FormTextField control={control} name="name" label={t`Name`} />
              {getMediaKind(asset) && (
                <FormTextField
                  control={control}
                  name="altText"
                  label={t`Alt text`}
                  hint={t`Copied into each version that you add it to.`}
                  multiline
                />
              )}
              <Controller
                control={control}
                name="brandId"
                render={({ field, fieldState }) => (
                  <BrandPicker
                    brandId={field.value}
                    isUnsaved={fieldState.isDirty}
                    onChange={field.onChange}
                  />
                )}
              />
            </>
          ) : (
            <View className="gap-1">
              <Text variant="title">{asset.name}</Text>
              {asset.altText !== '' && <Text color="textSecondary">{asset.altText}</Text>}
            </View>
          )}
        </View>
        <AssetFacts asset={asset} now={now} />
        <AssetUsageSection assetId={asset.id} />
        {canEdit && (
          <Section>
            <Row
              title={t`Delete`}
              subtitle={offlineReason}
              icon="trash-outline"
              isDestructive
              hasChevron={false}
              isDisabled={offlineReason !== undefined || deleteAsset.isPending}
              onPress={() => void confirmDeletion()}
            />
          </Section>
        )}
      </ScrollArea>
      {canEdit && formState.isDirty && (
        <Footer note={offlineReason}>
          <Button
            label={t`Save`}
            isLoading={updateAsset.isPending}
            isDisabled={offlineReason !== undefined}
            onPress={() => void save()}
          />
        </Footer>
      )}
    </>
  );
}
