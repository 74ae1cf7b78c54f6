import { Zip, ZipPassThrough } from 'fflate';

type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** `writeContent` passes the entry's bytes to its argument, in order. */
  addEntry(name: string, writeContent: (writeChunk: WriteChunk) => Promise<void>): Promise<void>;
  finish(): Promise<void>;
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
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      await writeContent((chunk) => {
        entry.push(chunk);
        return flushOutputs();
      });
      entry.push(new Uint8Array(0), true);
      await flushOutputs();
    },
    finish() {
      zip.end();
      return flushOutputs();
    },
  };
}
