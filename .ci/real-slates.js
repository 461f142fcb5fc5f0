// Loads FOLDER/nfl and FOLDER/nba, and holds `ops picks --at` to each list in FOLDER/expected.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import pg from 'pg';

const COLUMNS = ['rank', 'name', 'market', 'side', 'line', 'odds', 'hitCount', 'sample'];

const folder = process.argv[2];
const database = `overline_slates_${process.pid}`;
const url = Object.assign(new URL(process.env.DATABASE_URL), { pathname: database }).href;

const ops = (...words) =>
  execFileSync('npm', ['run', '-s', 'ops', '--', ...words], {
    env: { ...process.env, DATABASE_URL: url },
    encoding: 'utf8',
    stdio: 'pipe',
  });
const describe = (row) => COLUMNS.map((column) => row[column]).join(' ');

const server = new pg.Client(process.env.DATABASE_URL);
await server.connect();
await server.query(`create database ${database}`);
try {
  ops('load', join(folder, 'nfl'), join(folder, 'nba'));
  for (const file of readdirSync(join(folder, 'expected'))) {
    const [, sport, hour, minute] = /^(\w+)_(.+T\d\d)(\d\d)Z\.csv$/.exec(file);
    const picks = JSON.parse(
      ops('picks', '--sport', sport, '--at', `${hour}:${minute}Z`, '--json'),
    );
    // The lists name a team by its last word.
    const named = picks.map((pick) =>
      pick.player ? pick : { ...pick, name: pick.name.split(' ').at(-1) },
    );
    const expected = parse(readFileSync(join(folder, 'expected', file)), { columns: true });
    assert.deepEqual(named.map(describe), expected.map(describe));
    console.log(`${file}: all ${expected.length} picks agree`);
  }
} finally {
  await server.query(`drop database ${database} with (force)`);
  await server.end();
}
