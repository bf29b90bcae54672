import { afterAll, beforeAll, describe } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createDemoTeam } from '../../support/demo-team';
import { createTeam } from '../../support/fixtures';

function createDemoBackend() {
  return {
    isDemo: true,
    async createTeam(options = {}) {
      const team = await createDemoTeam(options);
      return { ...team, advanceClock: async (minutes) => team.clock.advance(minutes) };
    },
  };
}

function createHttpBackend() {
  const backend = {
    isDemo: false,
    server: undefined,
    async createTeam(options = {}) {
      const team = await createTeam(backend.server, options);
      return { ...team, advanceClock: backend.server.advanceClock };
    },
  };
  beforeAll(async () => {
    backend.server = await startTemporaryServer();
  });
  afterAll(() => backend.server.close());
  return backend;
}

/**
 * Defines the same tests for the demo client and for the HTTP client on a real server. Each call
 * starts a server, so a file should make one. `backend.createTeam()` gives a new workspace with a
 * client per role and `advanceClock(minutes)`, after which due jobs have run.
 */
export function describeContract(name, defineTests) {
  describe(`${name} in the demo`, () => defineTests(createDemoBackend()));
  describe(`${name} over HTTP`, () => defineTests(createHttpBackend()));
}
