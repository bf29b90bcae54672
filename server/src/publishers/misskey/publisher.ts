import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { z } from 'zod';

import { findRecentPost, hasSameIds } from '../look-up';
import type { NetworkApi } from '../network-api';
import { hasNetworkCode } from '../publish-error';
import type { Attempt, MetricsReader, Publisher } from '../publisher';
import { remoteCountSchema, remoteIdSchema, remoteInstantSchema } from '../reply-schemas';
import {
  getImageLimits,
  getUploadedIds,
  POSTING_PERCENT,
  sendMultipart,
  uploadRemainingMedia,
} from '../uploads';
import { misskeyCredentialsSchema } from './api';

interface Session {
  api: NetworkApi;
  connection: Connection;
  accessToken: string;
  attempt: Attempt;
}

const PAGE_SIZE = 50;

const entitySchema = z.object({ id: remoteIdSchema });
const noteSchema = entitySchema.extend({
  createdAt: remoteInstantSchema,
  text: z.string().nullish(),
  fileIds: z.array(z.string()).default([]),
});

function findNote(
  { api, connection, accessToken, attempt }: Session,
  text: string,
  since: Instant,
) {
  return findRecentPost<z.output<typeof noteSchema>>({
    claimPost: attempt.claimPost,
    since,
    pageSize: PAGE_SIZE,
    readPage(seenNotes) {
      const json = {
        userId: connection.externalId,
        limit: PAGE_SIZE,
        withRenotes: false,
        untilId: seenNotes.at(-1)?.id,
      };
      return api(
        { url: `${connection.serverUrl}/api/users/notes`, accessToken, json },
        z.array(noteSchema),
      );
    },
    isMatch: (note) =>
      (note.text ?? '').trim() === text.trim() && hasSameIds(note.fileIds, getUploadedIds(attempt)),
  });
}

function uploadFiles({ api, connection, accessToken, attempt }: Session): Promise<string[]> {
  return uploadRemainingMedia(attempt, getUploadedIds(attempt), async (media, onProgress) => {
    const file = await media.openFile(getImageLimits(connection));
    // Without `force`, identical bytes return the earlier file with its earlier alt text.
    const fields = {
      name: file.fileName,
      force: 'true',
      ...(media.altText && { comment: media.altText }),
    };
    const url = `${connection.serverUrl}/api/drive/files/create`;
    const { body } = await sendMultipart(fields, file, onProgress, (request) =>
      api({ ...request, url, accessToken, signal: attempt.signal }, entitySchema),
    );
    return body.id;
  });
}

async function createNote(session: Session, text: string): Promise<{ id: string }> {
  const { api, connection, accessToken, attempt } = session;
  const fileIds = await uploadFiles(session);
  attempt.reportProgress('posting', POSTING_PERCENT);
  // Misskey refuses an empty `text` or `fileIds`, but accepts an absent one.
  const json = {
    visibility: 'public',
    ...(text.trim() && { text }),
    ...(fileIds.length > 0 && { fileIds }),
  };
  try {
    const request = {
      url: `${connection.serverUrl}/api/notes/create`,
      accessToken,
      json,
      sendFor: attempt,
    };
    return (await api(request, z.object({ createdNote: entitySchema }))).body.createdNote;
  } catch (error) {
    // A file was deleted from the drive since an earlier attempt uploaded it.
    if (hasNetworkCode(error, 'NO_SUCH_FILE')) await attempt.saveCheckpoint({});
    throw error;
  }
}

export function createMisskeyPublisher(api: NetworkApi): Publisher {
  return {
    async publish({ text }, connection, attempt) {
      const { accessToken } = await attempt.credentials.read(misskeyCredentialsSchema);
      const session = { api, connection, accessToken, attempt };
      const toResult = ({ id }: { id: string }) => ({
        url: `${connection.serverUrl}/notes/${id}`,
        externalId: id,
      });
      if (attempt.unsettledSince) {
        const note = await findNote(session, text, attempt.unsettledSince);
        if (note) return toResult(note);
        await attempt.recordAbsent();
      }
      return toResult(await createNote(session, text));
    },
  };
}

export function createMisskeyMetricsReader(api: NetworkApi): MetricsReader {
  const countsSchema = z.object({ reactionCount: remoteCountSchema });
  return {
    async readMetrics({ externalId }, { serverUrl }, credentials) {
      const { accessToken } = await credentials.read(misskeyCredentialsSchema);
      try {
        const { body } = await api(
          { url: `${serverUrl}/api/notes/show`, accessToken, json: { noteId: externalId } },
          countsSchema,
        );
        return { reach: null, reactions: body.reactionCount, clicks: null };
      } catch (error) {
        if (hasNetworkCode(error, 'NO_SUCH_NOTE')) return null;
        throw error;
      }
    },
  };
}
