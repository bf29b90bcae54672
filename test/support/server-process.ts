import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { createClient } from './accounts';

/**
 * A temporary server in a child process, for Jest and Playwright: the server is made of ES modules
 * and replaces `Date`, so it cannot share their processes. Their global setup, `bundle-server.js`,
 * builds it.
 */
export async function startServerProcess() {
  const child = fork(join(__dirname, '../dist/server-process.mjs'));
  const calls = new Map();
  let lastCallId = 0;
  let clockOffsetMs = 0;

  const waitForReply = (id) => new Promise((resolve, reject) => calls.set(id, { resolve, reject }));
  child.on('message', (message) => {
    clockOffsetMs = message.clockOffsetMs;
    const { resolve, reject } = calls.get(message.id);
    if (message.error) reject(new Error(message.error));
    else resolve(message.result);
  });
  child.on('exit', (code) => {
    for (const { reject } of calls.values()) reject(new Error(`server exited (code=${code})`));
  });

  /** Reads or calls a member of the temporary server by its dotted path. Values travel as JSON. */
  function invoke(path, ...args) {
    lastCallId += 1;
    child.send({ id: lastCallId, path, args });
    return waitForReply(lastCallId);
  }

  const { url, consoleUrl } = await waitForReply(0);
  const clock = { now: () => new Date(Date.now() + clockOffsetMs).toISOString() };

  const attachClient = (user) => ({ ...user, client: createClient({ url }, user.token) });

  return {
    url,
    consoleUrl,
    clock,
    invoke,
    advanceClock: (minutes) => invoke('advanceClock', minutes),
    waitUntilIdle: () => invoke('waitUntilIdle'),
    createUser: async (displayName = 'User') =>
      attachClient(await invoke('createUser', displayName)),
    addMember: async (workspaceId, role, displayName = role) =>
      attachClient(await invoke('addMember', workspaceId, role, displayName)),
    async createTeam(options = {}) {
      const { workspaceId, owner, editor, approver, viewer } = await invoke('createTeam', options);
      return {
        workspaceId,
        clock,
        owner: attachClient(owner),
        editor: attachClient(editor),
        approver: attachClient(approver),
        viewer: attachClient(viewer),
      };
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
