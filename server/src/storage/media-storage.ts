// SKELETON
export type MediaStorage = object;
