import { DomainError, type ErrorCode, hasErrorCode } from '@yonkoma/domain/common/errors';
import { isSameContent } from '@yonkoma/domain/versions/content';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { isUnreachableError } from '../api/errors';
import { createSerialQueue } from '../serial-queue';
import type { RecordStore } from '../storage/record-store';
import {
  canMergeUpdates,
  type Change,
  getCampaignId,
  getTargetId,
  isChangeOf,
  isPending,
  mergeUpdates,
  type OutboxEntry,
  rebaseUpdate,
  type VersionUpdate,
} from './outbox-entry';
import type { ChangeReply } from './send-change';

export interface OutboxOptions {
  recordStore: RecordStore<OutboxEntry>;
  send: (change: Change) => Promise<ChangeReply>;
  /** False while offline and after the account has signed out. */
  canSend: () => boolean;
  /** How long `submit` waits for the reply to a stored update before it reports it as pending. */
  updateReplyTimeoutMs: number;
  /** Called when a change is settled or discarded with no caller waiting for it. */
  onStale: () => void;
  /** Called with the server's copy when an edit lost to it. */
  onConflict: (version: Version) => void;
  onEntriesChange: (entries: OutboxEntry[]) => void;
}

interface Slot {
  entry: OutboxEntry;
  /** The server may hold this change, so merging a later edit into it would conflict with it. */
  mayBeSent: boolean;
  /** Set while a caller waits in `submit`, and so reports the outcome itself. */
  isAwaited: boolean;
  /** The caller was told of the refusal, so its next edit still includes this text. */
  isRejectionReported?: boolean;
  reply?: ChangeReply;
  rejection?: DomainError;
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unauthenticated', 'rate_limited', 'internal_error'];

function isRejection(error: unknown): error is DomainError {
  return error instanceof DomainError && !TRANSIENT_ERROR_CODES.includes(error.code);
}

async function waitWithTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([task, timeout]).finally(() => clearTimeout(timer));
}

/** Default alt texts are left out, because the phone may not know them. */
function isSavedAsShown(saved: Version, shown: Version): boolean {
  return isSameContent(saved, { ...shown, altTexts: saved.altTexts });
}

/** Changes that are stored first and sent in order. A change leaves only by a reply or the user. */
export class Outbox {
  private readonly enqueueWrite = createSerialQueue();
  private readonly enqueueFlush = createSerialQueue();
  /**
   * For each version, the revisions that this phone's own saves have replaced. The editor may still
   * name one of them as its base, which is no conflict.
   */
  private readonly ownRevisions = new Map<string, Map<number, number>>();

  private constructor(
    private readonly options: OutboxOptions,
    private slots: Slot[],
    private lastSequence: number,
    readonly unreadableEntryCount: number,
  ) {}

  static async open(options: OutboxOptions): Promise<Outbox> {
    const { records, unreadableKeys } = await options.recordStore.load();
    const slots = [...records.values()]
      .sort((left, right) => left.sequence - right.sequence)
      .map((entry) => ({ entry, mayBeSent: true, isAwaited: false }));
    const sequences = [...records.keys(), ...unreadableKeys].map((key) => Number(key) || 0);
    return new Outbox(options, slots, Math.max(0, ...sequences), unreadableKeys.length);
  }

  private listEntries(): OutboxEntry[] {
    return this.slots.map(({ entry }) => entry);
  }

  /** Leaves out a save on its first attempt, so that autosave does not flash as unsent. */
  listUnsent(): OutboxEntry[] {
    return this.slots
      .filter((slot) => !slot.isAwaited || !this.options.canSend())
      .map(({ entry }) => entry);
  }

  listPending(): OutboxEntry[] {
    return this.listEntries().filter(isPending);
  }

  /**
   * Stores `change`, then tries to send it. Resolves with the reply, or with null when the change
   * waits for the network. Throws when the server refuses it, or when it is neither sent nor stored.
   */
  async submit(change: Change): Promise<ChangeReply | null> {
    const slot = this.addChange(change);
    slot.isAwaited = true;
    const storing = this.store([slot]);
    const isStored = await storing.then(
      () => true,
      () => false,
    );
    // Autosave stores nothing further until this resolves, so a slow reply must not delay it.
    if (isStored && change.kind === 'update_version') {
      await waitWithTimeout(this.flush(), this.options.updateReplyTimeoutMs);
    } else {
      await this.flush();
    }
    slot.isAwaited = false;
    this.options.onEntriesChange(this.listUnsent());
    if (slot.reply) return slot.reply;
    if (slot.rejection) {
      // The form that creates a record is still open and has the text.
      if (change.kind !== 'update_version') await this.remove([slot]);
      slot.isRejectionReported = true;
      throw slot.rejection;
    }
    await storing;
    return null;
  }

  /** Sends what is pending, until all is sent or the server stops answering. */
  flush(): Promise<void> {
    if (!this.options.canSend()) return Promise.resolve();
    return this.enqueueFlush(() => this.sendPending());
  }

  async retry(sequence: number): Promise<void> {
    const slots = this.slots.filter(({ entry }) => entry.sequence === sequence);
    for (const slot of slots) {
      slot.entry = { ...slot.entry, rejectionCode: null };
      slot.rejection = undefined;
    }
    await this.store(slots);
    await this.flush();
  }

