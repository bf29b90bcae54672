import { DomainError, type ErrorCode } from '@yonkoma/domain/common/errors';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/i18n/errors';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The text of a refusal that belongs to no field. */
  errorMessage: string | undefined;
}

/** Validates and saves a form. A refusal whose code is in `fieldsByErrorCode` shows beside that field. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): FormSubmission {
  // A second tap can arrive before the button renders as busy.
  const isRunningRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof DomainError ? fieldsByErrorCode[error.code] : undefined;
      form.setError(field ?? 'root', { type: 'server', message: getErrorMessage(error) });
    }
  }

  function submit(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, errorMessage: errors.root?.message };
}
