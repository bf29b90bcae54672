import type { EndpointGroup } from '../common/endpoint';

export const workspaceEndpoints = {} as const satisfies EndpointGroup;
