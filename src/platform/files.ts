import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileUpload, MediaFileStore, PickedTextFile } from './device-services';

/** The picker's copies are in the cache directory, which the system may empty at any time. */
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'demo-media');
}

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const mediaFiles: MediaFileStore = {
  async save(sourceUri, fileName) {
    const directory = getMediaDirectory();
    directory.create({ idempotent: true });
    await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
  },
  getUri: (fileName) => new File(getMediaDirectory(), fileName).uri,
  remove: async (fileName) => deleteIfPresent(new File(getMediaDirectory(), fileName)),
  removeAll: async () => deleteIfPresent(getMediaDirectory()),
};

/** The native task streams from disk; `fetch` and axios would hold the whole file in memory. */
export function uploadFile({ url, headers, file, fields, onProgress, signal }: FileUpload) {
  return new File(file.uri)
    .createUploadTask(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      // A background session waits for the network indefinitely instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
    })
    .uploadAsync();
}

export function readBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

/** Offers every file, because apps give a CSV file many different types. */
export async function pickTextFile(): Promise<PickedTextFile | null> {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  return file && { fileName: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}
