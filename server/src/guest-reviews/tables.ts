// SKELETON
export type GuestReviewTables = object;
