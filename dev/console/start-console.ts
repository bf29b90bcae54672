import formbody from '@fastify/formbody';
import fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { z, ZodError } from 'zod';

import type { DevServer } from '../dev-server';
import { FAULTS } from '../networks/faults';
import { automaticNetworkSchema, renderConsolePage } from './page';

const MAX_ADVANCE_MINUTES = 10 * 365 * 24 * 60;

const advanceSchema = z.object({ minutes: z.coerce.number().min(0).max(MAX_ADVANCE_MINUTES) });
const networkParametersSchema = z.object({ network: automaticNetworkSchema });
const faultSchema = z.object({ fault: z.enum([...FAULTS, '']) });

/** The page's forms return to the page; other callers get JSON. */
function sendResult(request: FastifyRequest, reply: FastifyReply, result: object): FastifyReply {
  const isForm = request.mediaType === 'application/x-www-form-urlencoded';
  return isForm ? reply.redirect('/', 303) : reply.send(result);
}

/** Shows what the fakes received and controls them and the clock. Listens on loopback only. */
export async function startConsole(server: DevServer, port = 0) {
  const { clock, networks, smtpSink, pushSender } = server;
  const app = fastify({ forceCloseConnections: true });
  await app.register(formbody);
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof ZodError)) throw error;
    return reply.code(400).send({ message: z.prettifyError(error) });
  });

  app.get('/', (_request, reply) => reply.type('text/html').send(renderConsolePage(server)));
  // The browser preview follows this clock from another origin.
  app.get('/clock', (_request, reply) =>
    reply.header('access-control-allow-origin', '*').send({ now: clock.now() }),
  );
  app.post('/clock/advance', async (request, reply) => {
    await server.advanceClock(advanceSchema.parse(request.body).minutes);
    return sendResult(request, reply, { now: clock.now() });
  });
  app.get('/mail', () => smtpSink.messages.map(({ to, subject, text }) => ({ to, subject, text })));
  app.get('/pushes', () => pushSender.pushes);
  app.get(
    '/networks/:network/posts',
    (request) => networks[networkParametersSchema.parse(request.params).network].posts,
  );
  app.post('/networks/:network/fault', (request, reply) => {
    const fake = networks[networkParametersSchema.parse(request.params).network];
    const { fault } = faultSchema.parse(request.body);
    fake.clearFaults();
    if (fault) fake.injectFault(fault, Infinity);
    return sendResult(request, reply, { fault });
  });

  const url = await app.listen({ host: '127.0.0.1', port });
  return { url, close: () => app.close() };
}