  /** Discarding an unsent idea or version also discards the pending changes within it. */
  async discard(sequence: number): Promise<void> {
    const discarded = this.listEntries().find((entry) => entry.sequence === sequence);
    if (!discarded) return;
    const isWithinDiscarded = (entry: OutboxEntry) =>
      discarded.kind !== 'update_version' &&
      isPending(entry) &&
      isChangeOf(entry, getTargetId(discarded));
    await this.remove(
      this.slots.filter(({ entry }) => entry === discarded || isWithinDiscarded(entry)),
    );
    this.options.onStale();
  }

  private addChange(change: Change): Slot {
    const newChange = change.kind === 'update_version' ? this.rebase(change) : change;
    const lastSlot = this.slots.findLast(
      ({ entry }) => isPending(entry) && getTargetId(entry) === getTargetId(change),
    );
    if (lastSlot && newChange.kind !== 'update_version') {
      // A repeated create, whose form may have changed after a write to storage failed.
      if (!lastSlot.mayBeSent) lastSlot.entry = { ...lastSlot.entry, ...newChange };
      return lastSlot;
    }
    if (
      newChange.kind === 'update_version' &&
      lastSlot?.entry.kind === 'update_version' &&
      !lastSlot.mayBeSent &&
      canMergeUpdates(lastSlot.entry, newChange)
    ) {
      lastSlot.entry = { ...lastSlot.entry, ...mergeUpdates(lastSlot.entry, newChange) };
      return lastSlot;
    }
    this.lastSequence += 1;
    const entry = { ...newChange, sequence: this.lastSequence, rejectionCode: null };
    const slot = { entry, mayBeSent: false, isAwaited: false };
    this.slots.push(slot);
    return slot;
  }

  private rebase<Update extends VersionUpdate>(update: Update): Update {
    const ownRevision = this.ownRevisions.get(update.version.id)?.get(update.edit.baseRevision);
    return ownRevision === undefined ? update : this.rebase(rebaseUpdate(update, ownRevision));
  }

  private async sendPending(): Promise<void> {
    // Order matters only within a campaign, so one that the server fails on holds up no other.
    const deferredCampaignIds = new Set<string>();
    let hasBackgroundOutcome = false;
    while (this.options.canSend()) {
      const slot = this.slots.find(
        ({ entry }) => isPending(entry) && !deferredCampaignIds.has(getCampaignId(entry)),
      );
      if (!slot) break;
      try {
        await this.sendSlot(slot);
        hasBackgroundOutcome ||= !slot.isAwaited;
      } catch (error) {
        if (isUnreachableError(error) || hasErrorCode(error, 'unauthenticated')) break;
        deferredCampaignIds.add(getCampaignId(slot.entry));
      }
    }
    if (hasBackgroundOutcome) this.options.onStale();
  }

  private async sendSlot(slot: Slot): Promise<void> {
    slot.mayBeSent = true;
    try {
      slot.reply = await this.options.send(slot.entry);
    } catch (error) {
      if (!isRejection(error)) throw error;
      return this.reject(slot, error);
    }
    const { entry, reply } = slot;
    if (entry.kind === 'update_version' && 'version' in reply) {
      if (reply.isServerCopyNewer) this.options.onConflict(reply.version);
      else if (isSavedAsShown(reply.version, entry.version)) {
        await this.recordOwnRevision(slot, entry, reply.version.revision);
      }
    }
    await this.remove([slot]);
  }

  /** Moves the later edits of the version onto the revision that the sent one produced. */
  private async recordOwnRevision(sentSlot: Slot, sent: VersionUpdate, revision: number) {
    const { id } = sent.version;
    if (revision <= sent.edit.baseRevision) return;
    const revisions = this.ownRevisions.get(id) ?? new Map<number, number>();
    this.ownRevisions.set(id, revisions.set(sent.edit.baseRevision, revision));
    const laterSlots = this.slots.filter(
      (slot) => slot !== sentSlot && isPending(slot.entry) && getTargetId(slot.entry) === id,
    );
    for (const slot of laterSlots) {
      if (slot.entry.kind === 'update_version') slot.entry = this.rebase(slot.entry);
    }
    // Without the stored rebase a later edit conflicts, which still keeps both texts.
    await this.store(laterSlots).catch(() => undefined);
  }

  /** Autosave repeats a refused edit at every pause, so only its latest text is kept. */
  private async reject(slot: Slot, error: DomainError): Promise<void> {
    const { entry } = slot;
    const supersededSlots = this.slots.filter(
      (other) =>
        other.isRejectionReported &&
        !isPending(other.entry) &&
        other.entry.kind === 'update_version' &&
        entry.kind === 'update_version' &&
        other.entry.version.id === entry.version.id &&
        other.entry.edit.baseRevision === entry.edit.baseRevision,
    );
    slot.rejection = error;
    slot.entry = { ...entry, rejectionCode: error.code };
    await this.store([slot]);
    await this.remove(supersededSlots);
  }

  private store(slots: Slot[]): Promise<void> {
    this.options.onEntriesChange(this.listUnsent());
    return this.enqueueWrite(() =>
      this.options.recordStore.write(
        slots
          .filter((slot) => this.slots.includes(slot))
          .map(({ entry }) => [String(entry.sequence), entry]),
      ),
    );
  }

  private remove(slots: Slot[]): Promise<void> {
    this.slots = this.slots.filter((slot) => !slots.includes(slot));
    this.options.onEntriesChange(this.listUnsent());
    const keys = slots.map(({ entry }) => String(entry.sequence));
    return this.enqueueWrite(() => this.options.recordStore.remove(keys));
  }
}
