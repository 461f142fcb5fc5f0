import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** `playwrightsOwn` is where Playwright's download would be, and is tried last. */
export function findChromium(playwrightsOwn: string): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = COMMANDS.flatMap((name) => PATH.split(delimiter).map((dir) => join(dir, name)));
  const places = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...INSTALLED, playwrightsOwn];
  const found = places.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to it.');
  return found;
}
