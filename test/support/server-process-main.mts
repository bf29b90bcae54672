// The child process of `startServerProcess`: a temporary server that answers calls over IPC.
import { startConsole } from '../../dev/console/start-console';
import { startTemporaryServer } from '../../dev/temporary-server';
import { addMember, createTeam, createUser } from './fixtures';

const server = await startTemporaryServer();

const devConsole = await startConsole(server);

const target = {
  ...server,
  createUser: (displayName) => createUser(server, displayName),
  createTeam: (options) => createTeam(server, options),
  addMember: (workspaceId, role, displayName) => addMember(server, workspaceId, role, displayName),
};

async function invoke(path, args) {
  const names = path.split('.');
  const lastName = names.pop();
  const owner = names.reduce((value, name) => value[name], target);
  return typeof owner[lastName] === 'function' ? owner[lastName](...args) : owner[lastName];
}

function reply(message) {
  process.send({ ...message, clockOffsetMs: Date.parse(server.clock.now()) - getRealTime() });
}

function getRealTime() {
  return performance.timeOrigin + performance.now();
}

process.on('message', ({ id, path, args }) => {
  invoke(path, args).then(
    (result) => reply({ id, result }),
    (error) => reply({ id, error: error.stack }),
  );
});
process.on('disconnect', () => void server.close().finally(() => process.exit()));
reply({ id: 0, result: { url: server.url, consoleUrl: devConsole.url } });
