import type { PushSender } from '@yonkoma/server/notifications/push-sender';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  link: string;
}

export class FakePushSender implements PushSender {
  readonly pushes: RecordedPush[] = [];
  isFailing = false;

  async send(userId: string, title: string, body: string, link: string): Promise<void> {
    if (this.isFailing) throw new Error('push service is unavailable (isFailing=true)');
    this.pushes.push({ userId, title, body, link });
  }
}
