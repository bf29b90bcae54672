import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { twitchInputSchema } from '@yonkoma/domain/connections/inputs';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui';
import { useBrowserAuthorizationMutation } from '@/hooks/mutation/connections';

import { ConnectForm, type NetworkFormProps, VERBATIM_FIELD_PROPS } from './connect-form';

const formSchema = twitchInputSchema.pick({ channelId: true });

export function TwitchForm({ connection, onConnected }: NetworkFormProps) {
  const { t } = useLingui();
  const browserAuthorization = useBrowserAuthorizationMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { channelId: connection?.externalId ?? '' },
  });
  const channelHint = t`The name after twitch.tv/ in the channel’s address.`;

  return (
    <ConnectForm
      form={form}
      steps={[
        !connection && t`Enter the channel whose chat gets the announcements.`,
        t`Sign in to Twitch as its broadcaster or as a moderator.`,
      ]}
      connect={({ channelId }) =>
        browserAuthorization.mutateAsync({
          network: 'twitch_chat',
          channelId,
          connectionId: connection?.id,
        })
      }
      errorFields={{ channel_not_found: 'channelId' }}
      submitLabel={t`Continue in browser`}
      submitIcon="open-outline"
      onConnected={onConnected}
    >
      <FormTextField
        {...VERBATIM_FIELD_PROPS}
        control={form.control}
        name="channelId"
        label={t`Channel ID`}
        hint={channelHint}
        invalidMessage={channelHint}
        editable={!connection}
      />
    </ConnectForm>
  );
}
