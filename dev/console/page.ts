import { DESTINATION_NAMES } from '@yonkoma/domain/connections/destination-names';
import { type AutomaticNetwork, networkSchema } from '@yonkoma/domain/connections/schemas';
import { html, type Html } from '@yonkoma/server/pages/html';

import type { DevServer } from '../dev-server';
import { FAULTS } from '../networks/faults';

export const automaticNetworkSchema = networkSchema.exclude(['manual']);

const VISIBLE_ROW_COUNT = 20;
const CLOCK_STEPS = {
  '5 minutes': 5,
  '30 minutes': 30,
  '1 day': 1_440,
  '14 days': 20_160,
  '181 days': 260_640,
};

function renderTable(rows: (string | number)[][]): Html {
  if (rows.length === 0) return html`<p>Nothing yet.</p>`;
  const latestRows = rows.slice(-VISIBLE_ROW_COUNT).reverse();
  return html`<table>
    ${latestRows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
}

function renderNetwork(server: DevServer, network: AutomaticNetwork): Html {
  const fake = server.networks[network];
  return html`
    <h2>${DESTINATION_NAMES[network]} <small>${fake.url}</small></h2>
    <form method="post" action="/networks/${network}/fault">
      <select name="fault" aria-label="Fault">
        <option value="">no fault</option>
        ${FAULTS.map((fault) => html`<option>${fault}</option>`)}
      </select>
      <button>Apply to every post from now on</button>
    </form>
    <details>
      <summary>Credentials for a new connection</summary>
      <code>${JSON.stringify(fake.createAccount('sample'))}</code>
    </details>
    ${renderTable(fake.posts.map((post) => [post.createdAt, post.account, post.text, `${post.media.length} media`]))}
  `;
}

export function renderConsolePage(server: DevServer): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Yonkoma dev console</title>
      <style>
        body {
          font: 15px/1.4 system-ui;
          max-width: 60rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        table {
          border-collapse: collapse;
          width: 100%;
          margin-top: 0.5rem;
        }
        td {
          border-top: 1px solid #e5e7eb;
          padding: 0.4rem;
          vertical-align: top;
          white-space: pre-line;
          overflow-wrap: anywhere;
        }
        small {
          font-weight: normal;
          color: #6b7280;
        }
      </style>
      <h1>Yonkoma dev console</h1>
      <h2>Clock <small>${server.clock.now()}</small></h2>
      <form method="post" action="/clock/advance">
        ${Object.entries(CLOCK_STEPS).map(([label, minutes]) => html`<button name="minutes" value="${minutes}">+ ${label}</button> `)}
      </form>
      ${automaticNetworkSchema.options.map((network) => renderNetwork(server, network))}
      <h2>E-mail</h2>
      ${renderTable(server.smtpSink.messages.map(({ to, subject, text }) => [to, subject, text]))}
      <h2>Pushes</h2>
      ${renderTable(server.pushSender.pushes.map(({ title, body, link }) => [title, body, link]))}
    </html>`.markup;
}
