import {
  createVideoError,
  eraseBox,
  findBoxBody,
  parseBoxes,
  requireBoxBody,
  type VideoBox,
} from './videoBoxes';

/**
 * The children that playback needs, per container. Every other child is erased, among them `udta`
 * (©xyz, loci), `meta` (Apple's location key) and `uuid` (XMP).
 */
const PLAYBACK_BOX_TYPES: Record<string, string[] | undefined> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'edts', 'mdia', 'tapt'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sbgp', 'sgpd'],
};
const TOP_LEVEL_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'];
const PLAYBACK_HANDLER_TYPES = ['vide', 'soun'];
const MAX_TRACK_COUNT = 16;

function eraseMetadataBoxes(body: Buffer, keptTypes: string[]): void {
  for (const box of parseBoxes(body)) {
    const keptChildTypes = PLAYBACK_BOX_TYPES[box.type];
    if (!keptTypes.includes(box.type)) eraseBox(box);
    else if (keptChildTypes) eraseMetadataBoxes(box.body, keptChildTypes);
  }
}

function readHandlerType(track: VideoBox): string {
  return requireBoxBody(track.body, 'mdia', 'hdlr').toString('latin1', 8, 12);
}

function readChunkOffsets(sampleTable: Buffer): number[] {
  const largeOffsets = findBoxBody(sampleTable, 'co64');
  const offsets = largeOffsets ?? requireBoxBody(sampleTable, 'stco');
  const chunkOffsets: number[] = [];
  for (let index = 0; index < offsets.readUInt32BE(4); index++) {
    chunkOffsets.push(
      largeOffsets
        ? Number(offsets.readBigUInt64BE(8 + index * 8))
        : offsets.readUInt32BE(8 + index * 4),
    );
  }
  return chunkOffsets;
}

/** Zeroes the samples of `track` in `file`, as its sample table (ISO 14496-12, 8.7) locates them. */
function eraseSamples(file: Buffer, track: VideoBox): void {
  const sampleTable = requireBoxBody(track.body, 'mdia', 'minf', 'stbl');
  const chunkRuns = requireBoxBody(sampleTable, 'stsc');
  const sampleSizes = requireBoxBody(sampleTable, 'stsz');
  const runCount = chunkRuns.readUInt32BE(4);
  const uniformSampleSize = sampleSizes.readUInt32BE(4);
  let runIndex = 0;
  let sampleIndex = 0;
  let erasedByteCount = 0;

  readChunkOffsets(sampleTable).forEach((chunkOffset, chunkIndex) => {
    // A run is 12 bytes: its first chunk, counted from 1, its samples per chunk and a format index.
    const isLastRun = runIndex + 1 >= runCount;
    if (!isLastRun && chunkRuns.readUInt32BE(20 + runIndex * 12) === chunkIndex + 1) runIndex++;
    const sampleCount = chunkRuns.readUInt32BE(12 + runIndex * 12);
    let chunkSize = uniformSampleSize * sampleCount;
    for (let index = 0; uniformSampleSize === 0 && index < sampleCount; index++) {
      chunkSize += sampleSizes.readUInt32BE(12 + sampleIndex++ * 4);
    }
    erasedByteCount += chunkSize;
    if (erasedByteCount > file.length) throw createVideoError('samples exceed the file size');
    file.fill(0, chunkOffset, chunkOffset + chunkSize);
  });
}

/** Erases every track that is neither picture nor sound, since one can hold a GPS trace. */
function eraseDataTracks(file: Buffer): void {
  const movie = requireBoxBody(file, 'moov');
  const tracks = parseBoxes(movie).filter((box) => box.type === 'trak');
  if (tracks.length > MAX_TRACK_COUNT) throw createVideoError(`track count is ${tracks.length}`);
  if (!tracks.map(readHandlerType).includes('vide')) throw createVideoError('no video track');
  for (const track of tracks) {
    if (PLAYBACK_HANDLER_TYPES.includes(readHandlerType(track))) continue;
    if (findBoxBody(file, 'moof')) throw createVideoError('a fragmented file has a data track');
    eraseSamples(file, track);
    eraseBox(track);
  }
}

/** Returns a copy of an MP4 or QuickTime file with picture and sound only. Throws 'unsupportedMedia'. */
export function stripVideoMetadata(bytes: Buffer): Buffer {
  const file = Buffer.from(bytes);
  try {
    requireBoxBody(file, 'mdat');
    eraseDataTracks(file);
    eraseMetadataBoxes(file, TOP_LEVEL_BOX_TYPES);
  } catch (error) {
    // Buffer methods throw a RangeError for an offset outside a box or the file.
    throw error instanceof RangeError ? createVideoError(error.message) : error;
  }
  return file;
}
