import type { EndpointGroup } from '../common/endpoint';

export const resultEndpoints = {} as const satisfies EndpointGroup;
