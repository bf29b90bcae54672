import { type Box, type BoxEditor, type Extent, filterBoxes } from './boxes';
import { readUint } from './bytes';
import { createCorruptMediaError } from './detect-media-type';

// The field offsets and flags in this file are those of ISO/IEC 14496-12.

const MAX_CHUNK_COUNT = 250_000;
const TFHD_FLAGS = {
  baseDataOffset: 0x1,
  descriptionIndex: 0x2,
  defaultDuration: 0x8,
  defaultSize: 0x10,
  baseIsMoof: 0x2_0000,
};
const TRUN_FLAGS = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  timeOffset: 0x800,
};

/** Reads one field of each of `count` entries that are `entryBytes` apart. */
function readColumn(
  table: Uint8Array,
  count: number,
  {
    offset,
    entryBytes,
    fieldBytes = 4,
  }: Record<'offset' | 'entryBytes', number> & {
    fieldBytes?: number;
  },
): number[] {
  if (count > 0 && offset + (count - 1) * entryBytes + fieldBytes > table.length) {
    throw createCorruptMediaError(`sample table has fewer entries than its count=${count}`);
  }
  return Array.from({ length: count }, (_, index) =>
    readUint(table, offset + index * entryBytes, fieldBytes),
  );
}

const sumSizes = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);

/** The location of each chunk of samples that the `stbl` box of a track lists. */
export async function readChunkExtents(editor: BoxEditor, sampleTable: Box): Promise<Extent[]> {
  const boxes = await editor.readChildren(sampleTable);
  const offsetsBox = boxes.find(({ type }) => type === 'stco' || type === 'co64');
  const offsetTable = await editor.readContent(offsetsBox);
  const runTable = await editor.readContent(filterBoxes(boxes, 'stsc')[0]);
  const sizeTable = await editor.readContent(filterBoxes(boxes, 'stsz')[0]);
  const chunkCount = readUint(offsetTable, 4);
  if (chunkCount > MAX_CHUNK_COUNT || (chunkCount > 0 && sizeTable.length === 0)) {
    throw createCorruptMediaError(`metadata track cannot be read, chunkCount=${chunkCount}`);
  }

  const fieldBytes = offsetsBox?.type === 'co64' ? 8 : 4;
  const starts = readColumn(offsetTable, chunkCount, {
    offset: 8,
    entryBytes: fieldBytes,
    fieldBytes,
  });
  // A run gives the sample count of the chunks from its first, numbered from 1, up to the next run's.
  const runCount = readUint(runTable, 4);
  const firstChunkNumbers = readColumn(runTable, runCount, { offset: 8, entryBytes: 12 });
  const sampleCounts = readColumn(runTable, runCount, { offset: 12, entryBytes: 12 });
  const fixedSize = readUint(sizeTable, 4);
  const sizes = readColumn(sizeTable, fixedSize ? 0 : readUint(sizeTable, 8), {
    offset: 12,
    entryBytes: 4,
  });

  let runIndex = 0;
  let sampleIndex = 0;
  return starts.map((start, chunkIndex) => {
    if (firstChunkNumbers[runIndex + 1] === chunkIndex + 1) runIndex += 1;
    const sampleCount = sampleCounts[runIndex] ?? 0;
    const chunkSizes = sizes.slice(sampleIndex, sampleIndex + sampleCount);
    sampleIndex += sampleCount;
    return { start, end: start + (fixedSize ? fixedSize * sampleCount : sumSizes(chunkSizes)) };
  });
}

/** Each of these flags announces one 4-byte field. */
function getFieldBytes(flags: number, fieldFlags: number[]): number {
  return 4 * fieldFlags.filter((flag) => flags & flag).length;
}

function parseFragmentHeader(header: Uint8Array) {
  const flags = readUint(header, 0);
  const { baseDataOffset, descriptionIndex, defaultDuration, defaultSize, baseIsMoof } = TFHD_FLAGS;
  const sizeOffset =
    (flags & baseDataOffset ? 16 : 8) + getFieldBytes(flags, [descriptionIndex, defaultDuration]);
  return {
    trackId: readUint(header, 4),
    baseOffset: flags & baseDataOffset ? readUint(header, 8, 8) : null,
    isBaseMoof: (flags & baseIsMoof) !== 0,
    defaultSize: flags & defaultSize ? readUint(header, sizeOffset) : null,
  };
}

function parseRun(run: Uint8Array, defaultSize: number) {
  const flags = readUint(run, 0);
  const sampleCount = readUint(run, 4);
  const { dataOffset, firstSampleFlags, duration, size, sampleFlags, timeOffset } = TRUN_FLAGS;
  const sizeColumn = {
    offset: 8 + getFieldBytes(flags, [dataOffset, firstSampleFlags, duration]),
    entryBytes: getFieldBytes(flags, [duration, size, sampleFlags, timeOffset]),
  };
  return {
    // The offset is signed.
    dataOffset: flags & dataOffset ? readUint(run, 8) | 0 : null,
    sizeBytes:
      flags & size ? sumSizes(readColumn(run, sampleCount, sizeColumn)) : sampleCount * defaultSize,
  };
}

interface TrackFragment {
  trackId: number;
  extents: Extent[];
}

/** The location of each track's samples in one `moof` box. `defaultSizes` is keyed by track id. */
export async function readTrackFragments(
  editor: BoxEditor,
  movieFragment: Box,
  defaultSizes: Map<number, number>,
): Promise<TrackFragment[]> {
  const fragments: TrackFragment[] = [];
  // Samples with no offset of their own follow the previous ones.
  let position = movieFragment.start;
  for (const box of filterBoxes(await editor.readChildren(movieFragment), 'traf')) {
    const children = await editor.readChildren(box);
    const header = parseFragmentHeader(await editor.readContent(filterBoxes(children, 'tfhd')[0]));
    const baseOffset = header.baseOffset ?? (header.isBaseMoof ? movieFragment.start : position);
    const defaultSize = header.defaultSize ?? defaultSizes.get(header.trackId) ?? 0;
    const extents: Extent[] = [];
    position = baseOffset;
    for (const runBox of filterBoxes(children, 'trun')) {
      const { dataOffset, sizeBytes } = parseRun(await editor.readContent(runBox), defaultSize);
      const start = dataOffset === null ? position : baseOffset + dataOffset;
      position = start + sizeBytes;
      extents.push({ start, end: position });
    }
    fragments.push({ trackId: header.trackId, extents });
  }
  return fragments;
}
