import { type Box, type BoxEditor, createBoxEditor } from './boxes';
import { decodeLatin1, encodeLatin1, type RandomAccessFile, readUint } from './bytes';
import { createCorruptMediaError } from './detect-media-type';
import { blankMetadataTracks } from './metadata-tracks';

const MAX_KEY_BYTES = 256;
/** Both `keys` and `data` boxes have these bytes of fixed fields before their content. */
const FIXED_FIELD_BYTES = 8;

const CONTAINER_TYPES = new Set(['moov', 'trak', 'mdia', 'udta', 'ilst']);
/** QuickTime's and 3GPP's location boxes, and the XMP, XML and GoPro metadata that can repeat them. */
const LOCATION_TYPES = new Set(['©xyz', 'loci', 'XMP_', 'xml ', 'GPMF']);
const XMP_UUID = '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';
const LOCATION_KEY = /location|gps/i;

/** iPhones list names in `keys`; the type of an item in `ilst` is its name's index, from 1. */
async function blankKeyedItems(editor: BoxEditor, keysBox: Box, itemsBox: Box): Promise<void> {
  const keys = await editor.readChildren(keysBox, FIXED_FIELD_BYTES);
  for (const item of await editor.readChildren(itemsBox)) {
    const key = keys[readUint(encodeLatin1(item.type), 0) - 1];
    if (!LOCATION_KEY.test(decodeLatin1(await editor.readContent(key, MAX_KEY_BYTES)))) continue;
    for (const { contentStart, end } of await editor.readChildren(item)) {
      await editor.writeZeros({ start: contentStart + FIXED_FIELD_BYTES, end });
    }
  }
}

async function blankMetaBox(editor: BoxEditor, box: Box): Promise<void> {
  // In MP4, unlike QuickTime, `meta` begins with 4 zero bytes of version and flags.
  const hasVersion = readUint(await editor.readContent(box, 4), 0) === 0;
  const children = await editor.readChildren(box, hasVersion ? 4 : 0);
  const keysBox = children.find(({ type }) => type === 'keys');
  const itemsBox = children.find(({ type }) => type === 'ilst');
  if (keysBox && itemsBox) await blankKeyedItems(editor, keysBox, itemsBox);
  await blankLocationBoxes(editor, children);
}

async function isLocationBox(editor: BoxEditor, box: Box): Promise<boolean> {
  if (box.type !== 'uuid') return LOCATION_TYPES.has(box.type);
  return decodeLatin1(await editor.readContent(box, XMP_UUID.length)) === XMP_UUID;
}

async function blankLocationBoxes(editor: BoxEditor, boxes: Box[]): Promise<void> {
  for (const box of boxes) {
    if (await isLocationBox(editor, box)) await editor.blankBox(box);
    else if (box.type === 'meta') await blankMetaBox(editor, box);
    else if (CONTAINER_TYPES.has(box.type)) {
      await blankLocationBoxes(editor, await editor.readChildren(box));
    }
  }
}

/**
 * Blanks the location boxes and metadata tracks of an MP4 or MOV file in place. The picture and
 * sound stay as they are. Rejects a truncated file.
 */
export async function removeVideoLocation(file: RandomAccessFile): Promise<void> {
  const editor = createBoxEditor(file);
  const topLevelBoxes = await editor.readChildren({ contentStart: 0, end: file.sizeBytes });
  if (!topLevelBoxes.some(({ type }) => type === 'moov')) {
    throw createCorruptMediaError('no moov box');
  }
  await blankMetadataTracks(editor, topLevelBoxes);
  await blankLocationBoxes(editor, topLevelBoxes);
}
