import { build } from 'esbuild';

import serverPackage from './package.json' with { type: 'json' };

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
