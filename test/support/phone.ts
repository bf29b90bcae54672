import { randomUUID } from 'node:crypto';

import { addMilliseconds } from '@yonkoma/domain/common/instants';

import { openAccountRuntime } from '@/lib/offline/account-runtime';

import { createFakeDeviceServices } from '../fakes/fake-device-services';
import { startFaultyProxy } from './faulty-proxy';

/** The app's data layer for one signed-in user, without screens, behind a faulty proxy. */
export async function startPhone(server, user, { clockErrorMs = 0 } = {}) {
  const proxy = await startFaultyProxy(server.url);
  const clock = { now: () => addMilliseconds(server.clock.now(), clockErrorMs) };
  const services = createFakeDeviceServices({ clock });
  let runtime;
  let stopRuntime = () => undefined;

  const phone = {
    proxy,
    services,
    token: user.token,
    staleResources: [],
    get client() {
      return runtime.workspaceClient;
    },
    get offline() {
      return runtime.offline;
    },
    getStatus: () => runtime.offline.store.getState(),
    async restart({ timeoutMs = 60_000, updateReplyTimeoutMs = timeoutMs } = {}) {
      stopRuntime();
      let isRunning = true;
      const getToken = () => (isRunning ? phone.token : null);
      const api = { baseUrl: proxy.url, getToken, timeoutMs };
      runtime = await openAccountRuntime({
        userId: user.id,
        api,
        services,
        createId: randomUUID,
        updateReplyTimeoutMs,
      });
      runtime.offline.subscribeToStale((resource) => phone.staleResources.push(resource));
      const stop = runtime.start();
      stopRuntime = () => {
        isRunning = false;
        stop();
      };
    },
    disconnect() {
      proxy.mode = 'down';
      services.setConnected(false);
    },
    async reconnect() {
      proxy.mode = 'up';
      services.setConnected(true);
      await runtime.offline.synchronize();
    },
    readVersion: (id) => phone.client.versions.get({ params: { id } }),
    /** Saves `text` as the editor does while it shows `version`. */
    saveText: (version, text) =>
      phone.client.versions.update({
        params: { id: version.id },
        body: { text, baseRevision: version.revision, updatedAt: clock.now() },
      }),
    close() {
      stopRuntime();
      proxy.close();
    },
  };
  await phone.restart();
  return phone;
}

/** The version's current text, then the text of each snapshot in its history. */
export async function listServerTexts(team, id) {
  const { versions } = team.owner.client;
  const { text } = await versions.get({ params: { id } });
  const { snapshots } = await versions.getHistory({ params: { id } });
  return [text, ...snapshots.map((snapshot) => snapshot.text)];
}

/** The editor's phone, which has read what its editor screen needs for `draft`. */
export async function startPhoneWithDraft(server, team, draft, options) {
  const phone = await startPhone(server, team.editor, options);
  await phone.client.connections.list({ params: { id: team.workspaceId } });
  await phone.readVersion(draft.id);
  return phone;
}

/** The names that `client`, a phone's or a member's, lists. */
export async function listCampaignNames(team, client) {
  const { items } = await client.campaigns.list({ params: { id: team.workspaceId }, query: {} });
  return items.map(({ name }) => name);
}

/** An edit that reaches the server from another device. */
export function saveAsOwner(team, draft, text) {
  const body = { text, baseRevision: draft.revision, updatedAt: team.clock.now() };
  return team.owner.client.versions.update({ params: { id: draft.id }, body });
}
