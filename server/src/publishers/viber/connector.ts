import { DomainError } from '@yonkoma/domain/common/errors';
import { z } from 'zod';

import type { Connector } from '../connector';
import { hasNetworkCode } from '../publish-error';
import { remoteNameSchema } from '../reply-schemas';
import { INVALID_URL_STATUS, successSchema, type ViberClient, viberCredentialsSchema } from './api';

const channelSchema = successSchema.extend({
  id: remoteNameSchema,
  name: remoteNameSchema,
  members: z.array(z.object({ id: z.string(), role: z.string() })),
});

export function createViberConnector(client: ViberClient): Connector<'viber'> {
  const readChannel = (accessToken: string) =>
    client('get_account_info', { accessToken, json: {} }, channelSchema);

  async function setWebhook(accessToken: string, url: string): Promise<void> {
    try {
      await client('set_webhook', { accessToken, json: { url } }, successSchema);
    } catch (error) {
      if (!hasNetworkCode(error, INVALID_URL_STATUS)) throw error;
      throw new DomainError(
        'webhook_unreachable',
        `Viber must reach the webhook over HTTPS (url=${url})`,
      );
    }
  }

  return {
    async verify({ accessToken, channelId }, { viberWebhookUrl: webhookUrl }) {
      await setWebhook(accessToken, webhookUrl);
      const channel = await readChannel(accessToken);
      const senderId = channel.members.find(({ role }) => role === 'superadmin')?.id;
      if (!senderId)
        throw new DomainError('credentials_rejected', 'channel has no super admin to post as');
      if (channelId !== undefined && channelId !== channel.id) {
        throw new DomainError(
          'channel_not_found',
          `accessToken belongs to another channel (channelId=${channelId})`,
        );
      }
      const credentials = { accessToken, senderId, webhookUrl };
      return {
        externalId: channel.id,
        accountId: channel.id,
        displayName: channel.name,
        serverUrl: null,
        credentials,
      };
    },

    async check(_connection, store) {
      await readChannel((await store.read(viberCredentialsSchema)).accessToken);
      return {};
    },
  };
}
