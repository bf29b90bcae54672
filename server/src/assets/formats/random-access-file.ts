import type { FileHandle } from 'node:fs/promises';

import type { RandomAccessFile } from '@yonkoma/domain/assets/formats/bytes';

export async function toRandomAccessFile(file: FileHandle): Promise<RandomAccessFile> {
  const { size } = await file.stat();
  return {
    sizeBytes: size,
    async read(position, length) {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    },
    async write(position, bytes) {
      await file.write(bytes, 0, bytes.length, position);
    },
  };
}
