import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { peerTubeSignInSchema } from '@yonkoma/domain/connections/inputs';
import type { Authorization, Connection } from '@yonkoma/domain/connections/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { CheckRow, FormTextField, Section } from '@/components/ui';
import {
  useBeginAuthorizationMutation,
  useCompleteAuthorizationMutation,
} from '@/hooks/mutation/connections';
import { useTheme } from '@/theme/theme';

import { ConnectForm, type NetworkFormProps, VERBATIM_FIELD_PROPS } from './connect-form';
import { SERVER_ERROR_FIELDS, ServerAddressField } from './server-address-field';

const formSchema = peerTubeSignInSchema
  .omit({ network: true })
  .extend({ twoFactorCode: z.string().trim().regex(/^\d*$/) });

interface ChannelChoice extends Authorization {
  selectedId: string;
}

export function PeerTubeForm({ connection, onConnected }: NetworkFormProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const [needsCode, setNeedsCode] = useState(false);
  const [choice, setChoice] = useState<ChannelChoice | null>(null);
  const beginning = useBeginAuthorizationMutation();
  const completion = useCompleteAuthorizationMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      serverUrl: connection?.serverUrl ?? '',
      username: '',
      password: '',
      twoFactorCode: '',
    },
  });

  async function signIn({
    twoFactorCode,
    ...values
  }: z.output<typeof formSchema>): Promise<Authorization> {
    try {
      return await beginning.mutateAsync({
        ...values,
        network: 'video',
        twoFactorCode: twoFactorCode || undefined,
        connectionId: connection?.id,
      });
    } catch (error) {
      if (hasErrorCode(error, 'two_factor_required')) setNeedsCode(true);
      throw error;
    }
  }

  async function connect(values: z.output<typeof formSchema>): Promise<Connection | null> {
    if (choice) {
      try {
        return await completion.mutateAsync({ state: choice.state, code: choice.selectedId });
      } catch (error) {
        // The state works once, so another try begins with the sign-in.
        setChoice(null);
        throw error;
      }
    }
    const authorization = await signIn(values);
    const selectedId = connection?.externalId ?? authorization.channels[0]?.id ?? '';
    if (connection || authorization.channels.length === 1)
      return completion.mutateAsync({ state: authorization.state, code: selectedId });
    setChoice({ ...authorization, selectedId });
    return null;
  }

  return (
    <ConnectForm
      form={form}
      steps={[
        t`Sign in with your PeerTube account. Yonkoma doesn’t keep your password.`,
        !connection && t`Choose the channel that gets the videos.`,
      ]}
      connect={connect}
      errorFields={{
        ...SERVER_ERROR_FIELDS,
        credentials_rejected: 'password',
        two_factor_required: 'twoFactorCode',
        two_factor_invalid: 'twoFactorCode',
      }}
      submitLabel={choice ? undefined : t`Sign in`}
      onConnected={onConnected}
    >
      {choice ? (
        <View className={isManga ? '-mx-3' : '-mx-4'}>
          <Section title={t`Channel`}>
            {choice.channels.map(({ id, displayName }) => (
              <CheckRow
                key={id}
                role="radio"
                title={displayName}
                value={id === choice.selectedId}
                onValueChange={() => setChoice({ ...choice, selectedId: id })}
              />
            ))}
          </Section>
        </View>
      ) : (
        <>
          <ServerAddressField control={form.control} isEditable={!connection} />
          <FormTextField
            {...VERBATIM_FIELD_PROPS}
            control={form.control}
            name="username"
            label={t`Username or e-mail`}
          />
          <FormTextField
            {...VERBATIM_FIELD_PROPS}
            control={form.control}
            name="password"
            label={t`Password`}
            secureTextEntry
          />
          {needsCode && (
            <FormTextField
              control={form.control}
              name="twoFactorCode"
              label={t`Two-factor code`}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
          )}
        </>
      )}
    </ConnectForm>
  );
}
