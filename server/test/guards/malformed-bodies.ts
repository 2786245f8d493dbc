import fc from 'fast-check';
import sharp from 'sharp';
import { PHOTO } from '../support/photo-fixtures.js';
import { sampleValues } from './field-values.js';

interface RawBody {
  contentType: string;
  body: Buffer | string;
}

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const RANDOM_BUFFERS = sampleValues(
  fc.uint8Array({ minLength: 64, maxLength: 512 }),
  'bytes',
  3,
).map((bytes) => Buffer.from(bytes));

export const MALFORMED_JSON_BODIES: RawBody[] = [
  ...[
    '',
    '{',
    '{"a":1,}',
    '{"__proto__":{"a":1}}',
    '['.repeat(40_000) + ']'.repeat(40_000),
    ...RANDOM_BUFFERS,
  ].map((body) => ({ contentType: JSON_TYPE, body })),
  { contentType: 'text/plain', body: '{}' },
  { contentType: 'application/xml', body: '<a/>' },
  { contentType: ';', body: '{}' },
];

export const MALFORMED_MULTIPART_BODIES: RawBody[] = [
  ...[
    '',
    '--b--\r\n',
    '--b\r\nContent-Disposition: form-da',
    '--b\r\nno header\r\n\r\ntext\r\n--b--\r\n',
    '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--\r\n',
    '--b\r\nContent-Disposition: form-data; name="a"\r\nContent-Type: application/json\r\n\r\n{\r\n--b--\r\n',
    `${FILE_PART_HEADER}Name\nA body without its closing boundary`,
    `${FILE_PART_HEADER}\r\n--b--\r\n`,
    ...RANDOM_BUFFERS,
  ].map((body) => ({ contentType: MULTIPART_TYPE, body })),
  { contentType: 'multipart/form-data', body: `${FILE_PART_HEADER}text\r\n--b--\r\n` },
  { contentType: 'multipart/form-data; boundary=', body: 'text' },
  { contentType: JSON_TYPE, body: '{"file":"text"}' },
];

const images = [PHOTO, await sharp(PHOTO).png().toBuffer(), await sharp(PHOTO).webp().toBuffer()];

/** None is a complete photo or a contacts file. */
export const CORRUPT_FILES = [
  ...RANDOM_BUFFERS,
  ...images.flatMap((image) => [
    image.subarray(0, 12),
    image.subarray(0, image.length / 2),
    Buffer.concat([image.subarray(0, 12), RANDOM_BUFFERS[0]]),
  ]),
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
  '\0'.repeat(100),
];

/** Contacts files that an import may accept, in whole or in part. */
export const EXTREME_FILES = [
  'Name\nA\0B',
  'Name,Phone,Notes\nAva,212\0,a\0b',
  'Name,\0\nAva,x',
  'Name\n"Ava',
  `Name\n${'\ufdfa'.repeat(100)}`,
  `Name${','.repeat(10_000)}\nAva`,
];
