import type { Asset, MediaKind } from './schemas';

const MIME_TYPE_BY_EXTENSION = new Map([
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['avif', 'image/avif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['mp4', 'video/mp4'],
  ['mov', 'video/quicktime'],
  ['m4v', 'video/x-m4v'],
]);

export function findMimeType(fileName: string): string | null {
  const extension = /\.(\w+)$/.exec(fileName)?.[1] ?? '';
  return MIME_TYPE_BY_EXTENSION.get(extension.toLowerCase()) ?? null;
}

function findExtension(mimeType: string | null): string | undefined {
  return [...MIME_TYPE_BY_EXTENSION].find(([, candidate]) => candidate === mimeType)?.[0];
}

/** Returns null unless `mimeType` is a supported image or video type. */
export function getMimeTypeKind(mimeType: string | null): MediaKind | null {
  if (!findExtension(mimeType)) return null;
  return mimeType?.startsWith('image/') ? 'image' : 'video';
}

/** What an asset attaches to a post. A link to a page attaches nothing and returns null. */
export function getMediaKind({
  kind,
  mimeType,
}: Pick<Asset, 'kind' | 'mimeType'>): MediaKind | null {
  return kind === 'link' ? getMimeTypeKind(mimeType) : kind;
}

/** A name for the file outside the workspace. It omits the asset's name, which is the team's own. */
export function getFileName({ id, mimeType }: Pick<Asset, 'id' | 'mimeType'>): string {
  return `${id}.${findExtension(mimeType) ?? 'bin'}`;
}
