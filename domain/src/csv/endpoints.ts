import type { EndpointGroup } from '../common/endpoint';

export const csvEndpoints = {} as const satisfies EndpointGroup;
