import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { Metrics, Version } from '@yonkoma/domain/versions/schemas';

import type { PublishMedia } from '../assets/publish-media';
import type { CredentialStore } from '../connections/credential-store';

export interface Publisher {
  /**
   * Makes one attempt. After an unknown outcome it first looks for the post, or repeats the request
   * under the same idempotency key, or fails with `outcome_unknown`; it never sends blindly.
   * Network failures are `PublishError`s. Errors from `attempt` pass through unchanged.
   */
  publish(version: Version, connection: Connection, attempt: Attempt): Promise<PublishResult>;
}

export interface PublishResult {
  url: string | null;
  /** What the network's `MetricsReader` identifies the post by. */
  externalId: string | null;
}

/**
 * A publisher's own state, such as an upload's id. Empty before the first attempt. `postId` is
 * reserved for the id of the post, once the network has created it.
 */
export type Checkpoint = Record<string, string | number>;

/** The right to write one request. It expires before another worker may look the post up. */
export interface SendPermit {
  isValid: () => boolean;
}

export interface Attempt {
  /** A UUID that is the same for every attempt at one revision of one version. */
  idempotencyKey: string;
  /** When the earliest send with an unknown outcome began, as earlier attempts left it. */
  unsettledSince: Instant | null;
  /** What earlier attempts saved. */
  checkpoint: Checkpoint;
  credentials: CredentialStore;
  /** The version's images and videos, in order. */
  media: PublishMedia[];
  /** Aborted when the attempt must stop waiting, as when the worker shuts down. */
  signal: AbortSignal;
  /** Replaces the stored checkpoint. */
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  /**
   * Awaited immediately before each request that can make something live. It stores that a send
   * began, and throws when nothing may be sent. It is called again if a refused request is repeated
   * or the permit expires unused. `checkpointIfSent` is given when more parts follow, so that they
   * are still sent if the user confirms that this one was posted.
   */
  beginSend(checkpointIfSent?: Checkpoint): Promise<SendPermit>;
  /** Takes a post that a look-up matched. Resolves to false when it is another version's. */
  claimPost: (postId: string) => Promise<boolean>;
  /** A look-up showed that no earlier send made a post, which clears `unsettledSince`. */
  recordAbsent(): Promise<void>;
  /** Part of the post is live and more remains. Settles the last send and stores the checkpoint. */
  recordPartSent(checkpoint: Checkpoint): Promise<void>;
  /** `percent` is the progress of the whole attempt, from 0 to 100. */
  reportProgress(state: 'uploading' | 'posting', percent: number): void;
}

export interface PublishedPost {
  externalId: string;
  publishedAt: Instant;
}

export interface MetricsReader {
  /** Returns null when the post no longer exists. Network failures are `PublishError`s. */
  readMetrics(
    post: PublishedPost,
    connection: Connection,
    credentials: CredentialStore,
  ): Promise<Metrics | null>;
}
