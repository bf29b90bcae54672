import type { EndpointGroup } from '../common/endpoint';

export const connectionEndpoints = {} as const satisfies EndpointGroup;
