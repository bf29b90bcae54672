import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@yonkoma/domain/common/limits';
import { nameInputSchema } from '@yonkoma/domain/common/schemas';
import { charLimitInputSchema } from '@yonkoma/domain/connections/inputs';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';

const formSchema = z.object({
  displayName: nameInputSchema,
  charLimit: z.string().transform(Number).pipe(charLimitInputSchema),
});

export function useNameForm({ displayName, charLimit }: z.output<typeof formSchema>) {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, charLimit: String(charLimit) },
  });
}

/** The name of a connection and, for a custom destination, its character limit. */
export function NameFields({
  form,
  isCustom,
}: {
  form: ReturnType<typeof useNameForm>;
  isCustom: boolean;
}) {
  const { t } = useLingui();
  const limit = useNumberFormat().formatNumber(MAX_TEXT_LENGTH);
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={isCustom ? t`Name` : t`Account name`}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {isCustom && (
        <FormTextField
          control={form.control}
          name="charLimit"
          label={t`Character limit`}
          inputMode="numeric"
          invalidMessage={t`Enter a number from 1 to ${limit}.`}
        />
      )}
    </>
  );
}
