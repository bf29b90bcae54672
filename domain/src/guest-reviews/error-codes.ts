export const guestReviewErrorStatuses = {} as const;
