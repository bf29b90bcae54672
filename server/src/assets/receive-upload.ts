import { type FileHandle, writeFile } from 'node:fs/promises';

import {
  type MediaType,
  requireMediaType,
  TYPE_SAMPLE_BYTES,
} from '@yonkoma/domain/assets/formats/detect-media-type';
import { type NewAssetInput, newAssetInputSchema } from '@yonkoma/domain/assets/schemas';
import { MAX_UPLOAD_BYTES, requireUploadSize } from '@yonkoma/domain/assets/upload-limits';
import { DomainError } from '@yonkoma/domain/common/errors';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { parseInput } from '@yonkoma/domain/common/parse-request';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export interface ReceivedUpload extends MediaType {
  file: FileHandle;
  fileName: string;
  sizeBytes: number;
  input: NewAssetInput;
  thumbnail?: Buffer;
}

const MAX_THUMBNAIL_FIELD_BYTES = 4 * MEGABYTE;
/** What a request may hold besides the file: the thumbnail, the text fields and the boundaries. */
const MAX_OVERHEAD_BYTES = MAX_THUMBNAIL_FIELD_BYTES + MEGABYTE / 8;

export const MULTIPART_LIMITS = {
  files: 1,
  fields: 5,
  // One more than each limit, so that an excess is seen here and not silently cut by the parser.
  fieldSize: MAX_THUMBNAIL_FIELD_BYTES + 1,
  fileSize: MAX_UPLOAD_BYTES.video + 1,
};

/** The thumbnail is a text field because a phone's streaming upload carries only one file. */
const uploadFieldsSchema = newAssetInputSchema.extend({
  thumbnail: z.string().max(MAX_THUMBNAIL_FIELD_BYTES).optional(),
});

/** Writes `source` to `file`, and stops at the first chunk that shows a wrong type or size. */
async function saveFile(source: AsyncIterable<Buffer>, file: FileHandle, minimumSizeBytes: number) {
  let sample = Buffer.alloc(0);
  let mediaType: MediaType | undefined;
  let sizeBytes = 0;

  async function* checkChunks() {
    for await (const chunk of source) {
      sizeBytes += chunk.length;
      if (!mediaType) sample = Buffer.concat([sample, chunk]);
      if (sizeBytes >= TYPE_SAMPLE_BYTES) {
        mediaType ??= requireMediaType(sample);
        requireUploadSize(mediaType.kind, Math.max(sizeBytes, minimumSizeBytes));
      }
      yield chunk;
    }
  }

  await writeFile(file, checkChunks());
  return { ...(mediaType ?? requireMediaType(sample)), sizeBytes };
}

async function readParts(request: FastifyRequest, file: FileHandle): Promise<ReceivedUpload> {
  const minimumSizeBytes = Number(request.headers['content-length'] ?? 0) - MAX_OVERHEAD_BYTES;
  requireUploadSize('video', minimumSizeBytes);

  const fields: Record<string, unknown> = {};
  let savedFile;
  for await (const part of request.parts()) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else if (part.fieldname !== 'file') break;
    else
      savedFile = {
        fileName: part.filename ?? '',
        ...(await saveFile(part.file, file, minimumSizeBytes)),
      };
  }
  if (!savedFile)
    throw new DomainError('invalid_request', 'body must have one file, in the field file');

  const { thumbnail, ...input } = parseInput(uploadFieldsSchema, fields);
  return {
    ...savedFile,
    file,
    input,
    thumbnail: thumbnail ? Buffer.from(thumbnail, 'base64') : undefined,
  };
}

/** Streams the request's file into `file`, which the caller closes whatever the outcome. */
export async function receiveUpload(
  request: FastifyRequest,
  file: FileHandle,
): Promise<ReceivedUpload> {
  try {
    return await readParts(request, file);
  } catch (error) {
    // A client that is still sending reads the refusal only if the rest of its body is consumed.
    request.raw.unpipe().resume();
    const isDiskError = error instanceof Error && 'syscall' in error;
    if (error instanceof DomainError || isDiskError) throw error;
    throw new DomainError('invalid_request', `multipart body is malformed (${String(error)})`);
  }
}
