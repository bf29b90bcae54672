import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharedTextFile } from './device-services';
import { deleteIfPresent } from './files';

const MAX_FILE_NAME_LENGTH = 60;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function deleteSharedFiles(): void {
  deleteIfPresent(getShareDirectory());
}

/** The receiving app may read a file after the share sheet closes, so the next share deletes it. */
function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  // The name comes from a user. Its end is kept, because the extension tells iOS the type.
  const safeName = [...fileName.replace(/[^\p{L}\p{M}\p{N}.-]+/gu, '_')]
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^\.*$/, 'file');
  return new File(directory, safeName);
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The share sheet takes only a local file. */
export async function shareFile({ uri, headers, fileName, mimeType }: SharedFile): Promise<void> {
  const file = prepareSharedFile(fileName);
  if (/^https?:/i.test(uri)) await File.downloadFileAsync(uri, file, { headers });
  else await new File(uri).copy(file);
  await shareAsync(file.uri, { mimeType });
}

export async function shareTextFile({ text, fileName, mimeType }: SharedTextFile): Promise<void> {
  const file = prepareSharedFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
