import type { EndpointGroup } from '../common/endpoint';

export const teamEndpoints = {} as const satisfies EndpointGroup;
