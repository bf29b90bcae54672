import type { EndpointGroup } from '../common/endpoint';

export const calendarEndpoints = {} as const satisfies EndpointGroup;
