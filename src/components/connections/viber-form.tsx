import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { viberInputSchema } from '@yonkoma/domain/connections/inputs';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui';
import { useConnectMutation } from '@/hooks/mutation/connections';

import { ConnectForm, type NetworkFormProps, VERBATIM_FIELD_PROPS } from './connect-form';

const formSchema = z.object({
  accessToken: viberInputSchema.shape.accessToken,
  channelId: viberInputSchema.shape.channelId.unwrap().or(z.literal('')),
});

export function ViberForm({ connection, onConnected }: NetworkFormProps) {
  const { t } = useLingui();
  const connecting = useConnectMutation(connection?.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { accessToken: '', channelId: '' },
  });

  return (
    <ConnectForm
      form={form}
      steps={[
        t`In Viber, open your channel’s info screen. You need to be a super admin.`,
        t`Tap Developer Tools and copy the token.`,
      ]}
      connect={({ accessToken, channelId }) =>
        connecting.mutateAsync({ network: 'viber', accessToken, channelId: channelId || undefined })
      }
      errorFields={{
        credentials_rejected: 'accessToken',
        account_mismatch: 'accessToken',
        channel_not_found: 'channelId',
      }}
      onConnected={onConnected}
    >
      <FormTextField
        {...VERBATIM_FIELD_PROPS}
        control={form.control}
        name="accessToken"
        label={t`Access token`}
        hint={t`Connecting may replace another tool’s webhook on this channel.`}
        secureTextEntry
      />
      {!connection && (
        <FormTextField
          {...VERBATIM_FIELD_PROPS}
          control={form.control}
          name="channelId"
          label={t`Channel ID`}
          hint={t`Optional. We check that the token belongs to it.`}
        />
      )}
    </ConnectForm>
  );
}
