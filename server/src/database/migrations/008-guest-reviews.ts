export const guestReviewsMigration = `
  -- SKELETON
`;
