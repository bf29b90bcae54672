import type { EndpointGroup } from '../common/endpoint';

export const activityEndpoints = {} as const satisfies EndpointGroup;
