export const guestReviewErrorStatuses = { guest_is_member: 422 } as const;
