import { ANDROID_CHANNEL_ID } from '@yonkoma/domain/notifications/schemas';
import type { JWT } from 'google-auth-library';
import { z } from 'zod';

import { PUSH_TIMEOUT_MS, type PushTransport } from './push-sender';

/** From the JSON key of a service account that may send Firebase messages. */
export interface FcmSettings {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const DEAD_TOKEN_CODES = ['UNREGISTERED', 'SENDER_ID_MISMATCH'];

const errorReplySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

/** The library is imported on first use, because it adds 13 MiB to an idle process. */
async function createAuthClient(
  { clientEmail, privateKey }: FcmSettings,
  fetchImplementation: typeof fetch,
): Promise<JWT> {
  const { JWT } = await import('google-auth-library');
  return new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: { fetchImplementation, timeout: PUSH_TIMEOUT_MS },
  });
}

export function createFcmTransport(
  settings: FcmSettings,
  fetchImplementation: typeof fetch = fetch,
): PushTransport {
  let authClient: Promise<JWT> | undefined;
  const url = `https://fcm.googleapis.com/v1/projects/${settings.projectId}/messages:send`;

  return {
    async deliver(token, { title, body, link, collapseId }) {
      // expo-notifications builds the notification from these fields, and parses `body` as JSON.
      const data = {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        tag: collapseId,
        body: JSON.stringify({ link }),
      };
      authClient ??= createAuthClient(settings, fetchImplementation);
      const { token: accessToken } = await (await authClient).getAccessToken();
      const reply = await fetchImplementation(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: { token, data, android: { priority: 'high' } } }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const replyBody: unknown = await reply.json();
      if (reply.ok) return 'delivered';
      const details = errorReplySchema.safeParse(replyBody).data?.error.details ?? [];
      const errorCode = details.find((detail) => detail.errorCode)?.errorCode ?? 'none';
      if (DEAD_TOKEN_CODES.includes(errorCode)) return 'dead_token';
      throw new Error(`FCM refused the message (status=${reply.status}, errorCode=${errorCode})`);
    },
  };
}
