import type { EndpointGroup } from '../common/endpoint';

export const guestReviewEndpoints = {} as const satisfies EndpointGroup;
