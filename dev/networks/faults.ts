import { setTimeout } from 'node:timers/promises';

import { MEGABYTE } from '@yonkoma/domain/common/limits';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export const FAULTS = [
  'drop_before_accept',
  'drop_after_accept',
  /** 429, with nothing accepted. */
  'rate_limit',
  /** 500, with nothing accepted. */
  'server_error',
  /** 500, although the request was accepted. */
  'error_after_accept',
  /** 503, with nothing accepted. */
  'unavailable',
  /** 400 with the network's error body. */
  'reject',
  /** 200 with the network's error body. */
  'error_in_body',
  /** The request is accepted and never answered. */
  'no_reply',
  'html_reply',
  'oversized_reply',
] as const;
export type Fault = (typeof FAULTS)[number];

/** `post` is the request that makes something live, and `read` is any request of no other step. */
export type Step = 'post' | 'upload' | 'token' | 'read';

declare module 'fastify' {
  interface FastifyContextConfig {
    getStep?: (request: FastifyRequest) => Step;
  }
}

export const FAULT_MESSAGE = 'The fake network was told to refuse this.';
export const RETRY_AFTER_SECONDS = 90;

export function atStep(step: Step) {
  return { config: { getStep: () => step } };
}

interface FaultFormat {
  createErrorBody(message: string): object;
  createRateLimitHeaders?(resetTime: number): Record<string, string>;
}

/** Makes `app` slow or faulty on demand, and returns the controls. */
export function installFaults(app: FastifyInstance, format: FaultFormat) {
  let pendingFaults: { fault: Fault; step: Step; remainingCount: number; skipCount: number }[] = [];
  let delayMs = 0;
  const faultByRequest = new WeakMap<FastifyRequest, Fault>();
  const requestCounts: Record<Step, number> = { post: 0, upload: 0, token: 0, read: 0 };

  function replyBeforeAccept(fault: Fault, reply: FastifyReply): FastifyReply | undefined {
    const errorBody = format.createErrorBody(FAULT_MESSAGE);
    switch (fault) {
      case 'drop_before_accept':
        reply.raw.destroy();
        return reply.hijack();
      case 'rate_limit':
        return reply
          .code(429)
          .headers(format.createRateLimitHeaders?.(Date.now() + RETRY_AFTER_SECONDS * 1000) ?? {})
          .send(errorBody);
      case 'server_error':
        return reply.code(500).send();
      case 'unavailable':
        return reply.code(503).send();
      case 'reject':
        return reply.code(400).send(errorBody);
      case 'error_in_body':
        return reply.send(errorBody);
      case 'html_reply':
        return reply.type('text/html').send('<!doctype html><title>Welcome</title>');
      case 'oversized_reply':
        return reply.send({ padding: 'x'.repeat(8 * MEGABYTE) });
      default:
        return undefined;
    }
  }

  app.addHook('preHandler', async (request, reply) => {
    const step = request.routeOptions.config.getStep?.(request) ?? 'read';
    requestCounts[step] += 1;
    if (delayMs > 0) await setTimeout(delayMs, undefined, { ref: false });
    const pending = pendingFaults.find((entry) => entry.step === step && entry.remainingCount > 0);
    if (!pending) return undefined;
    if (pending.skipCount > 0) {
      pending.skipCount -= 1;
      return undefined;
    }
    pending.remainingCount -= 1;
    faultByRequest.set(request, pending.fault);
    return replyBeforeAccept(pending.fault, reply);
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const fault = faultByRequest.get(request);
    // Node's own Date header would not follow the adjustable clock.
    reply.header('date', new Date().toUTCString());
    if (fault === 'drop_after_accept') reply.raw.destroy();
    else if (fault === 'error_after_accept') {
      reply.code(500);
      done(null, '');
    } else if (fault !== 'no_reply') done(null, payload);
  });

  return {
    /** How many requests of each step have arrived, faulty ones included. */
    requestCounts,
    /** Applies `fault` to `count` requests of `step`, after letting `skipCount` of them pass. */
    injectFault(fault: Fault, count = 1, step: Step = 'post', { skipCount = 0 } = {}): void {
      pendingFaults.push({ fault, step, remainingCount: count, skipCount });
    },
    /** Delays every request before it is handled. */
    setDelay(milliseconds: number): void {
      delayMs = milliseconds;
    },
    clearFaults(): void {
      pendingFaults = [];
      delayMs = 0;
    },
  };
}
