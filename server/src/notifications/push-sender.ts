export interface PushSender {
  /** Sends one notification to each of the user's registered devices. */
  send(userId: string, title: string, body: string, link: string): Promise<void>;
}
