import { useLingui } from '@lingui/react/macro';
import { DomainError, type ErrorCode } from '@yonkoma/domain/common/errors';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { PropsWithChildren } from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { Banner, Button, Footer, type IconName, Panel, ScrollArea, Text } from '@/components/ui';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { getErrorMessage } from '@/i18n/errors';
import { useNumberFormat } from '@/i18n/use-number-format';

/** What every network's form receives. */
export interface NetworkFormProps {
  /** The connection being reconnected, if any. */
  connection?: Connection;
  onConnected: (connection: Connection) => Promise<void>;
}

/** For ids, tokens and user names, which the keyboard must leave as they are typed. */
export const VERBATIM_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

interface ConnectFormProps<Values extends FieldValues, Output> extends Pick<
  NetworkFormProps,
  'onConnected'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** False entries are skipped, for steps that a reconnect does not have. */
  steps: (string | false)[];
  /** Resolves to null when the owner cancelled, or has another step to take. */
  connect: (values: Output) => Promise<Connection | null>;
  /** The field beside which each error shows; the others show below the fields. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  submitLabel?: string;
  submitIcon?: IconName;
}

function Steps({ steps }: { steps: string[] }) {
  const { formatNumber } = useNumberFormat();
  return (
    <Panel className="gap-3">
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-start gap-3">
          <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-text">
            <Text variant="caption" weight="bold" color="background">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Panel>
  );
}

/** Directions, a network's fields and the button that connects. */
export function ConnectForm<Values extends FieldValues, Output>({
  form,
  steps,
  connect,
  errorFields = {},
  submitLabel,
  submitIcon,
  onConnected,
  children,
}: PropsWithChildren<ConnectFormProps<Values, Output>>) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const formError = errors.root?.message;

  const submit = form.handleSubmit(async (values) => {
    try {
      const connection = await connect(values);
      if (!connection) return;
      allowLeaving();
      await onConnected(connection);
    } catch (error) {
      const field = error instanceof DomainError ? errorFields[error.code] : undefined;
      form.setError(field ?? 'root', { type: 'server', message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <ScrollArea isPadded>
        <Steps steps={steps.filter((step) => step !== false)} />
        {children}
      </ScrollArea>
      {formError && <Banner tone="danger" icon="alert-circle-outline" message={formError} />}
      <Footer note={offlineReason}>
        <Button
          label={submitLabel ?? t`Connect`}
          icon={submitIcon}
          isLoading={isSubmitting}
          isDisabled={offlineReason !== undefined}
          onPress={() => void submit()}
        />
      </Footer>
    </>
  );
}
