import { t } from '@lingui/core/macro';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

/** A schema's own messages are technical English, so the user's text comes from the issue code. */
function getFieldErrorText(error: FieldError, value: string, invalidMessage?: string): string {
  if (error.type === 'server' && error.message) return error.message;
  if (value.trim() === '') return t`Fill in this field.`;
  if (error.type === 'too_big') return invalidMessage ?? t`This is too long.`;
  return invalidMessage ?? t`Check this value.`;
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema refuses a value that is not empty. An error of type `server` shows its own message. */
  invalidMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');
  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && getFieldErrorText(error, text, invalidMessage)}
      {...fieldProps}
    />
  );
}
