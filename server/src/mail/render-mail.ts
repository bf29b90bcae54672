import { isRightToLeftLocale, type Locale } from '@yonkoma/domain/common/locales';

import { getTranslator } from '../i18n/translator';
import { toWebUrl } from '../links/app-links';
import { type Html, html } from '../pages/html';
import type { MailMessage } from './mailer';

/** All strings are plain text, already translated into `locale`. */
export interface Mail {
  to: string;
  locale: Locale;
  /** Also the heading. */
  subject: string;
  paragraphs: string[];
  /** Text by a user or a network, set apart below the paragraphs. */
  quote?: string;
  /** `link` is from `createAppLink`, or is a web URL. */
  action: { label: string; link: string };
  footnote?: string;
}

// Mail clients drop style sheets and SVG, so styles are inline and the logo is a table.
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  body: `margin:0;padding:24px 12px;background:#f3f4f6;color:#111827;${FONT}`,
  card: 'max-width:520px;margin:0 auto;padding:28px 24px;background:#ffffff;border-radius:12px;word-break:break-word',
  name: 'padding:0 6px;font-size:17px;font-weight:800',
  heading: 'margin:24px 0 12px;font-size:22px;line-height:28px;font-weight:700',
  paragraph: 'margin:0 0 12px;font-size:16px;line-height:23px',
  quote:
    'margin:16px 0;padding:12px 16px;background:#f3f4f6;border-radius:8px;font-size:15px;line-height:21px;white-space:pre-wrap',
  button:
    'display:block;margin:24px 0 16px;padding:14px 16px;background:#2563eb;border-radius:8px;color:#ffffff;font-size:16px;line-height:20px;font-weight:600;text-align:center;text-decoration:none',
  appLink: 'display:block;color:#2563eb;font-size:15px;text-align:center',
  footnote:
    'margin:24px 0 0;padding-top:16px;border-top:1px solid #e5e7eb;color:#4b5563;font-size:13px;line-height:18px',
};

function renderLogoCell(color: string): Html {
  return html`<td width="10" height="10" bgcolor="${color}"></td>`;
}

const logo = html`<table role="presentation" dir="ltr" cellspacing="2" cellpadding="0">
  <tr>
    ${['#111827', '#111827'].map(renderLogoCell)}
    <td rowspan="2" style="${STYLES.name}">Yonkoma</td>
  </tr>
  <tr>
    ${['#111827', '#3b82f6'].map(renderLogoCell)}
  </tr>
</table>`;

interface MailLinks {
  webUrl: string;
  appLink: { label: string; link: string } | null;
}

function renderHtml(mail: Mail, { webUrl, appLink }: MailLinks): Html {
  const { locale, subject, paragraphs, quote, action, footnote } = mail;
  const direction = isRightToLeftLocale(locale) ? 'rtl' : 'ltr';
  // prettier-ignore
  return html`<!doctype html>
<html lang="${locale}" dir="${direction}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${subject}</title></head>
<body style="${STYLES.body}">
<div dir="${direction}" style="${STYLES.card}">
${logo}
<h1 style="${STYLES.heading}">${subject}</h1>
${paragraphs.map((paragraph) => html`<p style="${STYLES.paragraph}">${paragraph}</p>`)}
${quote && html`<blockquote dir="auto" style="${STYLES.quote}">${quote}</blockquote>`}
<a href="${webUrl}" style="${STYLES.button}">${action.label}</a>
${appLink && html`<a href="${appLink.link}" style="${STYLES.appLink}">${appLink.label}</a>`}
${footnote && html`<p style="${STYLES.footnote}">${footnote}</p>`}
</div>
</body>
</html>`;
}

function renderText(mail: Mail, { webUrl, appLink }: MailLinks): string {
  const blocks = [
    ...[mail.subject, ...mail.paragraphs].map(toSingleLine),
    mail.quote && mail.quote.replace(/^/gm, '> '),
    `${mail.action.label}\n${webUrl}`,
    appLink && `${appLink.label}\n${appLink.link}`,
    mail.footnote && toSingleLine(mail.footnote),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** A line break in a name must not start a header, or a line that passes for one of ours. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Control}]+/gu, ' ');
}

/** Mail clients strip custom schemes, so an app link always comes with its HTTPS counterpart. */
export function renderMail(mail: Mail, publicUrl: string): MailMessage {
  const i18n = getTranslator(mail.locale);
  const { link } = mail.action;
  const webUrl = toWebUrl(link, publicUrl);
  const appLink = webUrl === link ? null : { label: i18n._('Open in the app'), link };
  return {
    to: mail.to,
    subject: toSingleLine(mail.subject),
    text: renderText(mail, { webUrl, appLink }),
    html: renderHtml(mail, { webUrl, appLink }).markup,
  };
}
