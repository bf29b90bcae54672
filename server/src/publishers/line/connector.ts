import { DomainError } from '@yonkoma/domain/common/errors';
import { formatLineTarget } from '@yonkoma/domain/connections/line-target';
import { z } from 'zod';

import type { Connector } from '../connector';
import { hasReplyStatus } from '../publish-error';
import { remoteNameSchema } from '../reply-schemas';
import { type LineClient, lineCredentialsSchema, type LineSignIn } from './api';

const botSchema = z.object({ displayName: remoteNameSchema });

async function readGroupName(client: LineClient, groupId: string): Promise<string> {
  try {
    return (
      await client(`/group/${groupId}/summary`, {}, z.object({ groupName: remoteNameSchema }))
    ).body.groupName;
  } catch (error) {
    if (!hasReplyStatus(error, 404) && !hasReplyStatus(error, 400)) throw error;
    throw new DomainError(
      'channel_not_found',
      `account is not a member of the group (groupId=${groupId})`,
    );
  }
}

export function createLineConnector(signIn: LineSignIn): Connector<'line'> {
  return {
    async verify({ channelId, channelSecret, groupId = null }) {
      const credentials = { channelId, channelSecret, groupId };
      const client = await signIn(credentials);
      const { body: bot } = await client('/info', {}, botSchema);
      return {
        externalId: formatLineTarget(credentials),
        accountId: channelId,
        displayName: groupId ? await readGroupName(client, groupId) : bot.displayName,
        serverUrl: null,
        credentials,
      };
    },

    async check(_connection, store) {
      const client = await signIn(await store.read(lineCredentialsSchema));
      await client('/info', {}, botSchema);
      return {};
    },
  };
}
