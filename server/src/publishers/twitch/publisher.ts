import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { z } from 'zod';

import type { Publisher } from '../publisher';
import { sendWithoutLookUp } from '../unverifiable-send';
import { POSTING_PERCENT } from '../uploads';
import type { TwitchClient } from './api';

const ANNOUNCEMENT_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Twitch takes one announcement every two seconds in a channel. Spacing them here keeps posts that
 * fall due together from spending their attempts on 429 replies.
 */
function createChannelQueue() {
  const finishTimeByChannel = new Map<string, Promise<number>>();
  return (channel: string, send: () => Promise<unknown>): Promise<unknown> => {
    const sending = (finishTimeByChannel.get(channel) ?? Promise.resolve(0)).then(
      async (finishTime) => {
        const delayMs = Math.min(finishTime - Date.now(), 0) + ANNOUNCEMENT_INTERVAL_MS;
        if (delayMs > 0) await setTimeout(delayMs);
        return send();
      },
    );
    const getTime = () => Date.now();
    finishTimeByChannel.set(channel, sending.then(getTime, getTime));
    return sending;
  };
}

export function createTwitchPublisher(client: TwitchClient): Publisher {
  const enqueue = createChannelQueue();
  return {
    async publish({ text }, connection, attempt) {
      await sendWithoutLookUp(attempt, async () => {
        const callAuthorized = await client.openSession(attempt.credentials);
        attempt.reportProgress('posting', POSTING_PERCENT);
        await enqueue(connection.externalId, () =>
          callAuthorized(({ accessToken, broadcasterId, moderatorId }) => {
            const query = { broadcaster_id: broadcasterId, moderator_id: moderatorId };
            const request = {
              accessToken,
              query,
              json: { message: text },
              sendFor: attempt,
              successStatus: 204,
            };
            return client.callHelix('/chat/announcements', request, z.unknown());
          }),
        );
      });
      return { url: null, externalId: null };
    },
  };
}
