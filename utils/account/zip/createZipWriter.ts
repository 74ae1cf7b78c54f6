import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/**
 * Bit 3 of an entry's flags, given as fflate takes it: shifted right by one. fflate sets that bit
 * in the local header only, and strict readers refuse a central directory that disagrees.
 */
const DATA_DESCRIPTOR_FLAG = 0b100;

interface ZipWriter {
  /** `writeContent` passes the entry's bytes to its argument, in order. */
  addEntry(name: string, writeContent: (writeChunk: WriteChunk) => Promise<void>): Promise<void>;
  finishArchive(): Promise<void>;
}

/** Streams a ZIP to `writeOutput`. Photos and videos do not compress, so entries are stored. */
export function createZipWriter(writeOutput: WriteChunk): ZipWriter {
  const outputs: Uint8Array[] = [];
  const zip = new Zip((error, output) => {
    if (error) throw error;
    outputs.push(output);
  });

  async function flushOutputs(): Promise<void> {
    for (const output of outputs.splice(0)) {
      if (output.length > 0) await writeOutput(output);
    }
  }

  return {
    async addEntry(name, writeContent) {
      // ZipPassThrough does the same, but its CRC-32 takes over twice as long without a JIT.
      const entry: ZipInputFile = {
        filename: name,
        compression: 0,
        flag: DATA_DESCRIPTOR_FLAG,
        size: 0,
        crc: 0,
      };
      zip.add(entry);
      await writeContent((chunk) => {
        entry.size += chunk.length;
        entry.crc = updateCrc32(chunk, entry.crc);
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        return flushOutputs();
      });
      entry.ondata?.(null, new Uint8Array(0), true);
      await flushOutputs();
    },
    finishArchive() {
      zip.end();
      return flushOutputs();
    },
  };
}
