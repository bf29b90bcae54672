import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { updateCampaignInputSchema } from '@yonkoma/domain/campaigns/schemas';
import { MAX_ASSETS_PER_VERSION } from '@yonkoma/domain/common/limits';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { BrandPicker } from '@/components/brands/brand-picker';
import { AssetPickerSheet } from '@/components/media/asset-picker-sheet';
import { MediaAttachments } from '@/components/media/media-attachments';
import {
  Button,
  Chip,
  FieldError,
  Footer,
  FormTextField,
  ScrollArea,
  useSheet,
} from '@/components/ui';
import { useRecoverableText } from '@/contexts/recoverable-text';
import { type UnsavedForm, useUnsavedForm } from '@/hooks/use-unsaved-form';
import { playHaptic } from '@/theme/haptics';

const ideaSchema = updateCampaignInputSchema.required();
export type Idea = z.output<typeof ideaSchema>;

interface IdeaFormProps {
  /** Undefined for a new idea. */
  campaignId?: string;
  initialIdea: Idea;
  submitLabel: string;
  isSaving: boolean;
  /** Why the idea cannot be saved now. */
  disabledReason?: string;
  onSubmit: (idea: Idea, unsavedForm: UnsavedForm) => void;
}

export function IdeaForm({
  campaignId,
  initialIdea,
  submitLabel,
  isSaving,
  disabledReason,
  onSubmit,
}: IdeaFormProps) {
  const { t } = useLingui();
  const assetPicker = useSheet();
  const form = useForm({ resolver: zodResolver(ideaSchema), defaultValues: initialIdea });
  const { control, handleSubmit, getValues, setValue, setFocus, formState } = form;
  const assetIds = useWatch({ control, name: 'ideaAssetIds' });
  const unsavedForm = useUnsavedForm(`idea/${campaignId ?? 'new'}`, form);
  useRecoverableText(() => getValues(['name', 'ideaTitle', 'ideaBody']).join('\n'));

  const setAssetIds = (ids: string[]) =>
    setValue('ideaAssetIds', ids, { shouldDirty: true, shouldValidate: true });
  const submit = handleSubmit(
    (idea) => onSubmit(idea, unsavedForm),
    () => playHaptic('error'),
  );
  const limit = MAX_ASSETS_PER_VERSION;

  return (
    <>
      <ScrollArea isPadded>
        <FormTextField
          control={control}
          name="name"
          label={t`Campaign name`}
          placeholder={t`Only your team sees this`}
          autoFocus={initialIdea.name === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('ideaTitle')}
        />
        <FormTextField
          control={control}
          name="ideaTitle"
          label={t`Idea title`}
          placeholder={t({
            message: 'The message in one line',
            comment: 'Placeholder of the idea’s title.',
          })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('ideaBody')}
        />
        <FormTextField
          control={control}
          name="ideaBody"
          label={t`Idea`}
          placeholder={t`What do you want to say?`}
          hint={t`Each new version starts from this text and media.`}
          multiline
          style={{ minHeight: 168 }}
        />
        {assetIds.length > 0 && (
          <MediaAttachments assetIds={assetIds} onChange={(media) => setAssetIds(media.assetIds)} />
        )}
        {formState.errors.ideaAssetIds && (
          <FieldError message={t`That’s over the limit of ${limit}.`} />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Chip label={t`Add media`} icon="images-outline" onPress={assetPicker.open} />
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
        </View>
      </ScrollArea>
      <Footer note={disabledReason}>
        <Button
          label={submitLabel}
          isLoading={isSaving}
          isDisabled={disabledReason !== undefined}
          onPress={() => void submit()}
        />
      </Footer>
      <AssetPickerSheet
        {...assetPicker.sheetProps}
        attachedIds={assetIds}
        onInsert={({ text, assets }) => {
          setAssetIds([...assetIds, ...assets.map((asset) => asset.id)]);
          setValue('ideaBody', [getValues('ideaBody'), text].filter(Boolean).join('\n'), {
            shouldDirty: true,
          });
        }}
      />
    </>
  );
}
