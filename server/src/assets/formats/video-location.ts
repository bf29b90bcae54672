import type { FileHandle } from 'node:fs/promises';

import { createCorruptMediaError } from './media-type';

/** A box of the ISO base media format, which MP4 and MOV share. `end` is exclusive. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 50_000;
const MAX_KEY_BYTES = 256;
const ZEROS = Buffer.alloc(65_536);

const CONTAINER_TYPES = new Set(['moov', 'trak', 'mdia', 'udta', 'ilst']);
/** QuickTime's and 3GPP's location boxes, and the XMP and GoPro metadata that can repeat them. */
const LOCATION_TYPES = new Set(['©xyz', 'loci', 'XMP_', 'GPMF']);
const XMP_UUID = 'be7acfcb97a942e89c71999491e3afac';
const LOCATION_KEY = /location|gps/i;

/**
 * Blanks the location of an MP4 or MOV file in place. Every box keeps its size, so the offsets of
 * the video's samples stay valid. Rejects a truncated file.
 */
export async function removeVideoLocation(file: FileHandle): Promise<void> {
  let boxCount = 0;

  async function readBytes(position: number, length: number): Promise<Buffer> {
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
    return buffer;
  }

  async function writeZeros(start: number, end: number): Promise<void> {
    for (let position = start; position < end; position += ZEROS.length) {
      await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
    }
  }

  async function readBox(start: number, parentEnd: number): Promise<Box> {
    if (++boxCount > MAX_BOX_COUNT) throw createCorruptMediaError(`over ${MAX_BOX_COUNT} boxes`);
    const header = await readBytes(start, LARGE_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows, and 0 that the box fills its parent.
    const shortSize = header.readUInt32BE(0);
    const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
    const contentStart = start + (shortSize === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = shortSize === 0 ? parentEnd : start + size;
    if (end < contentStart || end > parentEnd) {
      throw createCorruptMediaError(`box at offset ${start} does not fit, size=${size}`);
    }
    return { type: header.toString('latin1', 4, 8), start, contentStart, end };
  }

  async function readBoxes(start: number, end: number): Promise<Box[]> {
    const boxes: Box[] = [];
    for (let position = start; position + HEADER_BYTES <= end;) {
      const box = await readBox(position, end);
      boxes.push(box);
      position = box.end;
    }
    return boxes;
  }

  /** iPhones list names in `keys`; the type of an item in `ilst` is its name's index, from 1. */
  async function blankKeyedItems(keysBox: Box, itemsBox: Box): Promise<void> {
    // Both `keys` and `data` boxes have 8 bytes of fixed fields before their content.
    const keys = await readBoxes(keysBox.contentStart + 8, keysBox.end);
    for (const item of await readBoxes(itemsBox.contentStart, itemsBox.end)) {
      const key = keys[Buffer.from(item.type, 'latin1').readUInt32BE() - 1];
      if (!key) continue;
      const nameLength = Math.min(key.end - key.contentStart, MAX_KEY_BYTES);
      const name = await readBytes(key.contentStart, nameLength);
      if (!LOCATION_KEY.test(name.toString())) continue;
      for (const value of await readBoxes(item.contentStart, item.end)) {
        await writeZeros(value.contentStart + 8, value.end);
      }
    }
  }

  async function blankMetaBox(box: Box): Promise<void> {
    // In MP4, unlike QuickTime, `meta` begins with 4 zero bytes of version and flags.
    const hasVersion = (await readBytes(box.contentStart, 4)).readUInt32BE() === 0;
    const children = await readBoxes(box.contentStart + (hasVersion ? 4 : 0), box.end);
    const keysBox = children.find(({ type }) => type === 'keys');
    const itemsBox = children.find(({ type }) => type === 'ilst');
    if (keysBox && itemsBox) await blankKeyedItems(keysBox, itemsBox);
    await blankBoxes(children);
  }

  async function isLocationBox({ type, contentStart }: Box): Promise<boolean> {
    if (type !== 'uuid') return LOCATION_TYPES.has(type);
    return (await readBytes(contentStart, 16)).toString('hex') === XMP_UUID;
  }

  async function blankBoxes(boxes: Box[]): Promise<void> {
    for (const box of boxes) {
      if (await isLocationBox(box)) {
        await file.write('free', box.start + 4);
        await writeZeros(box.contentStart, box.end);
      } else if (box.type === 'meta') {
        await blankMetaBox(box);
      } else if (CONTAINER_TYPES.has(box.type)) {
        await blankBoxes(await readBoxes(box.contentStart, box.end));
      }
    }
  }

  await blankBoxes(await readBoxes(0, (await file.stat()).size));
}
