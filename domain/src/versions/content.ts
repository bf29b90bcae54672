import type { Asset } from '../assets/schemas';
import type { Instant } from '../common/instants';
import { type Content, EXCERPT_LENGTH, type Snapshot, type Version } from './schemas';
import type { NewSnapshot } from './transition';

export type AssetAltText = Pick<Asset, 'id' | 'altText'>;

export function getContent({ text, title, assetIds, altTexts }: Content): Content {
  return { text, title, assetIds, altTexts };
}

export function getTitledText({ title, text }: Pick<Content, 'title' | 'text'>): string {
  return [title, text].filter(Boolean).join('\n\n');
}

export function getExcerpt(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  // A code point takes at most two UTF-16 units.
  return [...text.slice(0, 2 * EXCERPT_LENGTH)].slice(0, EXCERPT_LENGTH).join('');
}

export function isSameContent(left: Content, right: Content): boolean {
  return (
    left.text === right.text &&
    left.title === right.title &&
    left.assetIds.length === right.assetIds.length &&
    left.assetIds.every(
      (id, index) =>
        id === right.assetIds[index] && (left.altTexts[id] ?? '') === (right.altTexts[id] ?? ''),
    )
  );
}

/** One alt text per attached asset: the one in `altTexts`, or else the asset's default. */
export function resolveAltTexts(
  assetIds: string[],
  altTexts: Content['altTexts'],
  assets: AssetAltText[],
): Content['altTexts'] {
  return Object.fromEntries(
    assetIds.map((id) => [
      id,
      altTexts[id] ?? assets.find((asset) => asset.id === id)?.altText ?? '',
    ]),
  );
}

/** A snapshot of the version's current revision. */
export function createSnapshot(
  version: Version,
  reason: Snapshot['reason'],
  now: Instant,
): NewSnapshot {
  return {
    ...getContent(version),
    versionId: version.id,
    reason,
    revision: version.revision,
    authorId: version.lastEditorId,
    createdAt: now,
  };
}

/** True when `snapshot` adds nothing to `storedSnapshots`, as when an edit is replayed. */
export function isSnapshotStored(storedSnapshots: NewSnapshot[], snapshot: NewSnapshot): boolean {
  return storedSnapshots.some(
    (stored) => stored.revision === snapshot.revision && isSameContent(stored, snapshot),
  );
}
