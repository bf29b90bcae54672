import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import type { FastifyReply } from 'fastify';

const LINGER_TIMEOUT_MS = 5_000;

/**
 * Sends `body` at once, discards the rest of the request for up to `LINGER_TIMEOUT_MS`, and then
 * closes the connection. Closing at once would reset it, and a client or proxy that is still
 * sending could lose the reply (RFC 9112, section 9.6).
 */
function sendAndClose(reply: FastifyReply, body: string): FastifyReply {
  async function* streamBody() {
    yield body;
    const signal = AbortSignal.timeout(LINGER_TIMEOUT_MS);
    await Promise.allSettled([finished(reply.request.raw.resume(), { signal })]);
  }
  return reply
    .headers({ connection: 'close', 'content-length': Buffer.byteLength(body) })
    .send(Readable.from(streamBody()));
}

/** A 413 leaves part of the request unread, so it also closes the connection. */
export function sendBody(reply: FastifyReply, body: string): FastifyReply {
  return reply.statusCode === 413 ? sendAndClose(reply, body) : reply.send(body);
}
