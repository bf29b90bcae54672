import type { EndpointGroup } from '../common/endpoint';

export const jobEndpoints = {} as const satisfies EndpointGroup;
