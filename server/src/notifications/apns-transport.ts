import { createPrivateKey, sign } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpStatusHeader } from 'node:http2';
import { text } from 'node:stream/consumers';

import { MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';
import { z } from 'zod';

import { PUSH_TIMEOUT_MS, type PushTransport } from './push-sender';

export interface ApnsSettings {
  teamId: string;
  keyId: string;
  /** The PEM text of the `.p8` key. */
  signingKey: string;
  bundleId: string;
  /** True for development builds, whose tokens only the sandbox knows. */
  isSandbox: boolean;
  /** Replaces Apple's origin, as for a relay. */
  origin?: string;
}

const PRODUCTION_ORIGIN = 'https://api.push.apple.com';
const SANDBOX_ORIGIN = 'https://api.sandbox.push.apple.com';

/** APNs wants one provider token reused for at least 20 minutes and at most 60. */
const PROVIDER_TOKEN_LIFETIME_MS = 45 * MINUTE_MS;

const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

const errorReplySchema = z.object({ reason: z.string() });

function createProviderTokenCache({ teamId, keyId, signingKey }: ApnsSettings): () => string {
  const key = createPrivateKey(signingKey);
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  let token = '';
  let issueTime = -Infinity;
  return () => {
    if (Date.now() - issueTime < PROVIDER_TOKEN_LIFETIME_MS) return token;
    issueTime = Date.now();
    const claims = { iss: teamId, iat: Math.floor(issueTime / SECOND_MS) };
    const signedPart = `${encode({ alg: 'ES256', kid: keyId })}.${encode(claims)}`;
    const signature = sign('sha256', Buffer.from(signedPart), { key, dsaEncoding: 'ieee-p1363' });
    token = `${signedPart}.${signature.toString('base64url')}`;
    return token;
  };
}

export function createApnsTransport(settings: ApnsSettings): PushTransport {
  const origin = settings.origin ?? (settings.isSandbox ? SANDBOX_ORIGIN : PRODUCTION_ORIGIN);
  const getProviderToken = createProviderTokenCache(settings);
  let openSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!openSession || openSession.closed || openSession.destroyed) {
      // A session's error also fails each of its requests, which report it.
      openSession = connect(origin).on('error', () => {});
      openSession.unref();
    }
    return openSession;
  }

  async function post(path: string, headers: Record<string, string>, payload: object) {
    const session = getSession();
    const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
    try {
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
      // A dropped connection closes its streams without an error.
      const closeController = new AbortController();
      stream.on('close', () => closeController.abort());
      stream.end(JSON.stringify(payload));
      const replied = once(stream, 'response', { signal: closeController.signal });
      const [reply] = (await replied) as [IncomingHttpStatusHeader];
      return { status: reply[':status'], body: await text(stream) };
    } catch (error) {
      // A connection that died silently would otherwise time out every later request too.
      session.close();
      throw error;
    }
  }

  return {
    async deliver(token, { title, body, link, collapseId }) {
      const reply = await post(
        `/3/device/${encodeURIComponent(token)}`,
        {
          authorization: `bearer ${getProviderToken()}`,
          'apns-topic': settings.bundleId,
          'apns-push-type': 'alert',
          'apns-collapse-id': collapseId,
        },
        // expo-notifications hands the app only the top-level `body` object.
        { aps: { alert: { title, body }, sound: 'default' }, body: { link } },
      );
      if (reply.status === 200) return 'delivered';
      const { reason } = errorReplySchema.parse(JSON.parse(reply.body));
      if (DEAD_TOKEN_REASONS.includes(reason)) return 'dead_token';
      throw new Error(`APNs refused the notification (status=${reply.status}, reason=${reason})`);
    },
  };
}
