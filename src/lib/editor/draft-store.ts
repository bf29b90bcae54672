import type { Clock } from '@yonkoma/domain/common/instants';
import { getContent, isSameContent } from '@yonkoma/domain/versions/content';
import type { VersionEdit } from '@yonkoma/domain/versions/inputs';
import type { Content, Version } from '@yonkoma/domain/versions/schemas';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/serial-queue';

/** Counted from the first unsaved change, so that continuous typing is saved too. */
export const AUTOSAVE_DELAY_MS = 1_000;

export interface DraftState {
  /** What the editor shows. */
  content: Content;
  /** The stored version that `content` is an edit of. */
  base: Version;
  saveError: unknown;
}

export interface DraftOptions {
  version: Version;
  clock: Clock;
  saveEdit: (edit: VersionEdit) => Promise<{ version: Version; isServerCopyNewer: boolean }>;
}

/** Holds the content being edited and saves it. Unsaved content is never replaced. */
export function createDraftStore({ version, clock, saveEdit }: DraftOptions) {
  const store = createStore<DraftState>(() => ({
    content: getContent(version),
    base: version,
    saveError: null,
  }));
  const enqueue = createSerialQueue();
  let latestVersion = version;
  let editedAt = version.updatedAt;
  let contentInFlight: Content | null = null;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  function isDirty(): boolean {
    const { content, base } = store.getState();
    return !isSameContent(content, base);
  }

  function adopt(base: Version): void {
    const { content } = store.getState();
    const nextContent = isSameContent(content, base) ? content : getContent(base);
    store.setState({ base, content: nextContent, saveError: null });
  }

  function adoptLatestIfClean(): void {
    if (!contentInFlight && !isDirty()) adopt(latestVersion);
  }

  function createEdit(): VersionEdit {
    const { content, base } = store.getState();
    return { ...content, baseRevision: base.revision, updatedAt: editedAt };
  }

  async function save(): Promise<void> {
    const { content } = store.getState();
    contentInFlight = content;
    try {
      const result = await saveEdit(createEdit());
      if (result.version.revision >= latestVersion.revision) latestVersion = result.version;
      if (store.getState().content === content) {
        adopt(result.version);
      } else if (!result.isServerCopyNewer) {
        store.setState({ base: result.version, saveError: null });
      }
      // Otherwise `base` stays behind, so that the newer typing is resolved as a conflict too.
    } catch (saveError) {
      store.setState({ saveError });
    } finally {
      contentInFlight = null;
    }
  }

  /** Saves pending changes after any save in flight. Resolves to false if that fails. */
  function flush(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    return enqueue(async () => {
      if (isDirty()) await save();
      adoptLatestIfClean();
      return store.getState().saveError === null;
    });
  }

  return {
    store,
    flush,

    /** Saves without waiting for a save in flight, for when the editor or the app closes. */
    flushImmediately(): Promise<boolean> {
      if (contentInFlight && contentInFlight !== store.getState().content) {
        // A failure is reported by the queued save below, which sends the same content.
        saveEdit(createEdit()).catch(() => undefined);
      }
      return flush();
    },

    edit(changes: Partial<Content>): void {
      editedAt = clock.now();
      store.setState(({ content }) => ({ content: { ...content, ...changes } }));
      autosaveTimer ??= setTimeout(() => void flush(), AUTOSAVE_DELAY_MS);
    },

    /** Takes in a fetched version. It is shown once nothing is unsaved. */
    receive(fetchedVersion: Version): void {
      if (fetchedVersion.revision < latestVersion.revision) return;
      latestVersion = fetchedVersion;
      adoptLatestIfClean();
    },
  };
}

export type Draft = ReturnType<typeof createDraftStore>;
