import type { EndpointGroup } from '../common/endpoint';

export const slotEndpoints = {} as const satisfies EndpointGroup;
