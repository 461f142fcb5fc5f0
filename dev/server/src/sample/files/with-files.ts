import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SampleFile } from './sample-file.ts';

/** Writes the files to a folder that lasts as long as the work, which gets their paths. */
export async function withFiles<T>(
  files: Iterable<SampleFile>,
  work: (paths: string[]) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'overline-files-'));
  try {
    const paths = [];
    for (const { name, text } of files) {
      const path = join(folder, name);
      await writeFile(path, text);
      paths.push(path);
    }
    return await work(paths);
  } finally {
    await rm(folder, { recursive: true });
  }
}
