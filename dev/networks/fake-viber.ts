import { MEGABYTE } from '@yonkoma/domain/common/limits';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getAccountId } from './fake-accounts';
import { createFakeId, createFakeServer, FakeRefusal } from './fake-server';
import { atStep } from './faults';

const SUCCESS = { status: 0, status_message: 'ok' };
const SUPER_ADMIN_ID = 'fake-super-admin';

const jpegUrlSchema = z.url().endsWith('.jpeg');
const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string().min(1).max(7000) }),
  z.object({
    type: z.literal('picture'),
    text: z.string().max(768),
    media: jpegUrlSchema,
    thumbnail: jpegUrlSchema.optional(),
  }),
  z.object({
    type: z.literal('video'),
    media: z.url().endsWith('.mp4'),
    size: z.int().max(50 * MEGABYTE),
    duration: z.int().max(180).optional(),
    thumbnail: jpegUrlSchema.optional(),
  }),
]);

/** Viber reports its errors with HTTP 200. */
function createRefusal(status: number, message: string): FakeRefusal {
  return new FakeRefusal(200, { status, status_message: message });
}

/** Each message is one entry of `posts`. The fake fetches neither the webhook nor the media. */
export async function startFakeViber() {
  const server = await createFakeServer({
    createErrorBody: (message) => ({ status: 3, status_message: message }),
    invalidRequestStatus: 200,
  });
  const { app, accounts } = server;
  const settings = { reachesWebhook: true };
  const webhookByAccount = new Map<string, string>();

  function authenticate(request: FastifyRequest): string {
    const name = accounts.findName(
      z.object({ auth_token: z.string() }).parse(request.body).auth_token,
    );
    if (!name) throw createRefusal(2, 'invalidAuthToken');
    return name;
  }

  app.post('/pa/set_webhook', async (request) => {
    const account = authenticate(request);
    if (!settings.reachesWebhook) throw createRefusal(1, 'invalidUrl');
    webhookByAccount.set(account, z.object({ url: z.url() }).parse(request.body).url);
    return SUCCESS;
  });

  app.post('/pa/get_account_info', async (request) => {
    const name = authenticate(request);
    const members = [
      { id: 'fake-admin', name: 'Admin', role: 'admin' },
      { id: SUPER_ADMIN_ID, name: 'Super admin', role: 'superadmin' },
    ];
    return { ...SUCCESS, id: `pa:${getAccountId(name)}`, name, members };
  });

  app.post('/pa/post', atStep('post'), async (request) => {
    const account = authenticate(request);
    if (!webhookByAccount.has(account)) throw createRefusal(10, 'webhookNotSet');
    z.object({ from: z.literal(SUPER_ADMIN_ID) }).parse(request.body);
    const message = messageSchema.parse(request.body);
    const kind = message.type === 'video' ? ('video' as const) : ('image' as const);
    const media =
      message.type === 'text'
        ? []
        : [{ id: createFakeId(), kind, altText: '', sizeBytes: null, url: message.media }];
    const post = server.addPost({
      account,
      text: message.type === 'video' ? '' : message.text,
      media,
    });
    return { ...SUCCESS, message_token: Number(post.id) };
  });

  return {
    ...(await server.listen()),
    settings,
    webhookByAccount,
    createAccount: (name: string) => ({
      network: 'viber' as const,
      accessToken: accounts.issueToken(name),
    }),
  };
}
