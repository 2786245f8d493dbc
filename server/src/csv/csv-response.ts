import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { type Options, stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null)[];

interface CsvFile {
  /** ASCII without quotes, such as `sales-2027-02.csv`. */
  fileName: string;
  columns: string[];
  /** Yields at least one batch, which may be empty. */
  rowBatches: AsyncIterable<CsvRow[]>;
}

const FORMAT: Options = {
  record_delimiter: 'windows',
  // A lone CR or LF is not the record delimiter, and some locales split cells at ; or tab.
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
};

async function* iterateChunks({ columns, rowBatches }: CsvFile): AsyncGenerator<string> {
  let isFirstBatch = true;
  for await (const rows of rowBatches) {
    // Without a byte order mark, Excel reads the file in a legacy code page.
    yield stringify(isFirstBatch ? [columns, ...rows] : rows, { ...FORMAT, bom: isFirstBatch });
    isFirstBatch = false;
  }
}

/** Streams a download for a route that declares the `text/csv` response. A failure aborts it. */
export function createCsvResponse(file: CsvFile): StreamableFile {
  return new StreamableFile(Readable.from(iterateChunks(file), { objectMode: false }), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${file.fileName}"`,
  });
}
