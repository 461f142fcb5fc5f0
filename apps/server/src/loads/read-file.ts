import { isUtf8 } from 'node:buffer';
import { Collector, type HasGame } from './collector.ts';
import { csvTables } from './files/csv-tables.ts';
import { FileFault } from './files/file-fault.ts';
import { parquetTable } from './files/parquet-table.ts';
import { looksLikeJson, parseJson } from './files/parse-json.ts';
import { readBytes, startsWith } from './files/read-bytes.ts';
import type { Table } from './files/table.ts';
import { hooprBox } from './formats/hoopr-box.ts';
import { hooprSchedule } from './formats/hoopr-schedule.ts';
import { nbaInjuries } from './formats/nba-injuries.ts';
import { nflverseGames } from './formats/nflverse-games.ts';
import { nflverseInjuries } from './formats/nflverse-injuries.ts';
import { nflversePlayers } from './formats/nflverse-players.ts';
import { nflverseRosters } from './formats/nflverse-rosters.ts';
import { nflverseSnaps } from './formats/nflverse-snaps.ts';
import { nflverseStats } from './formats/nflverse-stats.ts';
import { ODDS_JSON, readOddsJson } from './formats/odds-json.ts';
import { oddsSheet } from './formats/odds-sheet.ts';
import { sheetGames } from './formats/sheet-games.ts';
import { sheetAliases, sheetBox, sheetInjuries } from './formats/sheet-players.ts';
import type { Records } from './records.ts';

/** A header is read as the first of these that it fits. */
const FORMATS = [
  nflverseGames,
  nflverseStats,
  nflverseSnaps,
  nflverseInjuries,
  nflverseRosters,
  nflversePlayers,
  hooprBox,
  hooprSchedule,
  nbaInjuries,
  oddsSheet,
  sheetBox,
  sheetInjuries,
  sheetGames,
  sheetAliases,
];

const PARQUET_MARK = Buffer.from('PAR1');
const ZIP_MARK = Buffer.from([0x50, 0x4b, 3, 4]);

export interface FileContents {
  kind: string;
  records: Records[];
  skipped: Record<string, number>;
}

function recognise(tables: Iterable<Table>) {
  const nearMisses = [];
  for (const table of tables) {
    for (const format of FORMATS) {
      const { has, lacks } = format.fit(table.header);
      if (!lacks.length) return { table, format };
      if (has >= lacks.length)
        nearMisses.push({ table, format, lacks, lead: has - 2 * lacks.length });
    }
  }
  const [nearest] = nearMisses.sort((a, b) => b.lead - a.lead);
  if (!nearest)
    throw new FileFault('its header is not that of any kind of file that can be loaded');
  const causes = nearMisses
    .filter(({ lead }) => lead === nearest.lead)
    .map(({ format, lacks }) => `the column ${lacks.join(' and ')} (${format.kind})`);
  throw new FileFault(`the header lacks ${causes.join(', or ')}`, nearest.table.headerAt);
}

async function readTable(tables: Iterable<Table>, found: Collector): Promise<string> {
  const { table, format } = recognise(tables);
  await format.read(table, found);
  return format.kind;
}

/** Returns the kind of file. */
async function collect(bytes: Buffer, found: Collector): Promise<string> {
  if (!bytes.length) throw new FileFault('it is empty');
  if (startsWith(bytes, PARQUET_MARK)) return readTable([await parquetTable(bytes)], found);
  if (startsWith(bytes, ZIP_MARK)) {
    throw new FileFault('it is a workbook or a zip archive; save each sheet as "CSV UTF-8"');
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new FileFault('it is not UTF-8 text; save it as "CSV UTF-8"');
  }
  if (!looksLikeJson(bytes)) return readTable(csvTables(bytes), found);
  await readOddsJson(parseJson(bytes), found);
  return ODDS_JSON;
}

/** Reads a whole file into records, or throws a FileFault. It writes nothing. */
export async function readFile(path: string, hasGame: HasGame): Promise<FileContents> {
  const found = new Collector(hasGame);
  const kind = await collect(await readBytes(path), found);
  return { kind, records: found.finish(), skipped: found.skipped };
}
