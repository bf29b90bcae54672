import { randomUUID } from 'node:crypto';

import type { Role } from '@yonkoma/domain/common/permissions';

import { createDemoClient } from '@/lib/demo/create-demo-client';
import { openDemoStore } from '@/lib/demo/database';
import { DEMO_USER_IDS, DEMO_WORKSPACE_ID } from '@/lib/demo/members';

import { createFakeDeviceServices } from '../fakes/fake-device-services';

const MEMBER_NAMES = { owner: 'Mika', editor: 'Theo', approver: 'Noor', viewer: 'Ines' };

/** The demo on `services`, in the shape of `createTeam`, so that the same fixtures fill it. */
export async function createDemoTeam({
  services = createFakeDeviceServices(),
  timeZone = 'UTC',
} = {}) {
  const store = await openDemoStore(services.storage);
  const createMember = (role: Role) => ({
    id: DEMO_USER_IDS[role],
    displayName: MEMBER_NAMES[role],
    client: createDemoClient({
      store,
      role,
      clock: services.clock,
      createId: randomUUID,
      mediaFiles: services.mediaFiles,
      getMemberName: (memberRole) => MEMBER_NAMES[memberRole],
      initialWorkspace: { name: 'Northlight Studio', defaultLocale: 'en', timeZone },
    }),
  });
  return {
    workspaceId: DEMO_WORKSPACE_ID,
    services,
    clock: services.clock,
    owner: createMember('owner'),
    editor: createMember('editor'),
    approver: createMember('approver'),
    viewer: createMember('viewer'),
  };
}
