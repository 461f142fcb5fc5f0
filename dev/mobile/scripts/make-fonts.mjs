// Cuts the app's fonts down to the letters that it writes and the icons that it names.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const SOURCE = new URL('../../../apps/mobile/src/', import.meta.url);
const FONTS = new URL('../assets/fonts/', SOURCE);

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

/** Europe's Latin alphabets. A phone draws any other letter in its own typeface. */
const LETTERS = `${between(0x20, 0x7e)}${between(0xa0, 0x17f)}ȘșȚț–—‘’“”•…€−`;

const packaged = (path) => readFile(require.resolve(path));
const write = (name, content) => writeFile(new URL(name, FONTS), content);

async function cut(name, path, characters) {
  const font = await packaged(path);
  for (const [extension, targetFormat] of Object.entries({ ttf: 'sfnt', woff2: 'woff2' })) {
    const options = { targetFormat, noHinting: true, keepFeatures: ['kern'] };
    await write(`${name}.${extension}`, await subsetFont(font, characters, options));
  }
}

/** Icons that are quoted on a line with "icon" or "name". The compiler refuses any that is missed. */
async function iconsInUse() {
  const paths = (await readdir(SOURCE, { recursive: true })).filter((path) => /\.tsx?$/.test(path));
  const files = await Promise.all(paths.map((path) => readFile(new URL(path, SOURCE))));
  const code = files
    .join('\n')
    .match(/^.*(icon|name).*$/gim)
    .join();
  const glyphs = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
  return Object.entries(glyphs).filter(([name]) => new RegExp(`['"]${name}['"]`).test(code));
}

for (const weight of ['400Regular', '500Medium', '600SemiBold']) {
  const path = `@expo-google-fonts/oswald/${weight}/Oswald_${weight}.ttf`;
  await cut(`oswald-${parseInt(weight)}`, path, LETTERS);
}
await write('oswald-license.txt', await packaged('@expo-google-fonts/oswald/LICENSE_FONT'));

const icons = await iconsInUse();
const characters = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));
await cut('icons', '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf', characters);
await write('icons.json', `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`);
