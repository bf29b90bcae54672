const { join } = require('node:path');

const { build } = require('esbuild');

/**
 * Bundles the child process of `startServerProcess` once per run, which saves each test file from
 * resolving and loading the server's modules one by one.
 */
module.exports = async () => {
  await build({
    entryPoints: [join(__dirname, 'server-process-main.mts')],
    // Two levels below the root, like server/dist, so that the server finds its catalogs.
    outfile: join(__dirname, '../dist/server-process.mjs'),
    tsconfig: join(__dirname, '../../dev/tsconfig.json'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: [
      // These load native code or WebAssembly from their own directories.
      '@node-rs/argon2',
      'mediainfo.js',
      'sharp',
      // graphile-worker requires this only to read a configuration file, and the server has none.
      'typescript',
    ],
    // The bundled CommonJS packages require Node's modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
};
