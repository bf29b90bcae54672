import { expect, test } from 'vitest';

import { hasPermission } from './permissions';

test.each([
  ['viewer', ['read']],
  ['approver', ['read', 'comment', 'decide']],
  ['editor', ['read', 'comment', 'edit']],
  ['owner', ['read', 'comment', 'decide', 'edit', 'manage']],
])('the role %s has exactly %j', (role, expectedPermissions) => {
  const permissions = ['read', 'comment', 'decide', 'edit', 'manage'];
  expect(permissions.filter((permission) => hasPermission(role, permission))).toEqual(
    expectedPermissions,
  );
});
