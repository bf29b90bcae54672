import formBody from '@fastify/formbody';
import { DomainError, errorStatuses } from '@yonkoma/domain/common/errors';
import { parseInput } from '@yonkoma/domain/common/parse-request';
import { idInputSchema } from '@yonkoma/domain/common/schemas';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { sendAssetMedia } from '../assets/send-media';
import type { Dependencies } from '../dependencies';
import { toDomainError } from '../http/errors';
import { RATE_LIMITED } from '../http/rate-limit';
import { getRequestLocale } from '../i18n/request-locale';
import { getTranslator } from '../i18n/translator';
import { html } from '../pages/html';
import { sendPage } from '../pages/page';
import { getErrorPageText, getFormErrorMessage, getSuccessMessage } from './guest-messages';
import { type Notice, renderGuestPage } from './guest-page';
import { guestPageStyles } from './guest-page-styles';
import {
  applyGuestForm,
  getActiveLink,
  getGuestAsset,
  guestActionSchema,
  guestFormSchema,
  loadGuestView,
} from './guest-service';
import { getGuestMediaPath, getGuestPagePath } from './paths';
import type { GuestLink } from './repository';

interface GuestRoute {
  Params: { token: string };
  Querystring: { sent?: unknown };
}

const mediaParametersSchema = z.object({
  assetId: idInputSchema,
  variant: z.enum(['content', 'thumbnail']),
});

function sendErrorPage(cause: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const error = toDomainError(cause, request);
  const status = errorStatuses[error.code];
  if (status >= 500) request.log.error({ err: cause }, 'request failed');
  const locale = getRequestLocale(request);
  const { title, advice } = getErrorPageText(getTranslator(locale), error);
  sendPage(reply, { locale, status, title, body: html`<p class="muted">${advice}</p>` });
}

/** The pages that a guest opens from the mailed link. The link's token is the only credential. */
export async function registerGuestPages(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);

  async function sendGuestPage(
    request: FastifyRequest<GuestRoute>,
    reply: FastifyReply,
    link: GuestLink,
    { notice, status }: { notice?: Notice; status?: number },
  ) {
    const locale = getRequestLocale(request);
    const body = await renderGuestPage({
      ...(await loadGuestView(dependencies, link)),
      i18n: getTranslator(locale),
      link,
      token: request.params.token,
      now: dependencies.clock.now(),
      notice,
    });
    return sendPage(reply, {
      locale,
      status,
      title: link.campaignName,
      head: guestPageStyles,
      body,
    });
  }

  app.get<GuestRoute>(
    getGuestPagePath(':token'),
    { config: { access: 'public' } },
    async (request, reply) => {
      const link = await getActiveLink(dependencies, request.params.token);
      const i18n = getTranslator(getRequestLocale(request));
      const action = guestActionSchema.safeParse(request.query.sent).data;
      return sendGuestPage(request, reply, link, {
        notice: action && { tone: 'success', message: getSuccessMessage(i18n, action) },
      });
    },
  );

  app.post<GuestRoute>(
    getGuestPagePath(':token'),
    { config: { access: 'public', ...RATE_LIMITED } },
    async (request, reply) => {
      const { token } = request.params;
      const link = await getActiveLink(dependencies, token);
      const form = parseInput(guestFormSchema, request.body);
      try {
        await applyGuestForm(dependencies, link, form);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        const message = getFormErrorMessage(getTranslator(getRequestLocale(request)), error);
        return sendGuestPage(request, reply, link, {
          notice: { tone: 'danger', message, refusedForm: form },
          status: errorStatuses[error.code],
        });
      }
      return reply.redirect(`${getGuestPagePath(token)}?sent=${form.action}`, 303);
    },
  );

  app.get<GuestRoute>(
    getGuestMediaPath(':token', ':assetId', ':variant'),
    { config: { access: 'public' } },
    async (request, reply) => {
      const link = await getActiveLink(dependencies, request.params.token);
      const { assetId, variant } = parseInput(mediaParametersSchema, request.params);
      const asset = await getGuestAsset(dependencies, link, assetId);
      return sendAssetMedia(dependencies, reply, asset, variant);
    },
  );
}
