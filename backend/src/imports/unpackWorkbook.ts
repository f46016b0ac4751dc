import {MAX_UNPACKED_BYTES} from '@chalkmark/contract';
import {Unzip, UnzipInflate} from 'fflate';

import {StartListFileError} from './StartListFileError';

/** Deflate expands about 1,000 times at most, so one chunk yields up to 4 MB. */
const CHUNK_BYTES = 4096;
const MAX_ENTRY_COUNT = 2000;
const XML_PATH = /\.(xml|rels)$/;

/**
 * Returns the XML entries of `archive` by path. It counts the bytes that are
 * really inflated, because the sizes that an archive declares can be false.
 */
export function unpackWorkbook(archive: Uint8Array): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let entryCount = 0;
  let byteCount = 0;

  const unzip = new Unzip(entry => {
    if (++entryCount > MAX_ENTRY_COUNT) {
      throw new StartListFileError('WORKBOOK_TOO_LARGE');
    }
    if (!XML_PATH.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        entries.set(entry.name, Buffer.concat(chunks));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new StartListFileError('WORKBOOK_TOO_LARGE');
    }
  }
  return entries;
}
