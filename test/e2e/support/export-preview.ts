import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

// Relative to the project's root: `__dirname` is not a path when tsx imports this from an ES module.
const PREVIEW_DIRECTORY = resolve('dev/preview');
const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** The preview at `PREVIEW_URL`, or else a new static export of it on a free port. */
export async function startPreview({ isMinified = true } = {}): Promise<{
  url: string;
  close: () => void;
}> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };
  const flags = isMinified ? [] : ['--no-minify'];
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', ...flags], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const path = join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
    readFile(path).then(
      (content) => response.writeHead(200, { 'content-type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
