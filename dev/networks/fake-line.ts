import { DAY_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getAccountId } from './fake-accounts';
import {
  createFakeId,
  createFakeServer,
  type FakePost,
  FakeRefusal,
  getBearerToken,
} from './fake-server';
import { atStep } from './faults';

/** The one group that every account on the fake has joined. */
export const LINE_GROUP = { id: `C${'0123456789abcdef'.repeat(2)}`, name: 'Regulars' };

const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const mediaUrlSchema = z.url().max(2000);
const messagesSchema = z.object({
  messages: z
    .array(
      z.discriminatedUnion('type', [
        z.object({ type: z.literal('text'), text: z.string().min(1).max(5000) }),
        z.object({
          type: z.enum(['image', 'video']),
          originalContentUrl: mediaUrlSchema,
          previewImageUrl: mediaUrlSchema,
        }),
      ]),
    )
    .min(1)
    .max(5),
});
const pushSchema = z.object({
  to: z.literal(LINE_GROUP.id),
  customAggregationUnits: z.tuple([z.string().regex(/^\w{1,30}$/)]),
});
const grantSchema = z.object({
  grant_type: z.literal('client_credentials'),
  client_id: z.string(),
  client_secret: z.string(),
});
const dateSchema = z.string().regex(/^\d{8}$/);
const unitQuerySchema = z.object({
  customAggregationUnit: z.string(),
  from: dateSchema,
  to: dateSchema,
});

function toInsight(post: FakePost | undefined) {
  if (!post) throw new FakeRefusal(404, { message: 'Not found' });
  return { overview: { uniqueImpression: post.metrics.reach, uniqueClick: post.metrics.clicks } };
}

/** Each request, with all of its messages, is one entry of `posts`. */
export async function startFakeLine() {
  const server = await createFakeServer({
    createErrorBody: (message) => ({ message }),
    invalidRequestStatus: 400,
  });
  const { app, accounts, posts } = server;
  const settings = { hasReachedMonthlyLimit: false };
  const acceptedByKey = new Map<string, { post: FakePost; body: string }>();
  const postByUnit = new Map<string, FakePost>();

  function authenticate(request: FastifyRequest): string {
    const name = accounts.findName(getBearerToken(request));
    if (!name) throw new FakeRefusal(401, { message: 'Authentication failed.' });
    return name;
  }

  function acceptMessages(request: FastifyRequest, reply: FastifyReply): FakePost {
    const account = authenticate(request);
    const key = z.uuid().parse(request.headers['x-line-retry-key']);
    const body = JSON.stringify(request.body);
    const accepted = acceptedByKey.get(key);
    if (accepted && Date.now() - Date.parse(accepted.post.createdAt) < DAY_MS) {
      if (accepted.body !== body)
        throw new FakeRefusal(400, { message: 'A retry must have the same body' });
      const headers = {
        'x-line-request-id': createFakeId(),
        'x-line-accepted-request-id': accepted.post.id,
      };
      throw new FakeRefusal(409, { message: 'The retry key is already accepted' }, headers);
    }
    if (settings.hasReachedMonthlyLimit)
      throw new FakeRefusal(429, { message: 'You have reached your monthly limit.' });
    const { messages } = messagesSchema.parse(request.body);
    const post = server.addPost({
      account,
      text: messages.flatMap((message) => (message.type === 'text' ? message.text : [])).join('\n'),
      media: messages.flatMap((message) =>
        message.type === 'text'
          ? []
          : {
              id: createFakeId(),
              kind: message.type,
              altText: '',
              sizeBytes: null,
              url: message.originalContentUrl,
            },
      ),
      // LINE reports null until 20 people are counted.
      metrics: { reach: null, reactions: null, clicks: null },
    });
    acceptedByKey.set(key, { post, body });
    reply.header('x-line-request-id', post.id);
    return post;
  }

  app.post('/oauth2/v3/token', atStep('token'), async (request) => {
    const grant = grantSchema.parse(request.body);
    const name = accounts.findName(grant.client_secret, 'secret');
    if (!name || getAccountId(name) !== grant.client_id)
      throw new FakeRefusal(400, { error: 'invalid_request' });
    return {
      token_type: 'Bearer',
      access_token: accounts.issueToken(name, 'access', TOKEN_LIFETIME_MS),
      expires_in: 900,
    };
  });

  app.get('/v2/bot/info', async (request) => ({ displayName: authenticate(request) }));

  app.get<{ Params: { id: string } }>('/v2/bot/group/:id/summary', async (request) => {
    authenticate(request);
    if (request.params.id !== LINE_GROUP.id) throw new FakeRefusal(404, { message: 'Not found' });
    return { groupId: LINE_GROUP.id, groupName: LINE_GROUP.name };
  });

  app.post('/v2/bot/message/broadcast', atStep('post'), async (request, reply) => {
    acceptMessages(request, reply);
    return {};
  });

  app.post('/v2/bot/message/push', atStep('post'), async (request, reply) => {
    const [unitName] = pushSchema.parse(request.body).customAggregationUnits;
    const post = acceptMessages(request, reply);
    postByUnit.set(unitName, post);
    return { sentMessages: [{ id: post.id }] };
  });

  app.get<{ Querystring: { requestId?: string } }>(
    '/v2/bot/insight/message/event',
    async (request) => {
      authenticate(request);
      return toInsight(posts.find(({ id }) => id === request.query.requestId));
    },
  );

  app.get('/v2/bot/insight/message/event/aggregation', async (request) => {
    authenticate(request);
    return toInsight(postByUnit.get(unitQuerySchema.parse(request.query).customAggregationUnit));
  });

  return {
    ...(await server.listen()),
    settings,
    createAccount: (name: string) => ({
      network: 'line' as const,
      channelId: getAccountId(name),
      channelSecret: accounts.issueToken(name, 'secret'),
    }),
  };
}
