import { DomainError } from '@yonkoma/domain/common/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { getRequestLocale } from '../i18n/request-locale';
import { getTranslator } from '../i18n/translator';
import { html } from '../pages/html';
import { sendPage } from '../pages/page';
import { APP_LINK_KINDS, createAppLink, LANDING_PATH } from './app-links';

const linkParametersSchema = z.object({
  kind: z.enum(APP_LINK_KINDS),
  value: z.string().regex(/^[\w-]+$/),
});

function sendNotFoundPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const i18n = getTranslator(locale);
  return sendPage(reply, {
    locale,
    status: 404,
    title: i18n._('Not found'),
    body: html`<p>${i18n._('This link is not valid. Open it again from the e-mail.')}</p>`,
  });
}

/** The page looks nothing up, so a mail scanner that loads it uses no token and learns nothing. */
async function registerLandingPage(app: FastifyInstance): Promise<void> {
  // A mail client can cut a long URL short, so that it matches no route.
  app.setNotFoundHandler(sendNotFoundPage);
  app.get('/:kind/:value', { config: { access: 'public' } }, (request, reply) => {
    const parameters = linkParametersSchema.safeParse(request.params).data;
    if (!parameters) return sendNotFoundPage(request, reply);
    const locale = getRequestLocale(request);
    const i18n = getTranslator(locale);
    const appLink = createAppLink(parameters.kind, parameters.value);
    return sendPage(reply, {
      locale,
      title: i18n._('Continue in the app'),
      head: html`<meta http-equiv="refresh" content="0; url=${appLink}" />`,
      body: html`<p class="muted">
          ${i18n._('Open this link on a phone that has Yonkoma installed.')}
        </p>
        <a class="button" href="${appLink}">${i18n._('Open in the app')}</a>`,
    });
  });
}

/** These files let iOS and Android hand landing-page URLs straight to the app. */
function registerAssociationFiles(app: FastifyInstance, { config }: Dependencies): void {
  const { iosAppId, androidPackage, androidFingerprints } = config.appLinks;

  app.get('/.well-known/apple-app-site-association', { config: { access: 'public' } }, () => {
    if (!iosAppId) throw new DomainError('not_found', 'appLinks.iosAppId is not configured');
    return {
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': `${LANDING_PATH}/*` }] }] },
    };
  });

  app.get('/.well-known/assetlinks.json', { config: { access: 'public' } }, () => {
    if (!androidPackage) {
      throw new DomainError('not_found', 'appLinks.androidPackage is not configured');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ];
  });
}

export function registerLinkRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  app.register(registerLandingPage, { prefix: LANDING_PATH });
  registerAssociationFiles(app, dependencies);
}
