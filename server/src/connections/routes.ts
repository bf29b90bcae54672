import { DomainError } from '@yonkoma/domain/common/errors';
import { parseInput } from '@yonkoma/domain/common/parse-request';
import { connectionEndpoints as endpoints } from '@yonkoma/domain/connections/endpoints';
import { AUTHORIZATION_RETURN_URL } from '@yonkoma/domain/connections/schemas';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { getRequestLocale } from '../i18n/request-locale';
import { getTranslator } from '../i18n/translator';
import { html } from '../pages/html';
import { sendPage } from '../pages/page';
import { beginAuthorization, completeAuthorization } from './authorizations';
import { AUTHORIZATION_CALLBACK_PATH, VIBER_WEBHOOK_PATH } from './network-calls';
import { getConnection, listConnections, listScheduledVersions } from './repository';
import { createConnection, disconnect, editConnection, reconnect } from './service';

/** OAuth returns `code`, MiAuth returns `session`, and a refusal returns neither. */
const callbackQuerySchema = z.object({
  state: z.string(),
  code: z.string().optional(),
  session: z.string().optional(),
});

function registerNetworkCallbacks(app: FastifyInstance): void {
  const config = { access: 'public' } as const;

  // Twitch redirects only to HTTPS. This passes the result to the app, which has the owner's session.
  app.get(AUTHORIZATION_CALLBACK_PATH, { config }, (request, reply) => {
    const { state, session, code = session } = parseInput(callbackQuerySchema, request.query);
    const query = new URLSearchParams(code ? { state, code } : { state, error: 'access_denied' });
    const appLink = `${AUTHORIZATION_RETURN_URL}?${query.toString()}`;
    const locale = getRequestLocale(request);
    const i18n = getTranslator(locale);
    // The button is for browsers that open an app only after a tap.
    return sendPage(reply, {
      locale,
      title: i18n._('Continue in the app'),
      head: html`<meta http-equiv="refresh" content="0; url=${appLink}" />`,
      body: html`<a class="button" href="${appLink}">${i18n._('Open in the app')}</a>`,
    });
  });

  // Viber refuses to post until a webhook has answered 200. It sends nothing that we use.
  app.post(VIBER_WEBHOOK_PATH, { config }, async () => ({}));
}

export function registerConnectionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database } = dependencies;
  addRoute(app, endpoints.list, async ({ actor }) => ({
    items: await listConnections(database, actor.workspaceId),
    nextCursor: null,
  }));
  addRoute(app, endpoints.create, ({ body, actor }) => createConnection(dependencies, body, actor));
  addRoute(app, endpoints.createSimulated, () => {
    throw new DomainError('credentials_required', 'a cloud workspace has no simulated connections');
  });
  addRoute(app, endpoints.beginAuthorization, ({ body, actor }) =>
    beginAuthorization(dependencies, body, actor),
  );
  addRoute(app, endpoints.completeAuthorization, ({ body, actor }) =>
    completeAuthorization(dependencies, body, actor),
  );
  addRoute(app, endpoints.get, ({ params }) => getConnection(database, params.id));
  addRoute(app, endpoints.update, ({ params, body }) =>
    editConnection(dependencies, params.id, body),
  );
  addRoute(app, endpoints.reconnect, ({ params, body, actor }) =>
    reconnect(dependencies, params.id, body.credentials, actor),
  );
  addRoute(app, endpoints.listScheduledVersions, ({ params }) =>
    listScheduledVersions(database, params.id),
  );
  addRoute(app, endpoints.disconnect, ({ params, actor }) =>
    disconnect(dependencies, params.id, actor),
  );
  registerNetworkCallbacks(app);
}
