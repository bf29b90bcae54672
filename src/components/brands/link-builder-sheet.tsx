import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import {
  addUtmParameters,
  getDefaultUtmParameters,
  UTM_FIELDS,
  utmLinkInputSchema,
} from '@yonkoma/domain/brands/utm';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import type { Insertion } from '@/components/media/insertion';
import { URL_FIELD_PROPS } from '@/components/media/url-field-props';
import {
  Button,
  Footer,
  FormTextField,
  Panel,
  Sheet,
  type SheetProps,
  Text,
} from '@/components/ui';

type LinkValues = z.input<typeof utmLinkInputSchema>;

function LinkPreview({ control }: { control: Control<LinkValues> }) {
  const { data: link } = utmLinkInputSchema.safeParse(useWatch({ control }));
  if (!link) return null;
  return (
    <Panel>
      <Text variant="meta" color="textSecondary" selectable>
        {addUtmParameters(link.url, link)}
      </Text>
    </Panel>
  );
}

interface LinkBuilderSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  campaignName: string;
  connection: Connection;
  onInsert: (insertion: Insertion) => void;
}

export function LinkBuilderSheet({
  campaignName,
  connection,
  onInsert,
  ...sheetProps
}: LinkBuilderSheetProps) {
  const { t } = useLingui();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(utmLinkInputSchema),
    values: { url: '', ...getDefaultUtmParameters(campaignName, connection) },
    resetOptions: { keepDirtyValues: true },
  });

  const insertLink = handleSubmit((link) => {
    sheetProps.onClose();
    onInsert({ text: addUtmParameters(link.url, link), assets: [] });
    resetField('url');
  });

  return (
    <Sheet
      {...sheetProps}
      title={t`Tracked link`}
      isPadded
      footer={
        <Footer>
          <Button label={t`Insert link`} onPress={() => void insertLink()} />
        </Footer>
      }
    >
      <FormTextField
        {...URL_FIELD_PROPS}
        control={control}
        name="url"
        label={t`Web address`}
        hint={t`UTM tags show your site’s analytics which post a visitor came from.`}
        invalidMessage={t`Enter an address that starts with https://`}
      />
      <View className="flex-row flex-wrap gap-3">
        {UTM_FIELDS.map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={field}
            label={`utm_${field}`}
            autoCapitalize="none"
            autoCorrect={false}
            className="grow basis-[148px]"
          />
        ))}
      </View>
      <LinkPreview control={control} />
    </Sheet>
  );
}
