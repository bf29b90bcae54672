export interface PushSender {
  /** Sends one notification to each of the user's registered devices. */
  send(userId: string, title: string, body: string, link: string): Promise<void>;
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
