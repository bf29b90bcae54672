import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { getLanAddress, getPorts } from './addresses';
import { startConsole } from './console/start-console';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './databases';
import { type DevServerOptions, startDevServer } from './dev-server';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/logins';
import { seedWorkspace } from './seed/seed-workspace';

/** Seeding moves the clock into the past, so it runs on a port that no client knows. */
async function seedIfEmpty(options: DevServerOptions): Promise<void> {
  const server = await startDevServer(options);
  if (!(await server.database.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    console.log('Seeding the sample workspace…');
    await seedWorkspace(server);
  }
  await server.close();
}

const databaseUrl = getDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(
    `\nPostgreSQL at ${new URL(databaseUrl).host} is unreachable (${message || code}).\n` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:port/yonkoma_dev in .env.\n',
  );
  process.exit(1);
});

const mediaDirectory = join(import.meta.dirname, '.media', getDatabaseName(databaseUrl));
await mkdir(mediaDirectory, { recursive: true });
const allowedHosts = process.env.OUTBOUND_ALLOWED_HOSTS?.split(',').map((host) => host.trim());
const options = { databaseUrl, mediaDirectory, allowedHosts, logLevel: 'warn' };
await seedIfEmpty(options);

const ports = getPorts();
const server = await startDevServer({
  ...options,
  host: '0.0.0.0',
  port: ports.api,
  publicHost: getLanAddress(),
});
const devConsole = await startConsole(server, ports.console);
console.log(`
API          ${server.url}
Dev console  ${devConsole.url}
Test logins, each with the password ${TEST_PASSWORD}:
${Object.values(TEST_LOGINS)
  .map(({ role, email }) => `  ${role.padEnd(10)} ${email}`)
  .join('\n')}
`);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await devConsole.close();
await server.close();
process.exit(0);
