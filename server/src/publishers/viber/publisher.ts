import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { PublishMedia } from '../../assets/publish-media';
import { hasNetworkCode } from '../publish-error';
import type { Publisher, SendPermit } from '../publisher';
import { sendWithoutLookUp } from '../unverifiable-send';
import { getImageLimits, POSTING_PERCENT, reportUploadProgress } from '../uploads';
import {
  successSchema,
  type ViberClient,
  type ViberCredentials,
  viberCredentialsSchema,
  WEBHOOK_NOT_SET_STATUS,
} from './api';

async function createMediaMessage(media: PublishMedia, connection: Connection): Promise<object> {
  const { url, previewUrl, sizeBytes } = await media.getPublicUrls(
    getImageLimits(connection).maxBytes ?? Infinity,
  );
  const links = { media: url, thumbnail: previewUrl };
  if (media.kind === 'image') return { ...links, type: 'picture', text: '' };
  return {
    ...links,
    type: 'video',
    size: sizeBytes,
    ...(media.durationSeconds && { duration: Math.ceil(media.durationSeconds) }),
  };
}

export function createViberPublisher(client: ViberClient): Publisher {
  async function postMessage(
    message: object,
    { accessToken, senderId, webhookUrl }: ViberCredentials,
    beginSend: () => Promise<SendPermit>,
  ): Promise<void> {
    const post = () =>
      client(
        'post',
        { accessToken, json: { ...message, from: senderId }, sendFor: { beginSend } },
        successSchema,
      );
    try {
      await post();
    } catch (error) {
      if (!hasNetworkCode(error, WEBHOOK_NOT_SET_STATUS)) throw error;
      await client('set_webhook', { accessToken, json: { url: webhookUrl } }, successSchema);
      await post();
    }
  }

  return {
    async publish({ text }, connection, attempt) {
      await sendWithoutLookUp(attempt, async () => {
        const credentials = await attempt.credentials.read(viberCredentialsSchema);
        // Every message is prepared before the first is sent, so bad media leaves no half of a post.
        const messages: object[] = text.trim() ? [{ type: 'text', text }] : [];
        for (const [index, media] of attempt.media.entries()) {
          reportUploadProgress(attempt, index / attempt.media.length);
          messages.push(await createMediaMessage(media, connection));
        }
        attempt.reportProgress('posting', POSTING_PERCENT);
        let sentMessageCount = Number(attempt.checkpoint.sentMessageCount ?? 0);
        for (const message of messages.slice(sentMessageCount)) {
          sentMessageCount += 1;
          const checkpointIfSent =
            sentMessageCount < messages.length ? { sentMessageCount } : undefined;
          await postMessage(message, credentials, () => attempt.beginSend(checkpointIfSent));
          if (checkpointIfSent) await attempt.recordPartSent(checkpointIfSent);
        }
      });
      return { url: null, externalId: null };
    },
  };
}
