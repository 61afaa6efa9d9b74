import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {encodeDatabase} from './encodeDatabase';
import {labelAirports} from './labelAirports';
import {readSourceAirports} from './readSourceAirports';

const OUTPUT_PATH = join(__dirname, '../../src/assets/airports/airports.json');

/** Hermes stores a string literal at one byte a character only when all of it is ASCII. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function importAirports() {
  const database = encodeDatabase(labelAirports(await readSourceAirports()));
  await writeFile(OUTPUT_PATH, JSON.stringify({json: toAsciiJson(database)}));
  console.log(`Wrote ${database.rows.length} airports to ${OUTPUT_PATH}`);
}

importAirports();
