import type { RandomAccessFile } from '@yonkoma/domain/assets/formats/bytes';

/** The markers of a JPEG with no segments. */
export const BARE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9);

/** Edits `bytes` in place. */
export function createMemoryFile(bytes: Uint8Array) {
  return {
    sizeBytes: bytes.length,
    read: async (position: number, length: number) =>
      Uint8Array.from(bytes.subarray(position, position + length)),
    write: async (position: number, newBytes: Uint8Array) => bytes.set(newBytes, position),
  };
}

/** Its image encoder writes `BARE_JPEG`, whatever the source. */
export function createFakeMediaFiles(
  pickedFiles: Map<string, Uint8Array>,
  savedFiles: Map<string, Uint8Array>,
) {
  const readPickedFile = (uri: string) => Uint8Array.from(pickedFiles.get(uri) ?? BARE_JPEG);
  return {
    readStart: async (uri: string, length: number) => readPickedFile(uri).subarray(0, length),
    save: async (uri: string, fileName: string) =>
      void savedFiles.set(fileName, readPickedFile(uri)),
    async saveImage(_uri: string, fileName: string) {
      savedFiles.set(fileName, BARE_JPEG);
      return { width: 64, height: 128, sizeBytes: BARE_JPEG.length };
    },
    edit: (fileName: string, editFile: (file: RandomAccessFile) => Promise<void>) =>
      editFile(createMemoryFile(savedFiles.get(fileName) ?? new Uint8Array())),
    getUri: (fileName: string) => `file:///documents/${fileName}`,
    remove: async (fileName: string) => void savedFiles.delete(fileName),
    removeAll: async () => savedFiles.clear(),
  };
}
