import type { EndpointGroup } from '../common/endpoint';

export const notificationEndpoints = {} as const satisfies EndpointGroup;
