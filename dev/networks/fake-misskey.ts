import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getAccountId } from './fake-accounts';
import {
  createCodePointSchema,
  createFakeServer,
  type FakeMedia,
  type FakePost,
  FakeRefusal,
  getBearerToken,
  readUpload,
} from './fake-server';
import { atStep, RETRY_AFTER_SECONDS } from './faults';
import { addPostPage, consentSchema, redirectWithQuery, sendConsentPage } from './pages';

type SessionRoute = { Params: { session: string } };

const MAX_TEXT_LENGTH = 3000;
const MAX_FILE_MEGABYTES = 30;

const noteInputSchema = z
  .object({
    text: createCodePointSchema(1, MAX_TEXT_LENGTH).optional(),
    fileIds: z.array(z.string()).min(1).max(16).optional(),
    visibility: z.literal('public'),
  })
  .refine(({ text, fileIds }) => text ?? fileIds, 'text or fileIds is required');
const listInputSchema = z.object({
  userId: z.string(),
  limit: z.int().max(100).default(10),
  untilId: z.string().optional(),
});
const miAuthQuerySchema = z.object({
  name: z.string(),
  callback: z.url(),
  permission: z.string().includes('write:notes'),
});

const createError = (code: string, message: string) => ({
  error: { code, message, kind: 'client' },
});

const toNote = (post: FakePost) => ({
  id: post.id,
  createdAt: post.createdAt,
  text: post.text.trim() || null,
  fileIds: post.media.map(({ id }) => id),
  reactionCount: post.metrics.reactions ?? 0,
});

export async function startFakeMisskey() {
  const server = await createFakeServer({
    createErrorBody: (message) => createError('INVALID_PARAM', message),
    createRateLimitHeaders: () => ({ 'retry-after': String(RETRY_AFTER_SECONDS) }),
    invalidRequestStatus: 400,
  });
  const { app, accounts, posts } = server;
  const drive = new Map<string, FakeMedia>();
  const accountBySession = new Map<string, string>();

  function authenticate(request: FastifyRequest): string {
    const name = accounts.findName(getBearerToken(request));
    if (!name)
      throw new FakeRefusal(401, createError('AUTHENTICATION_FAILED', 'Authentication failed.'));
    return name;
  }

  addPostPage(server, '/notes/:id');

  app.get('/miauth/:session', (request, reply) => {
    miAuthQuerySchema.parse(request.query);
    return sendConsentPage(reply, 'Misskey', 'emberlark');
  });

  app.post<SessionRoute>('/miauth/:session', (request, reply) => {
    const { account } = consentSchema.parse(request.body ?? {});
    if (!account) return 'Access denied.';
    accountBySession.set(request.params.session, account);
    return redirectWithQuery(reply, miAuthQuerySchema.parse(request.query).callback, {
      session: request.params.session,
    });
  });

  app.post<SessionRoute>('/api/miauth/:session/check', atStep('token'), async ({ params }) => {
    const account = accountBySession.get(params.session);
    accountBySession.delete(params.session);
    return account ? { ok: true, token: accounts.issueToken(account) } : { ok: false };
  });

  app.post('/api/meta', async () => ({
    maxNoteTextLength: MAX_TEXT_LENGTH,
    maxFileSize: 262_144_000,
  }));

  app.post('/api/i', async (request) => {
    const name = authenticate(request);
    return {
      id: getAccountId(name),
      username: name,
      policies: { maxFileSizeMb: MAX_FILE_MEGABYTES },
    };
  });

  app.post('/api/i/revoke-token', (request, reply) => {
    authenticate(request);
    accounts.revokeToken(z.object({ token: z.string() }).parse(request.body).token);
    return reply.code(204).send();
  });

  app.post('/api/drive/files/create', atStep('upload'), async (request, reply) => {
    authenticate(request);
    const media = await readUpload(request, 'comment');
    createCodePointSchema(0, 512).parse(media.altText);
    if (Number(media.sizeBytes) > MAX_FILE_MEGABYTES * 1024 * 1024) return reply.code(413).send();
    drive.set(media.id, media);
    return { id: media.id };
  });

  app.post('/api/notes/create', atStep('post'), async (request) => {
    const account = authenticate(request);
    const { text = '', fileIds = [] } = noteInputSchema.parse(request.body);
    const media = fileIds.flatMap((id) => drive.get(id) ?? []);
    if (media.length < fileIds.length)
      throw new FakeRefusal(400, createError('NO_SUCH_FILE', 'Some files are not found.'));
    return { createdNote: toNote(server.addPost({ account, text, media })) };
  });

  app.post('/api/notes/show', async (request) => {
    authenticate(request);
    const { noteId } = z.object({ noteId: z.string() }).parse(request.body);
    const post = posts.find(({ id }) => id === noteId);
    if (!post) throw new FakeRefusal(400, createError('NO_SUCH_NOTE', 'No such note.'));
    return toNote(post);
  });

  app.post('/api/users/notes', async (request) => {
    authenticate(request);
    const { userId, limit, untilId } = listInputSchema.parse(request.body);
    const accountPosts = posts.filter(
      (post) => getAccountId(post.account) === userId && (!untilId || post.id < untilId),
    );
    return accountPosts.reverse().slice(0, limit).map(toNote);
  });

  return {
    ...(await server.listen()),
    drive,
    createAccount: (name: string) => ({
      network: 'feed_b' as const,
      serverUrl: server.getUrl(),
      accessToken: accounts.issueToken(name),
    }),
  };
}
