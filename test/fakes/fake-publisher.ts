import { setTimeout } from 'node:timers/promises';

import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { PublishError } from '@yonkoma/server/publishers/publish-error';
import type { Attempt, Publisher, PublishResult } from '@yonkoma/server/publishers/publisher';

/** A publisher that can be set to succeed, be slow or fail. It succeeds at first. */
export class FakePublisher implements Publisher {
  /** The versions that were posted, in order. */
  readonly posts: Version[] = [];
  attemptCount = 0;
  private delayMs = 0;
  private error: Error | null = null;

  setToSucceed(): void {
    this.delayMs = 0;
    this.error = null;
  }

  /** Each attempt stays in the `uploading` state for `delayMs`. */
  setToBeSlow(delayMs: number): void {
    this.delayMs = delayMs;
  }

  setToFail(
    error: Error = new PublishError('network_error', 'fake publisher is set to fail'),
  ): void {
    this.error = error;
  }

  async publish(
    version: Version,
    _connection: Connection,
    attempt: Attempt,
  ): Promise<PublishResult> {
    this.attemptCount += 1;
    if (attempt.unsettledSince) await attempt.recordAbsent();
    attempt.reportProgress('uploading', 40);
    await setTimeout(this.delayMs, undefined, { signal: attempt.signal });
    attempt.reportProgress('posting', 90);
    await attempt.beginSend();
    if (this.error) throw this.error;
    const externalId = String(this.posts.push(version));
    return { url: `https://network.example/posts/${externalId}`, externalId };
  }
}
