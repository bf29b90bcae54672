import type { EndpointGroup } from '../common/endpoint';

export const accountEndpoints = {} as const satisfies EndpointGroup;
