import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';
import { ProblemError } from '../http/problem.js';

const CHUNK_BYTES = 16_384;

/** Returns to the event loop between chunks, so that a large file delays no other request. */
async function* iterateChunks(file: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield file.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Yields the cells of each record, and holds only the current chunk's records in memory. */
export async function* iterateRecords(file: Buffer, options: Options): AsyncGenerator<string[]> {
  const parser = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  try {
    yield* Readable.from(iterateChunks(file)).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ProblemError(
      'import_malformed',
      `file has an unbalanced quotation mark in row ${Number(error.records) + 1} (${error.code})`,
    );
  }
}
