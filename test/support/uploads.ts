import { Readable } from 'node:stream';

import { postFile } from './media';

export const getAuthHeaders = (member) => ({ authorization: `Bearer ${member.token}` });

export const getUploadUrl = (server, team) =>
  `${server.url}/assets/upload?workspaceId=${team.workspaceId}`;

/** Uploads `bytes` as the team's editor. Returns the asset or the error, with the HTTP `status`. */
export async function uploadBytes(server, team, bytes, fields) {
  const response = await postFile(
    getUploadUrl(server, team),
    getAuthHeaders(team.editor),
    bytes,
    fields,
  );
  return { status: response.status, ...(await response.json()) };
}

/** Requests an asset's file as the team's viewer. */
export function downloadAsset(server, team, { id }, variant = 'content', headers = {}) {
  return fetch(`${server.url}/assets/${id}/${variant}`, {
    headers: { ...getAuthHeaders(team.viewer), ...headers },
  });
}

export async function listStoredKeys(server, team) {
  const files = await Readable.from(server.dependencies.mediaStorage.listFiles()).toArray();
  return files.map(({ key }) => key).filter((key) => key.startsWith(team.workspaceId));
}

export async function listAssets(team) {
  const { items } = await team.viewer.client.assets.list({
    params: { id: team.workspaceId },
    query: {},
  });
  return items;
}
