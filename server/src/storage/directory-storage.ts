import type { MediaStorage } from './media-storage';

// SKELETON
export function createDirectoryStorage(_directory: string): MediaStorage {
  return {};
}
