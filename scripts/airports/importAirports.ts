import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {encodeDatabase} from './encodeDatabase';
import {labelAirports} from './labelAirports';
import {readSourceAirports} from './readSourceAirports';

const OUTPUT_PATH = join(__dirname, '../../src/assets/airports/airports.json');

async function importAirports() {
  const database = encodeDatabase(labelAirports(await readSourceAirports()));
  await writeFile(OUTPUT_PATH, JSON.stringify(database));
  console.log(`Wrote ${database.rows.length} airports to ${OUTPUT_PATH}`);
}

importAirports();
