import type { EndpointGroup } from '../common/endpoint';

export const assetEndpoints = {} as const satisfies EndpointGroup;
