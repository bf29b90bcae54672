export const TEST_PASSWORD = 'yonkoma-dev';

export const TEST_LOGINS = {
  mika: { email: 'owner@example.com', displayName: 'Mika', role: 'owner' },
  theo: { email: 'editor@example.com', displayName: 'Theo', role: 'editor' },
  noor: { email: 'approver@example.com', displayName: 'Noor', role: 'approver' },
  ines: { email: 'viewer@example.com', displayName: 'Ines', role: 'viewer' },
  kenji: { email: 'editor2@example.com', displayName: 'Kenji', role: 'editor' },
} as const;

export type MemberKey = keyof typeof TEST_LOGINS;
