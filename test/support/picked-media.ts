import { randomUUID } from 'node:crypto';

/** What the phone's picker returns for a photo. */
export function createPickedPhoto(changes = {}) {
  return {
    kind: 'image',
    uri: 'file:///cache/latte.jpg',
    fileName: 'latte.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1_000,
    width: 64,
    height: 128,
    durationSeconds: null,
    ...changes,
  };
}

export function uploadDemoPhoto({ workspaceId, editor }, fileChanges = {}) {
  return editor.client.media.upload({
    id: randomUUID(),
    workspaceId,
    file: createPickedPhoto(fileChanges),
  });
}
