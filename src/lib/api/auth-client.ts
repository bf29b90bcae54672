import { accountApi } from '@yonkoma/domain/api';

import { type ApiOptions, createApiClient } from './create-api-client';
import type { AuthClient } from './workspace-client';

export function createHttpAuthClient(options: ApiOptions): AuthClient {
  return createApiClient(accountApi, options);
}
