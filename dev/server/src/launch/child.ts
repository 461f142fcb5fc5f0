import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export function stopsWithThisProcess<Child extends ChildProcess>(child: Child): Child {
  const kill = () => void child.kill();
  process.once('exit', kill);
  return child.once('exit', () => process.off('exit', kill));
}

/** Resolves with the first group of what a process prints to say it is ready. */
export function readyLine(child: ChildProcess, pattern: RegExp): Promise<string> {
  let output = '';
  return new Promise((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk.toString();
      const found = pattern.exec(output)?.[1];
      if (found) resolve(found);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('close', () => reject(new Error(`It stopped before it was ready:\n${output}`)));
  });
}

/** Resolves with all that a process printed, and fails if it did. */
export async function finished(child: ChildProcess): Promise<string> {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  await once(child, 'close');
  if (child.exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} failed:\n${output}`);
  return output;
}

export async function stop(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}
