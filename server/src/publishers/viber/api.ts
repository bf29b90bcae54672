import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';
import { z } from 'zod';

import type { FailureReader, NetworkApi, NetworkRequest } from '../network-api';
import { isRefusedUnhandled } from '../unverifiable-send';

export const viberCredentialsSchema = z.object({
  accessToken: z.string(),
  /** The member whom posts are sent as, who must be a super admin. */
  senderId: z.string(),
  webhookUrl: z.string(),
});
export type ViberCredentials = z.infer<typeof viberCredentialsSchema>;

export const INVALID_URL_STATUS = '1';
export const WEBHOOK_NOT_SET_STATUS = '10';

/** Keyed by the `status` in the body, which Viber sends with HTTP 200. */
const FAILURE_CODES: Record<number, FailureCode> = {
  1: 'media_rejected',
  2: 'reconnect_required',
  7: 'reconnect_required',
  8: 'reconnect_required',
  9: 'reconnect_required',
  12: 'rate_limited',
};

const resultSchema = z.object({ status: z.int(), status_message: z.string().optional() });
export const successSchema = z.object({ status: z.literal(0) });

export const readViberFailure: FailureReader = ({ status, body }) => {
  if (isRefusedUnhandled(status)) return { isOutcomeUnknown: false };
  const result = resultSchema.safeParse(body).data;
  if (!result || result.status === 0) return null;
  return {
    message: result.status_message,
    networkCode: String(result.status),
    code: FAILURE_CODES[result.status],
  };
};

export type ViberClient = <Body>(
  method: 'set_webhook' | 'get_account_info' | 'post',
  request: { accessToken: string; json: object; sendFor?: NetworkRequest['sendFor'] },
  schema: z.ZodType<Body>,
) => Promise<Body>;

export function createViberClient(api: NetworkApi, baseUrl: string): ViberClient {
  return async (method, { accessToken, json, sendFor }, schema) => {
    const request = {
      url: `${baseUrl}/pa/${method}`,
      headers: { 'x-viber-auth-token': accessToken },
      json: { ...json, auth_token: accessToken },
      secrets: [accessToken],
      sendFor,
    };
    return (await api(request, schema)).body;
  };
}
