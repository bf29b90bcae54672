import type { EndpointGroup } from '../common/endpoint';

export const brandEndpoints = {} as const satisfies EndpointGroup;
