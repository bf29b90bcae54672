import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { lineInputSchema } from '@yonkoma/domain/connections/inputs';
import { parseLineTarget } from '@yonkoma/domain/connections/line-target';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip, FormTextField, Text } from '@/components/ui';
import { useConnectMutation } from '@/hooks/mutation/connections';

import { ConnectForm, type NetworkFormProps, VERBATIM_FIELD_PROPS } from './connect-form';

const groupFormSchema = lineInputSchema
  .pick({ channelId: true, channelSecret: true, groupId: true })
  .required();
const broadcastFormSchema = groupFormSchema.extend({ groupId: z.string() });

export function LineForm({ connection, onConnected }: NetworkFormProps) {
  const { t } = useLingui();
  const target = parseLineTarget(connection?.externalId ?? '');
  const [isGroup, setIsGroup] = useState(target.groupId !== null);
  const connecting = useConnectMutation(connection?.id);
  const form = useForm({
    resolver: zodResolver(isGroup ? groupFormSchema : broadcastFormSchema),
    defaultValues: {
      channelId: target.channelId,
      channelSecret: '',
      groupId: target.groupId ?? '',
    },
  });

  return (
    <ConnectForm
      form={form}
      steps={[
        t`In LINE Official Account Manager, open Settings, then Messaging API, and turn it on.`,
        t`Copy the channel ID and channel secret from that page.`,
      ]}
      connect={({ groupId, ...values }) =>
        connecting.mutateAsync({
          ...values,
          network: 'line',
          groupId: isGroup ? groupId : undefined,
        })
      }
      errorFields={{ credentials_rejected: 'channelSecret', channel_not_found: 'groupId' }}
      onConnected={onConnected}
    >
      <FormTextField
        control={form.control}
        name="channelId"
        label={t`Channel ID`}
        inputMode="numeric"
        editable={!connection}
      />
      <FormTextField
        {...VERBATIM_FIELD_PROPS}
        control={form.control}
        name="channelSecret"
        label={t`Channel secret`}
        secureTextEntry
      />
      {!connection && (
        <View className="gap-2">
          <Text variant="section" color="textSecondary">
            {t({ message: 'Send to', comment: 'Heading of a choice of recipients.' })}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <Chip
              label={t({
                message: 'All friends',
                comment: 'Everyone who follows a LINE official account',
              })}
              isSelected={!isGroup}
              onPress={() => setIsGroup(false)}
            />
            <Chip label={t`One group`} isSelected={isGroup} onPress={() => setIsGroup(true)} />
          </View>
          <Text
            variant="meta"
            color="textTertiary"
          >{t`Each recipient uses one of your LINE plan’s monthly messages.`}</Text>
        </View>
      )}
      {isGroup && (
        <FormTextField
          {...VERBATIM_FIELD_PROPS}
          control={form.control}
          name="groupId"
          label={t`Group ID`}
          hint={t`Invite the account to the group. LINE then sends the ID to the account’s webhook.`}
          editable={!connection}
        />
      )}
    </ConnectForm>
  );
}
