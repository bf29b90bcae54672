import { type Box, type BoxEditor, filterBoxes } from './boxes';
import { decodeLatin1, readUint } from './bytes';
import { readChunkExtents, readTrackFragments } from './sample-extents';

/**
 * Picture, sound and time code. Any other track can hold a route: action cameras record it as timed
 * metadata, and drones and dashboard cameras as subtitles.
 */
const KEPT_HANDLER_TYPES = new Set(['vide', 'auxv', 'pict', 'soun', 'tmcd']);

async function isMetadataTrack(editor: BoxEditor, track: Box): Promise<boolean> {
  const handler = await editor.readContent(await editor.findBox(track, ['mdia', 'hdlr']));
  return !KEPT_HANDLER_TYPES.has(decodeLatin1(handler, 8, 12));
}

async function readTrackId(editor: BoxEditor, track: Box): Promise<number> {
  const header = await editor.readContent(await editor.findBox(track, ['tkhd']));
  // The id follows two times, which have 64 bits in version 1.
  return readUint(header, header[0] === 1 ? 20 : 12);
}

/** In a fragmented file, `trex` boxes hold each track's defaults and `moof` boxes list its samples. */
async function blankFragments(
  editor: BoxEditor,
  movie: Box,
  movieFragments: Box[],
  trackIds: Set<number>,
): Promise<void> {
  const movieExtends = await editor.findBox(movie, ['mvex']);
  if (!movieExtends) return;
  const defaultSizes = new Map<number, number>();
  for (const box of filterBoxes(await editor.readChildren(movieExtends), 'trex')) {
    const defaults = await editor.readContent(box);
    defaultSizes.set(readUint(defaults, 4), readUint(defaults, 16));
  }
  for (const movieFragment of movieFragments) {
    const fragments = await readTrackFragments(editor, movieFragment, defaultSizes);
    for (const { extents } of fragments.filter(({ trackId }) => trackIds.has(trackId))) {
      for (const extent of extents) await editor.writeZeros(extent);
    }
  }
}

/** Zeroes the samples of every metadata and subtitle track. */
export async function blankMetadataTracks(editor: BoxEditor, topLevelBoxes: Box[]): Promise<void> {
  const movieFragments = filterBoxes(topLevelBoxes, 'moof');
  for (const movie of filterBoxes(topLevelBoxes, 'moov')) {
    const trackIds = new Set<number>();
    for (const track of filterBoxes(await editor.readChildren(movie), 'trak')) {
      if (!(await isMetadataTrack(editor, track))) continue;
      trackIds.add(await readTrackId(editor, track));
      const sampleTable = await editor.findBox(track, ['mdia', 'minf', 'stbl']);
      const extents = sampleTable ? await readChunkExtents(editor, sampleTable) : [];
      for (const extent of extents) await editor.writeZeros(extent);
      // Players then skip the track, unless fragments refer to it and would be invalid without it.
      if (movieFragments.length === 0) await editor.blankBox(track);
    }
    if (trackIds.size > 0) await blankFragments(editor, movie, movieFragments, trackIds);
  }
}
