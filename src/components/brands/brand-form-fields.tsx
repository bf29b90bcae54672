import { useLingui } from '@lingui/react/macro';
import {
  colorInputSchema,
  MAX_COLOR_COUNT,
  MAX_FONT_COUNT,
  MAX_HASHTAG_GROUP_COUNT,
} from '@yonkoma/domain/brands/schemas';
import type { PropsWithChildren } from 'react';
import { type Control, useController, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AssetPickerSheet } from '@/components/media/asset-picker-sheet';
import {
  Button,
  FormTextField,
  IconButton,
  IconCircle,
  Panel,
  Text,
  useSheet,
} from '@/components/ui';

import type { BrandFormOutput, BrandFormValues } from './brand-form-schema';
import { BrandLogo } from './brand-logo';
import { ColorSwatch } from './color-swatch';

interface FieldProps {
  control: Control<BrandFormValues, unknown, BrandFormOutput>;
}

const LOGO_SIZE = 64;

export function LogoField({ control, brandId }: FieldProps & { brandId: string }) {
  const { t } = useLingui();
  const {
    field: { value: logoAssetId, onChange },
  } = useController({ control, name: 'logoAssetId' });
  const name = useWatch({ control, name: 'name' });
  const picker = useSheet();
  return (
    <View className="flex-row flex-wrap items-center gap-4">
      {logoAssetId ? (
        <BrandLogo brand={{ id: brandId, name, logoAssetId }} size={LOGO_SIZE} />
      ) : (
        <IconCircle icon="image-outline" size={LOGO_SIZE} />
      )}
      <Button label={t`Choose logo`} variant="outline" size="small" onPress={picker.open} />
      {logoAssetId && (
        <Button
          label={t`Remove`}
          variant="dangerLink"
          size="small"
          onPress={() => onChange(null)}
        />
      )}
      <AssetPickerSheet
        {...picker.sheetProps}
        attachedIds={[]}
        isSingleImage
        onInsert={({ assets: [logo] }) => onChange(logo?.id ?? null)}
      />
    </View>
  );
}

interface FieldListProps {
  title: string;
  addLabel: string;
  /** False when the list is at its limit. */
  canAdd: boolean;
  onAdd: () => void;
}

function FieldList({
  title,
  addLabel,
  canAdd,
  onAdd,
  children,
}: PropsWithChildren<FieldListProps>) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="section" color="textSecondary">
        {title}
      </Text>
      {children}
      {canAdd && (
        <Button
          label={addLabel}
          icon="add"
          variant="link"
          size="small"
          className="self-start"
          onPress={onAdd}
        />
      )}
    </View>
  );
}

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useLingui();
  return (
    <IconButton
      icon="close"
      size={20}
      color="textSecondary"
      accessibilityLabel={t`Remove ${name}`}
      onPress={onPress}
      className="-me-3"
    />
  );
}

function ColorField({
  control,
  index,
  onRemove,
}: FieldProps & { index: number; onRemove: () => void }) {
  const { t } = useLingui();
  const name = `colors.${index}.value` as const;
  const { data: color } = colorInputSchema.safeParse(useWatch({ control, name }));
  const position = index + 1;
  const label = t`Color ${position}`;
  return (
    <View className="flex-row gap-2">
      <ColorSwatch color={color} className="size-12" />
      <FormTextField
        control={control}
        name={name}
        label={label}
        isLabelHidden
        placeholder={t`Hex code`}
        autoCapitalize="characters"
        autoCorrect={false}
        invalidMessage={t`Enter a hex code of 3 or 6 digits.`}
        trailing={<RemoveButton name={label} onPress={onRemove} />}
        className="flex-1"
      />
    </View>
  );
}

export function ColorFields({ control }: FieldProps) {
  const { t } = useLingui();
  const { fields, append, remove } = useFieldArray({ control, name: 'colors' });
  return (
    <FieldList
      title={t`Colors`}
      addLabel={t`Add color`}
      canAdd={fields.length < MAX_COLOR_COUNT}
      onAdd={() => append({ value: '' })}
    >
      {fields.map(({ id }, index) => (
        <ColorField key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
    </FieldList>
  );
}

export function FontFields({ control }: FieldProps) {
  const { t } = useLingui();
  const { fields, append, remove } = useFieldArray({ control, name: 'fonts' });
  return (
    <FieldList
      title={t`Fonts`}
      addLabel={t`Add font`}
      canAdd={fields.length < MAX_FONT_COUNT}
      onAdd={() => append({ value: '' })}
    >
      {fields.map(({ id }, index) => {
        const position = index + 1;
        const label = t`Font ${position}`;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`fonts.${index}.value`}
            label={label}
            isLabelHidden
            placeholder={t`Name`}
            autoCorrect={false}
            trailing={<RemoveButton name={label} onPress={() => remove(index)} />}
          />
        );
      })}
    </FieldList>
  );
}

export function HashtagGroupFields({ control }: FieldProps) {
  const { t } = useLingui();
  const { fields, append, remove } = useFieldArray({ control, name: 'hashtagGroups' });
  return (
    <FieldList
      title={t`Hashtag groups`}
      addLabel={t({ message: 'Add group', comment: 'A group of hashtags.' })}
      canAdd={fields.length < MAX_HASHTAG_GROUP_COUNT}
      onAdd={() => append({ name: '', hashtags: '' })}
    >
      {fields.map(({ id }, index) => (
        <Panel key={id} variant="outline" className="gap-3">
          <FormTextField
            control={control}
            name={`hashtagGroups.${index}.name`}
            label={t`Group name`}
          />
          <FormTextField
            control={control}
            name={`hashtagGroups.${index}.hashtags`}
            label={t`Hashtags`}
            invalidMessage={t`Enter up to 60 hashtags, separated by spaces.`}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
          <Button
            label={t`Remove`}
            variant="dangerLink"
            size="small"
            className="self-end"
            onPress={() => remove(index)}
          />
        </Panel>
      ))}
    </FieldList>
  );
}
