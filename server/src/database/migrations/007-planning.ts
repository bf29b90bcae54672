export const planningMigration = `
  -- SKELETON
`;
