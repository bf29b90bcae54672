import formBody from '@fastify/formbody';
import { emailInputSchema } from '@yonkoma/domain/accounts/schemas';
import { DomainError, errorStatuses, hasErrorCode } from '@yonkoma/domain/common/errors';
import type { Locale } from '@yonkoma/domain/common/locales';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { RATE_LIMITED } from '../http/rate-limit';
import { getRequestLocale } from '../i18n/request-locale';
import { type PageContent, sendPage } from '../pages/page';
import { getUsableAccountLink, requestAccountLink } from './account-links';
import { deleteAccountByLink, listOwnedWorkspaces } from './deletion';
import {
  createConfirmationPage,
  createDeletedPage,
  createLinkSentPage,
  createRequestPage,
} from './deletion-pages';
import { DELETION_PAGE_PATH } from './link-mails';
import { getUser } from './repository';

interface LinkRoute {
  Params: { token: string };
}

const routeOptions = { config: { access: 'public', ...RATE_LIMITED } } as const;

const requestFormSchema = z.object({ email: z.string() }).catch({ email: '' });
const confirmationFormSchema = z
  .object({ workspaceId: z.union([z.string(), z.array(z.string())]) })
  .catch({ workspaceId: [] });

function createLinkErrorPage(locale: Locale, error: unknown): PageContent {
  if (!(error instanceof DomainError)) throw error;
  return { ...createRequestPage(locale, error.code), status: errorStatuses[error.code] };
}

async function loadConfirmationPage(
  { database, clock }: Dependencies,
  locale: Locale,
  token: string,
): Promise<PageContent> {
  try {
    const { userId } = await getUsableAccountLink(database, 'delete-account', token, clock.now());
    const { email } = await getUser(database, userId);
    return createConfirmationPage(locale, email, await listOwnedWorkspaces(database, userId));
  } catch (error) {
    return createLinkErrorPage(locale, error);
  }
}

/** Account deletion for someone who no longer has the app. */
export async function registerDeletionPages(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(formBody);

  app.get(DELETION_PAGE_PATH, { config: { access: 'public' } }, (request, reply) =>
    sendPage(reply, createRequestPage(getRequestLocale(request))),
  );

  app.post(DELETION_PAGE_PATH, routeOptions, async (request, reply) => {
    const locale = getRequestLocale(request);
    const form = requestFormSchema.parse(request.body);
    const email = emailInputSchema.safeParse(form.email).data;
    if (!email) {
      const page = createRequestPage(locale, 'invalid_request', form.email);
      return sendPage(reply, { ...page, status: 400 });
    }
    await requestAccountLink(dependencies, { email, purpose: 'delete-account' });
    return sendPage(reply, createLinkSentPage(locale, email));
  });

  app.get<LinkRoute>(`${DELETION_PAGE_PATH}/:token`, routeOptions, async (request, reply) => {
    const locale = getRequestLocale(request);
    return sendPage(reply, await loadConfirmationPage(dependencies, locale, request.params.token));
  });

  app.post<LinkRoute>(`${DELETION_PAGE_PATH}/:token`, routeOptions, async (request, reply) => {
    const locale = getRequestLocale(request);
    const { token } = request.params;
    const { workspaceId } = confirmationFormSchema.parse(request.body);
    try {
      await deleteAccountByLink(dependencies, token, [workspaceId].flat());
      return sendPage(reply, createDeletedPage(locale));
    } catch (error) {
      const page = hasErrorCode(error, 'owns_workspaces')
        ? { ...(await loadConfirmationPage(dependencies, locale, token)), status: 409 }
        : createLinkErrorPage(locale, error);
      return sendPage(reply, page);
    }
  });
}
