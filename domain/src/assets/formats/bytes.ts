/** A file that is edited in place, so that a large video is never held in memory. */
export interface RandomAccessFile {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(position: number, length: number): Promise<Uint8Array>;
  write(position: number, bytes: Uint8Array): Promise<void>;
}

export function decodeLatin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  return String.fromCharCode(...bytes.subarray(start, end));
}

export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns the offset of the first occurrence of `text` at or after `start`, or -1. */
export function findLatin1(bytes: Uint8Array, text: string, start = 0): number {
  const firstByte = text.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, start);
  while (offset >= 0 && decodeLatin1(bytes, offset, offset + text.length) !== text) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}

/** Reads a big-endian unsigned integer of `length` bytes. */
export function readUint(bytes: Uint8Array, offset: number, length = 4): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}
