import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';
import { z } from 'zod';

import type { FailureReader } from '../network-api';

export const misskeyCredentialsSchema = z.object({
  accessToken: z.string(),
  /** False for a token that the owner created, which is theirs to revoke. */
  isRevocable: z.boolean(),
});
export type MisskeyCredentials = z.infer<typeof misskeyCredentialsSchema>;

const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const FAILURE_CODES = new Map(
  Object.entries<FailureCode>({
    AUTHENTICATION_FAILED: 'reconnect_required',
    CREDENTIAL_REQUIRED: 'reconnect_required',
    PERMISSION_DENIED: 'reconnect_required',
    YOUR_ACCOUNT_SUSPENDED: 'reconnect_required',
    YOUR_ACCOUNT_MOVED: 'reconnect_required',
    USER_IS_DELETED: 'reconnect_required',
    NO_FREE_SPACE: 'quota_exceeded',
    UNALLOWED_FILE_TYPE: 'media_rejected',
  }),
);

export const readMisskeyFailure: FailureReader = ({ body }) => {
  const error = errorSchema.safeParse(body).data?.error;
  if (!error) return null;
  return { message: error.message, networkCode: error.code, code: FAILURE_CODES.get(error.code) };
};
