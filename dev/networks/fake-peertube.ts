import { DAY_MS, HOUR_MS } from '@yonkoma/domain/common/instants';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getAccountId } from './fake-accounts';
import { addPeerTubeOAuth, createProblem, PEERTUBE_PASSWORD } from './fake-peertube-oauth';
import {
  createCodePointSchema,
  createFakeId,
  createFakeServer,
  type FakePost,
  getBearerToken,
} from './fake-server';
import { atStep, RETRY_AFTER_SECONDS, type Step } from './faults';
import { addPostPage } from './pages';

type IdRoute = { Params: { id: string } };

const UPLOAD_PATH = '/api/v1/videos/upload-resumable';
const STATES = { published: 1, transcoding: 2, failed: 7 };

const videoInputSchema = z.object({
  filename: z.string().regex(/\.(mp4|mov|webm)$/),
  name: createCodePointSchema(3, 120),
  description: createCodePointSchema(3, 10_000).optional(),
  channelId: z.int(),
  privacy: z.literal(1),
});
const uploadHeadersSchema = z.object({
  'x-upload-content-length': z.coerce.number().positive(),
  'x-upload-content-type': z.string().startsWith('video/'),
});
const listQuerySchema = z.object({
  sort: z.literal('-createdAt'),
  start: z.coerce.number(),
  count: z.coerce.number().max(100),
});

interface Upload {
  input: z.infer<typeof videoInputSchema>;
  channelName: string;
  totalBytes: number;
  receivedBytes: number;
  touchedTime: number;
}

/** Each account has a channel of its own name and a second one, so that there is a choice. */
function listChannels(name: string) {
  return [name, `${name} Clips`].map((displayName) => ({
    id: Number(getAccountId(displayName)),
    displayName,
  }));
}

function parseRange({ headers }: FastifyRequest) {
  const [, start, end, total] =
    /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/.exec(headers['content-range'] ?? '') ?? [];
  return {
    isProbe: start === undefined,
    start: Number(start),
    end: Number(end),
    total: Number(total),
  };
}

function getChunkStep(request: FastifyRequest): Step {
  const { isProbe, end, total } = parseRange(request);
  if (isProbe) return 'read';
  return end + 1 === total ? 'post' : 'upload';
}

export async function startFakePeerTube() {
  const server = await createFakeServer({
    createErrorBody: (detail) => ({ detail }),
    createRateLimitHeaders: () => ({ 'retry-after': String(RETRY_AFTER_SECONDS) }),
    invalidRequestStatus: 400,
  });
  const { app, accounts, posts } = server;
  const settings = {
    accessLifetimeMs: DAY_MS,
    maxChunkBytes: 0,
    processingMs: 0,
    failsTranscoding: false,
    holdsVideos: false,
  };
  const uploads = new Map<string, Upload>();

  function authenticate(request: FastifyRequest): string {
    const name = accounts.findName(getBearerToken(request));
    if (!name) throw createProblem(401, 'Token is invalid', 'invalid_token');
    return name;
  }

  function getPost(request: FastifyRequest<IdRoute>): FakePost {
    authenticate(request);
    const post = posts.find(({ id }) => id === request.params.id);
    if (!post) throw createProblem(404, 'Video not found');
    return post;
  }

  function toVideo(post: FakePost) {
    const isTranscoding = Date.now() < Date.parse(post.createdAt) + settings.processingMs;
    const finalState = settings.failsTranscoding ? STATES.failed : STATES.published;
    return {
      shortUUID: post.id,
      name: post.title,
      createdAt: post.createdAt,
      channel: { id: Number(getAccountId(post.account)) },
      state: { id: isTranscoding ? STATES.transcoding : finalState },
      blacklisted: settings.holdsVideos,
      views: post.metrics.reach ?? 0,
      likes: post.metrics.reactions ?? 0,
    };
  }

  const twoFactorAccounts = addPeerTubeOAuth(server, settings);
  addPostPage(server, '/w/:id');
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.get('/api/v1/config', async () => ({
    client: { videos: { resumableUpload: { maxChunkSize: settings.maxChunkBytes } } },
  }));

  app.get('/api/v1/users/me', async (request) => {
    const name = authenticate(request);
    return { id: Number(getAccountId(name)), videoChannels: listChannels(name) };
  });

  app.post(UPLOAD_PATH, atStep('upload'), (request, reply) => {
    const channels = listChannels(authenticate(request));
    const input = videoInputSchema.parse(request.body);
    const channel = channels.find(({ id }) => id === input.channelId);
    if (!channel) throw createProblem(400, 'Unknown video channel for this account.');
    const totalBytes = uploadHeadersSchema.parse(request.headers)['x-upload-content-length'];
    const uploadId = createFakeId();
    uploads.set(uploadId, {
      input,
      channelName: channel.displayName,
      totalBytes,
      receivedBytes: 0,
      touchedTime: Date.now(),
    });
    return reply
      .code(201)
      .header('location', `//${request.host}${UPLOAD_PATH}?upload_id=${uploadId}`)
      .send();
  });

  app.put<{ Querystring: { upload_id: string }; Body?: Buffer }>(
    UPLOAD_PATH,
    { config: { getStep: getChunkStep } },
    (request, reply) => {
      authenticate(request);
      const upload = uploads.get(request.query.upload_id);
      if (!upload || Date.now() - upload.touchedTime > HOUR_MS)
        throw createProblem(404, 'Upload not found');
      const { isProbe, start, end, total } = parseRange(request);
      if (!isProbe) {
        const chunkBytes = request.body?.length ?? 0;
        if (
          start !== upload.receivedBytes ||
          total !== upload.totalBytes ||
          chunkBytes !== end - start + 1
        )
          throw createProblem(409, 'Chunk does not match its range');
        if (settings.maxChunkBytes > 0 && chunkBytes > settings.maxChunkBytes)
          throw createProblem(413, 'Chunk is too large');
        Object.assign(upload, { receivedBytes: end + 1, touchedTime: Date.now() });
      }
      if (upload.receivedBytes < upload.totalBytes)
        return reply
          .code(308)
          .header('range', `bytes=0-${upload.receivedBytes - 1}`)
          .send();
      uploads.delete(request.query.upload_id);
      const media = {
        id: createFakeId(),
        kind: 'video' as const,
        altText: '',
        sizeBytes: upload.totalBytes,
        url: null,
      };
      const { name: title, description: text = '' } = upload.input;
      return {
        video: {
          shortUUID: server.addPost({ account: upload.channelName, title, text, media: [media] })
            .id,
        },
      };
    },
  );

  app.get<IdRoute>('/api/v1/videos/:id', async (request) => toVideo(getPost(request)));

  app.delete<IdRoute>('/api/v1/videos/:id', (request, reply) => {
    posts.splice(posts.indexOf(getPost(request)), 1);
    return reply.code(204).send();
  });

  app.get('/api/v1/users/me/videos', async (request) => {
    const channelNames = listChannels(authenticate(request)).map(({ displayName }) => displayName);
    const { start, count } = listQuerySchema.parse(request.query);
    const accountPosts = posts.filter(({ account }) => channelNames.includes(account)).reverse();
    return {
      total: accountPosts.length,
      data: accountPosts.slice(start, start + count).map(toVideo),
    };
  });

  return {
    ...(await server.listen()),
    settings,
    twoFactorAccounts,
    createAccount: (name: string) => ({
      network: 'video' as const,
      serverUrl: server.getUrl(),
      username: name,
      password: PEERTUBE_PASSWORD,
    }),
  };
}
