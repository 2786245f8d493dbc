import { pipeline } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify';

export type CsvRow = (string | number | null)[];

interface CsvFile {
  /** ASCII without quotes, such as `sales-2027-02.csv`. */
  fileName: string;
  columns: string[];
  rows: AsyncIterable<CsvRow>;
}

/** Streams `rows` as a download for a route that declares the `text/csv` response. */
export function createCsvResponse({ fileName, columns, rows }: CsvFile): StreamableFile {
  const stringifier = stringify({
    columns,
    header: true,
    // Without a byte order mark, Excel reads the file in a legacy code page.
    bom: true,
    record_delimiter: 'windows',
    // A lone CR or LF is not the record delimiter, and some locales split cells at ; or tab.
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
  });
  // A failure in `rows` destroys the stringifier, and Fastify then logs it and aborts the response.
  pipeline(rows, stringifier, () => {});
  return new StreamableFile(stringifier, {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}
