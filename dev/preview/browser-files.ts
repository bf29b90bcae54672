import type {
  DeviceServices,
  FileUpload,
  LocalFile,
  MediaFileStore,
  PickedMedia,
  SharedFile,
} from '@/platform/device-services';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`file could not be read (status=${response.status})`);
  return response.blob();
}

async function readBytes(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Null when the browser cannot decode the video. */
function loadVideo(uri: string): Promise<HTMLVideoElement | null> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  return new Promise((resolve) => {
    video.addEventListener('loadeddata', () => resolve(video));
    video.addEventListener('error', () => resolve(null));
  });
}

async function describeMedia(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  const video = isVideo ? await loadVideo(uri) : null;
  const image = isVideo ? null : await createImageBitmap(file).catch(() => null);
  return {
    uri,
    kind: isVideo ? 'video' : 'image',
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    width: video?.videoWidth ?? image?.width ?? 0,
    height: video?.videoHeight ?? image?.height ?? 0,
    durationSeconds: video?.duration ?? null,
  };
}

export const pickMedia: DeviceServices['pickMedia'] = async ({ kinds, selectionLimit }) => {
  const files = await chooseFiles(kinds.map((kind) => `${kind}/*`).join(), selectionLimit > 1);
  return {
    status: 'picked',
    files: await Promise.all(files.slice(0, selectionLimit).map(describeMedia)),
  };
};

export const pickTextFile: DeviceServices['pickTextFile'] = async () => {
  const [file] = await chooseFiles('', false);
  if (!file) return null;
  return { fileName: file.name, sizeBytes: file.size, readBytes: () => readBytes(file) };
};

export async function createVideoThumbnail(videoUri: string): Promise<LocalFile | null> {
  const video = await loadVideo(videoUri);
  if (!video) return null;
  // Until it has sought, a video draws as black.
  video.currentTime = 0.001;
  await new Promise((resolve) => video.addEventListener('seeked', resolve));
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

export async function readBase64(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  await new Promise((resolve) => reader.addEventListener('load', resolve));
  return (reader.result as string).replace(/^.*,/, '');
}

export async function uploadFile({ url, headers, file, fields, onProgress, signal }: FileUpload) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, value);
  form.append('file', await readBlob(file.uri), 'upload');
  // Unlike `fetch`, XMLHttpRequest reports the progress of an upload.
  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.addEventListener('progress', ({ loaded, total }) => onProgress?.(loaded / total));
  signal?.addEventListener('abort', () => request.abort());
  request.send(form);
  await new Promise((resolve) => request.addEventListener('loadend', resolve));
  if (request.status === 0) throw new Error(`upload got no reply (url=${url})`);
  return { status: request.status, body: request.responseText };
}

export function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function shareFile({ uri, headers, fileName }: SharedFile): Promise<void> {
  downloadBlob(await readBlob(uri, headers), fileName);
}

/** Keeps the demo's media in the origin's private file system, so that it survives a reload. */
export async function openMediaFiles(): Promise<MediaFileStore> {
  const directory = await navigator.storage.getDirectory();
  const uris = new Map<string, string>();
  for await (const handle of directory.values()) {
    if (handle.kind === 'file') uris.set(handle.name, URL.createObjectURL(await handle.getFile()));
  }
  async function remove(fileName: string): Promise<void> {
    if (uris.delete(fileName)) await directory.removeEntry(fileName);
  }
  async function saveBlob(blob: Blob, fileName: string): Promise<void> {
    const handle = await directory.getFileHandle(fileName, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
    uris.set(fileName, URL.createObjectURL(blob));
  }
  return {
    readStart: async (sourceUri, length) => readBytes((await readBlob(sourceUri)).slice(0, length)),
    save: async (sourceUri, fileName) => saveBlob(await readBlob(sourceUri), fileName),
    async saveImage(sourceUri, fileName, { mimeType, maxWidth = Infinity }) {
      const image = await createImageBitmap(await readBlob(sourceUri));
      const width = Math.min(image.width, maxWidth);
      const height = Math.ceil((image.height * width) / image.width);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: mimeType });
      await saveBlob(blob, fileName);
      return { width, height, sizeBytes: blob.size };
    },
    async edit(fileName, editFile) {
      const blob = await readBlob(uris.get(fileName) ?? '');
      const bytes = await readBytes(blob);
      await editFile({
        sizeBytes: bytes.length,
        read: async (position, length) => bytes.slice(position, position + length),
        write: async (position, newBytes) => bytes.set(newBytes, position),
      });
      await saveBlob(new Blob([bytes], { type: blob.type }), fileName);
    },
    getUri: (fileName) => uris.get(fileName) ?? '',
    remove,
    async removeAll() {
      await Promise.all([...uris.keys()].map(remove));
    },
  };
}
