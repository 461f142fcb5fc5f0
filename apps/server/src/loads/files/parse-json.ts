import { FileFault, locate, unreadable } from './file-fault.ts';

const MAX_DEPTH = 32;
const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

/** Looks before parsing, since a parser would first build all of an endless nest. */
function isTooDeep(bytes: Buffer): boolean {
  let depth = 0;
  for (let at = 0; at < bytes.length && depth <= MAX_DEPTH; at++) {
    const byte = bytes[at];
    if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth++;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === QUOTE) {
      while (++at < bytes.length && bytes[at] !== QUOTE) if (bytes[at] === BACKSLASH) at++;
    }
  }
  return depth > MAX_DEPTH;
}

export function looksLikeJson(bytes: Buffer): boolean {
  return /^\s*(\{|\[\s*([[{\]]|$))/.test(bytes.subarray(0, 1024).toString());
}

export function parseJson(bytes: Buffer): unknown {
  if (isTooDeep(bytes))
    throw new FileFault(`its JSON is nested over the limit of ${MAX_DEPTH} levels`);
  const text = new TextDecoder().decode(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = Number(/position (\d+)/.exec(String(error))?.[1] ?? NaN);
    const fault = unreadable('the JSON is cut off or malformed', error);
    const line = text.slice(0, position).split('\n').length;
    throw Number.isNaN(position) ? fault : locate(fault, `line ${line}`);
  }
}
