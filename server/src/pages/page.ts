import { isRightToLeftLocale, type Locale } from '@yonkoma/domain/common/locales';
import type { FastifyReply } from 'fastify';

import { sendBody } from '../http/lingering-close';
import { type Html, html } from './html';
import { pageStyles } from './page-styles';

export interface PageContent {
  locale: Locale;
  /** The document's title and the page's heading. */
  title: string;
  body: Html;
  /** Further elements for `<head>`, such as the page's own `<style>`. */
  head?: Html;
  status?: number;
}

/** Pages run no script. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "img-src 'self' data:",
  "media-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const logo = html`<svg width="22" height="25" viewBox="0 0 100 112" aria-hidden="true">
  <g fill="currentColor" stroke="currentColor" stroke-width="4" stroke-linejoin="round">
    <polygon points="3,3 41,3 36,45 3,47" />
    <polygon points="54,3 97,3 97,40 49,44" />
    <polygon points="3,60 53,57 48,97 3,97" />
    <polygon points="66,56 97,53 97,109 85,97 61,97" style="color: var(--accent)" />
  </g>
</svg>`;

function renderPage({ locale, title, body, head }: PageContent): Html {
  return html`<!doctype html>
    <html lang="${locale}" dir="${isRightToLeftLocale(locale) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Yonkoma</title>
        ${pageStyles} ${head}
      </head>
      <body>
        <header>${logo} Yonkoma</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
}

/** A page's URL can hold a token, so no page is cached. */
export function sendPage(reply: FastifyReply, page: PageContent): FastifyReply {
  reply
    .code(page.status ?? 200)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-security-policy', CONTENT_SECURITY_POLICY);
  return sendBody(reply, renderPage(page).markup);
}
