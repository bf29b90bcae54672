import type { accountApi, ApiClient, workspaceApi } from '@yonkoma/domain/api';

import type { MediaClient } from './media-client';

export type WorkspaceApiClient = ApiClient<typeof workspaceApi>;

/** A workspace's data, from the server or from the demo. No screen knows which. */
export type WorkspaceClient = WorkspaceApiClient & { media: MediaClient };

export type AuthClient = ApiClient<typeof accountApi>;

export type ResourceName = keyof typeof workspaceApi | keyof typeof accountApi;
