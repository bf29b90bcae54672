import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MIN_PASSWORD_LENGTH } from '@yonkoma/domain/accounts/schemas';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField, type TextFieldProps } from '@/components/ui';

interface AccountFieldProps<Values extends FieldValues, Output> extends Partial<
  Pick<TextFieldProps, 'label' | 'returnKeyType' | 'onSubmitEditing' | 'autoComplete' | 'autoFocus'>
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`E-mail`}
      icon="mail-outline"
      keyboardType="email-address"
      autoComplete="email"
      invalidMessage={t`Enter a valid e-mail address.`}
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Password`}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete="current-password"
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  const minimum = MIN_PASSWORD_LENGTH;
  const rule = plural(minimum, {
    one: 'Use at least # character.',
    other: 'Use at least # characters.',
  });
  return (
    <FormTextField
      label={t`New password`}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete="new-password"
      hint={rule}
      invalidMessage={rule}
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Your name`}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
