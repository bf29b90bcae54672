import { html } from '@yonkoma/server/pages/html';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { FakeServer } from './fake-server';

/** What the consent page submits. Without `account`, the user denied access. */
export const consentSchema = z.object({ account: z.string().min(1).optional() });

function sendPage(reply: FastifyReply, title: string, body: ReturnType<typeof html>): FastifyReply {
  const page = html`<!doctype html><meta name="viewport" content="width=device-width" /><title>
      ${title}
    </title>
    <h1>${title}</h1>
    ${body}`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

/** Both forms post to the page's own URL. */
export function sendConsentPage(
  reply: FastifyReply,
  networkName: string,
  defaultAccount: string,
): FastifyReply {
  return sendPage(
    reply,
    `Fake ${networkName}`,
    html`<form method="post">
        <label>Account <input name="account" value="${defaultAccount}" /></label>
        <button>Authorize</button>
      </form>
      <form method="post"><button>Deny</button></form>`,
  );
}

/** Serves each post at `path`, which ends in `:id`, so that published URLs open. */
export function addPostPage({ app, posts }: FakeServer, path: string): void {
  app.get<{ Params: { id: string } }>(path, (request, reply) => {
    const post = posts.find(({ id }) => id === request.params.id);
    if (!post) return reply.callNotFound();
    return sendPage(reply, post.title || post.account, html`<p>${post.text}</p>`);
  });
}

export function redirectWithQuery(
  reply: FastifyReply,
  url: string,
  query: Record<string, string>,
): FastifyReply {
  const location = new URL(url);
  for (const [name, value] of Object.entries(query)) location.searchParams.set(name, value);
  return reply.redirect(location.href);
}
