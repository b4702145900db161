import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Cursor from 'pg-cursor';
import { withClient } from '../db/admin.js';
import { buildCodebookRows, CODEBOOK_COLUMNS } from './codebook.js';
import { TABLES } from './tables.js';
import { writeCsv } from './write-csv.js';

const FETCH_ROW_COUNT = 1000;

async function* readRowChunks(client, { query, buildRows }) {
  const cursor = client.query(new Cursor(query));
  let queryRows;
  do {
    queryRows = await cursor.read(FETCH_ROW_COUNT);
    yield queryRows.flatMap(buildRows);
  } while (queryRows.length > 0);
}

async function writeTables(client, outputDirectory) {
  // One snapshot keeps the files consistent with each other while uploads continue.
  await client.query('begin isolation level repeatable read read only');
  for (const table of TABLES) {
    const filePath = join(outputDirectory, table.fileName);
    await writeCsv(filePath, Object.keys(table.columns), readRowChunks(client, table));
  }
  await client.query('commit');
}

/** Writes the data set to `outputDirectory`, which must not exist and is removed on failure. */
export async function exportDataset(databaseUrl, outputDirectory) {
  await mkdir(outputDirectory, { mode: 0o700 });
  try {
    await withClient(databaseUrl, (client) => writeTables(client, outputDirectory));
    // Only the codebook has non-ASCII text, which Excel misreads without a byte order mark.
    const codebookPath = join(outputDirectory, 'codebook.csv');
    await writeCsv(codebookPath, CODEBOOK_COLUMNS, [await buildCodebookRows()], {
      hasByteOrderMark: true,
    });
  } catch (error) {
    await rm(outputDirectory, { recursive: true });
    throw error;
  }
}
