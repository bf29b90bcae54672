import { type AssetAltText, resolveAltTexts } from '@yonkoma/domain/versions/content';
import type { Content } from '@yonkoma/domain/versions/schemas';

type Media = Pick<Content, 'assetIds' | 'altTexts'>;

/** Inserts `insertion` at `index`, with a space on each side that would touch other text. */
export function insertText(text: string, index: number, insertion: string): string {
  if (insertion === '') return text;
  const before = text.slice(0, index);
  const after = text.slice(index);
  const leadingSpace = /\S/.test(before.slice(-1)) ? ' ' : '';
  const trailingSpace = /^\S/.test(after) ? ' ' : '';
  return `${before}${leadingSpace}${insertion}${trailingSpace}${after}`;
}

/** Puts `assets` at the position of the first of `removedIds`, or at the end when none is removed. */
export function replaceAssets(media: Media, removedIds: string[], assets: AssetAltText[]): Media {
  const firstIndex = media.assetIds.findIndex((id) => removedIds.includes(id));
  const keptIds = media.assetIds.filter((id) => !removedIds.includes(id));
  const newIds = assets.map(({ id }) => id).filter((id) => !keptIds.includes(id));
  const index = firstIndex === -1 ? keptIds.length : firstIndex;
  const assetIds = [...keptIds.slice(0, index), ...newIds, ...keptIds.slice(index)];
  return { assetIds, altTexts: resolveAltTexts(assetIds, media.altTexts, assets) };
}

export function replaceAngleBrackets(text: string): string {
  return text.replaceAll('<', '‹').replaceAll('>', '›');
}
