import { MEGABYTE } from '../../common/limits';
import { decodeLatin1, encodeLatin1, type RandomAccessFile, readUint } from './bytes';
import { createCorruptMediaError } from './detect-media-type';

/** Offsets in a file. `end` is exclusive. */
export interface Extent {
  start: number;
  end: number;
}

/** A box of the ISO base media format, which MP4 and MOV share. */
export interface Box extends Extent {
  type: string;
  contentStart: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 50_000;
const MAX_CONTENT_BYTES = 4 * MEGABYTE;
const WRITE_BYTES = 65_536;

/** Reads and blanks boxes. It bounds the work that a malformed file can cause. */
export function createBoxEditor(file: RandomAccessFile) {
  let boxCount = 0;
  let zeroedByteCount = 0;

  async function readBox(start: number, parentEnd: number): Promise<Box> {
    if (++boxCount > MAX_BOX_COUNT) throw createCorruptMediaError(`over ${MAX_BOX_COUNT} boxes`);
    const header = await file.read(start, LARGE_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows, and 0 that the box fills its parent.
    const shortSize = readUint(header, 0);
    const size = shortSize === 1 ? readUint(header, HEADER_BYTES, 8) : shortSize;
    const contentStart = start + (shortSize === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = shortSize === 0 ? parentEnd : start + size;
    if (end < contentStart || end > parentEnd) {
      throw createCorruptMediaError(`box at offset ${start} does not fit, size=${size}`);
    }
    return { type: decodeLatin1(header, 4, 8), start, contentStart, end };
  }

  /** `skippedBytes` is the size of the fields that precede the first child. */
  async function readChildren(
    parent: Pick<Box, 'contentStart' | 'end'>,
    skippedBytes = 0,
  ): Promise<Box[]> {
    const boxes: Box[] = [];
    let position = parent.contentStart + skippedBytes;
    while (position + HEADER_BYTES <= parent.end) {
      const box = await readBox(position, parent.end);
      boxes.push(box);
      position = box.end;
    }
    return boxes;
  }

  async function findBox(parent: Box, path: string[]): Promise<Box | undefined> {
    const [type, ...remainingPath] = path;
    if (type === undefined) return parent;
    const child = (await readChildren(parent)).find((box) => box.type === type);
    return child && findBox(child, remainingPath);
  }

  /** Returns no bytes for an absent box. */
  async function readContent(box: Box | undefined, maxLength = Infinity): Promise<Uint8Array> {
    if (!box) return new Uint8Array();
    const length = Math.min(box.end - box.contentStart, maxLength);
    if (length > MAX_CONTENT_BYTES) {
      throw createCorruptMediaError(`box ${box.type} is over ${MAX_CONTENT_BYTES} bytes`);
    }
    return file.read(box.contentStart, length);
  }

  async function writeZeros({ start, end }: Extent): Promise<void> {
    zeroedByteCount += Math.max(end - start, 0);
    if (start < 0 || end > file.sizeBytes || zeroedByteCount > file.sizeBytes) {
      throw createCorruptMediaError(`metadata does not fit the file, start=${start}, end=${end}`);
    }
    for (let position = start; position < end; position += WRITE_BYTES) {
      await file.write(position, new Uint8Array(Math.min(WRITE_BYTES, end - position)));
    }
  }

  /** Turns a box into padding of the same size, so that every offset in the file stays valid. */
  async function blankBox({ start, contentStart, end }: Box): Promise<void> {
    await file.write(start + 4, encodeLatin1('free'));
    await writeZeros({ start: contentStart, end });
  }

  return { readChildren, findBox, readContent, writeZeros, blankBox };
}

export type BoxEditor = ReturnType<typeof createBoxEditor>;

export function filterBoxes(boxes: Box[], type: string): Box[] {
  return boxes.filter((box) => box.type === type);
}
