import { useLingui } from '@lingui/react/macro';
import type { Control, FieldPath } from 'react-hook-form';

import { URL_FIELD_PROPS } from '@/components/media/url-field-props';
import { FormTextField } from '@/components/ui';

export const SERVER_ERROR_FIELDS = {
  address_not_allowed: 'serverUrl',
  server_not_recognized: 'serverUrl',
  server_unreachable: 'serverUrl',
} as const;

interface ServerAddressFieldProps<Values extends { serverUrl: string }, Output> {
  control: Control<Values, unknown, Output>;
  isEditable: boolean;
}

export function ServerAddressField<Values extends { serverUrl: string }, Output>({
  control,
  isEditable,
}: ServerAddressFieldProps<Values, Output>) {
  const { t } = useLingui();
  return (
    <FormTextField
      {...URL_FIELD_PROPS}
      control={control}
      name={'serverUrl' as FieldPath<Values>}
      label={t`Server address`}
      icon="globe-outline"
      invalidMessage={t`Enter an address such as social.example.`}
      editable={isEditable}
    />
  );
}
