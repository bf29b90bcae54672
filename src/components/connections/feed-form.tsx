import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { mastodonInputSchema } from '@yonkoma/domain/connections/inputs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { useBrowserAuthorizationMutation, useConnectMutation } from '@/hooks/mutation/connections';

import { ConnectForm, type NetworkFormProps, VERBATIM_FIELD_PROPS } from './connect-form';
import { SERVER_ERROR_FIELDS, ServerAddressField } from './server-address-field';

const tokenFormSchema = mastodonInputSchema.pick({ serverUrl: true, accessToken: true });
const browserFormSchema = tokenFormSchema.extend({ accessToken: z.string() });

/** Scope names, which are not translated. */
const PERMISSIONS = {
  feed_a: 'read:accounts, read:statuses, write:statuses, write:media',
  feed_b: 'read:account, write:notes, write:drive',
};

export function FeedForm({
  network,
  connection,
  onConnected,
}: NetworkFormProps & { network: 'feed_a' | 'feed_b' }) {
  const { t } = useLingui();
  const [usesToken, setUsesToken] = useState(false);
  const browserAuthorization = useBrowserAuthorizationMutation();
  const tokenConnection = useConnectMutation(connection?.id);
  const form = useForm({
    resolver: zodResolver(usesToken ? tokenFormSchema : browserFormSchema),
    defaultValues: { serverUrl: connection?.serverUrl ?? '', accessToken: '' },
  });
  const permissions = PERMISSIONS[network];

  return (
    <ConnectForm
      form={form}
      steps={[
        !connection && t`Enter the address of the server that your account is on.`,
        usesToken
          ? t`In that server’s settings, create an access token with these permissions: ${permissions}`
          : t`Sign in there and allow Yonkoma to post.`,
      ]}
      connect={({ serverUrl, accessToken }) =>
        usesToken
          ? tokenConnection.mutateAsync({ network, serverUrl, accessToken })
          : browserAuthorization.mutateAsync({ network, serverUrl, connectionId: connection?.id })
      }
      errorFields={{
        ...SERVER_ERROR_FIELDS,
        credentials_rejected: usesToken ? 'accessToken' : undefined,
      }}
      submitLabel={usesToken ? undefined : t`Continue in browser`}
      submitIcon={usesToken ? undefined : 'open-outline'}
      onConnected={onConnected}
    >
      <ServerAddressField control={form.control} isEditable={!connection} />
      {usesToken && (
        <FormTextField
          {...VERBATIM_FIELD_PROPS}
          control={form.control}
          name="accessToken"
          label={t`Access token`}
          secureTextEntry
        />
      )}
      <Button
        label={usesToken ? t`Use the browser instead` : t`Use an access token instead`}
        variant="link"
        onPress={() => setUsesToken(!usesToken)}
      />
    </ConnectForm>
  );
}
