import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{domain,server}/src/**/*.test.ts', 'test/{contract,node}/**/*.test.ts'],
    // Each file's server holds connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
