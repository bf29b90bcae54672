export interface PushSender {
  /** Sends one notification to each of the user's devices, or only to those of `deviceIds`. */
  send(
    userId: string,
    title: string,
    body: string,
    link: string,
    deviceIds?: string[],
  ): Promise<void>;
}

/** The push did not reach `failedDeviceIds`. The user's other devices need no retry. */
export class PushDeliveryError extends Error {
  constructor(
    readonly failedDeviceIds: string[],
    cause: unknown,
  ) {
    super(`push delivery failed (deviceCount=${failedDeviceIds.length})`, { cause });
  }
}

export interface PushMessage {
  title: string;
  body: string;
  link: string;
  /** A phone that already shows a notification with this id replaces it. */
  collapseId: string;
}

/** One platform's push service. `deliver` throws when the message may succeed on a later try. */
export interface PushTransport {
  deliver(token: string, message: PushMessage): Promise<'delivered' | 'dead_token'>;
}

export const PUSH_TIMEOUT_MS = 15_000;
