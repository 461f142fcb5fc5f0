import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { FileFault, unreadable } from './file-fault.ts';
import { MAX_FOLDER_DEPTH } from './list-files.ts';

const MAX_MEGABYTES = 256;
export const MAX_BYTES = MAX_MEGABYTES * 2 ** 20;
const GZIP_MARK = Buffer.from([0x1f, 0x8b]);

export const tooLarge = () =>
  new FileFault(`it is over the limit of ${MAX_MEGABYTES} MB, packed or unpacked; split it`);

export function startsWith(bytes: Buffer, mark: Buffer): boolean {
  return bytes.subarray(0, mark.length).equals(mark);
}

async function readPacked(path: string): Promise<Buffer> {
  const found = await stat(path);
  if (found.isDirectory()) {
    throw new FileFault(`this folder can't be listed, or lies over ${MAX_FOLDER_DEPTH} deep`);
  }
  if (!found.isFile()) throw new FileFault('it is not a file');
  if (found.size > MAX_BYTES) throw tooLarge();
  return readFile(path);
}

/** A file's contents, unpacked if gzipped. */
export async function readBytes(path: string): Promise<Buffer> {
  const bytes = await readPacked(path).catch((error: unknown) => {
    throw unreadable("it can't be opened", error);
  });
  if (!startsWith(bytes, GZIP_MARK)) return bytes;
  const options = { maxOutputLength: MAX_BYTES, chunkSize: 2 ** 20 };
  return promisify(gunzip)(bytes, options).catch((error: unknown) => {
    throw error instanceof RangeError ? tooLarge() : unreadable('it is cut off or damaged', error);
  });
}
