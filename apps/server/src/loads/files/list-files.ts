import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

export const MAX_FOLDER_DEPTH = 8;

/** Hidden files, and those that spreadsheets and downloads keep while they work. */
const NOT_DATA = /^(\.|~\$)|\.(part|partial|tmp|crdownload|md)$|^(thumbs\.db|desktop\.ini)$/i;

const inNameOrder = new Intl.Collator('en', { numeric: true });

/**
 * The files at a path: a folder's own in order of name, then those of its folders.
 * What can't be listed is returned as it is, for reading it to name the cause.
 */
export async function listFiles(
  path: string,
  except: readonly string[] = [],
  depth = 0,
): Promise<string[]> {
  const isFolder = (await stat(path).catch(() => null))?.isDirectory();
  if (!isFolder || depth > MAX_FOLDER_DEPTH) return [path];
  const entries = await readdir(path, { withFileTypes: true }).catch(() => null);
  if (!entries) return [path];
  const listed = entries
    .filter(({ name }) => !NOT_DATA.test(name) && !except.includes(name))
    .sort(
      (a, b) =>
        Number(a.isDirectory()) - Number(b.isDirectory()) || inNameOrder.compare(a.name, b.name),
    )
    .map(({ name }) => listFiles(join(path, name), [], depth + 1));
  return (await Promise.all(listed)).flat();
}
