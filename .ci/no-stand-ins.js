// Fails if a production bundle was built from anything under dev/, going by its source map.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const STAND_IN = /(^|\/)dev\/(mobile|server)\/|@overline\/dev-/;

for (const folder of process.argv.slice(2)) {
  const maps = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.map'));
  assert(maps.length, `${folder} holds no source map.`);
  for (const name of maps) {
    const { sources } = JSON.parse(readFileSync(join(folder, name), 'utf8'));
    assert(sources.length, `${name} lists no source.`);
    assert.deepEqual(
      sources.filter((source) => STAND_IN.test(source)),
      [],
    );
    console.log(`${name}: ${sources.length} sources, none from dev/`);
  }
}
