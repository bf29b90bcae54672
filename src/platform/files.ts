import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import type { FileUpload, MediaFileStore, PickedTextFile } from './device-services';
import { encodeImage } from './image-encoder';

/** The picker's copies are in the cache directory, which the system may empty at any time. */
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'demo-media');
}

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

async function copyToMediaDirectory(source: File, fileName: string): Promise<void> {
  const directory = getMediaDirectory();
  directory.create({ idempotent: true });
  await source.copy(new File(directory, fileName), { overwrite: true });
}

export const mediaFiles: MediaFileStore = {
  async readStart(sourceUri, length) {
    const handle = new File(sourceUri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  save: (sourceUri, fileName) => copyToMediaDirectory(new File(sourceUri), fileName),
  async saveImage(sourceUri, fileName, encoding) {
    const { uri, width, height } = await encodeImage(sourceUri, encoding);
    const encodedFile = new File(uri);
    try {
      await copyToMediaDirectory(encodedFile, fileName);
      return { width, height, sizeBytes: encodedFile.size };
    } finally {
      encodedFile.delete();
    }
  },
  async edit(fileName, editFile) {
    const file = new File(getMediaDirectory(), fileName);
    const handle = file.open(FileMode.ReadWrite);
    try {
      await editFile({
        sizeBytes: file.size,
        async read(position, length) {
          handle.offset = position;
          return handle.readBytes(length);
        },
        async write(position, bytes) {
          handle.offset = position;
          handle.writeBytes(bytes);
        },
      });
    } finally {
      handle.close();
    }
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
