import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const serverPackage = JSON.parse(readFileSync('package.json', 'utf8'));

// The domain workspace is TypeScript source, so it is bundled with the libraries that only it uses.
const external = Object.keys(serverPackage.dependencies).filter(
  (name) => !name.startsWith('@yonkoma/'),
);

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  splitting: true,
  external,
  logLevel: 'info',
});
