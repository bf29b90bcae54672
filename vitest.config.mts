import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{domain,server}/src/**/*.test.ts', 'test/{contract,node}/**/*.test.ts'],
    // Each file's server holds connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // These come as about 300 ES modules, which every test file would load one by one.
    deps: { optimizer: { ssr: { enabled: true, include: ['kysely', 'zod'] } } },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
