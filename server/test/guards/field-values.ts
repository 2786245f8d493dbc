import fc from 'fast-check';
import type { InputField, JsonSchema } from '../catalog/openapi-operations.js';

const SEED = Number(process.env.INPUT_SEED ?? 20_270_201);
const UNKNOWN_ID = '7b0f2d5e-3c41-4a8e-9f6d-2e1c5a7b9d30';

/** Gives the same values for the same seed and `sampleName`. */
export function sampleValues<Value>(
  arbitrary: fc.Arbitrary<Value>,
  sampleName: string,
  count: number,
) {
  return fc.sample(arbitrary, { seed: SEED + fc.hash(sampleName), numRuns: count });
}

function encodeCursor(key: unknown) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

const INVALID_CURSORS = [
  '',
  '%%%',
  ...[
    null,
    {},
    [],
    [null, null],
    [{}, UNKNOWN_ID],
    ['2027-02-01T00:00:00Z', 'x'],
    ['a\0', UNKNOWN_ID],
  ].map(encodeCursor),
];

/** Each is a valid sort key of some list. */
const EXTREME_CURSORS = [
  '2099-12-31T23:59:59.999999999Z',
  '2027-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '\ud800',
  '',
  1e308,
  -1e308,
  5e-324,
]
  .flatMap((value) => [
    [value, UNKNOWN_ID],
    [value, UNKNOWN_ID, 1],
    [value, UNKNOWN_ID, 1e15],
  ])
  .map(encodeCursor);

const INVALID_DATES_AND_TIMES = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30T10:00:00Z',
  '2027-02-02T25:00:00Z',
  '2027-02-02T10:00:00+99:99',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:45:00-23:59',
  '25:00',
  '09:60',
  'infinity',
];

const EXTREME_DATES_AND_TIMES = [
  '2000-01-01',
  '2099-12-31',
  '2027-03-14',
  '2027-03-14T02:30:00',
  '2027-11-07T01:30',
  '2099-12-31T23:45:00-23:59',
  '2027-02-02T10:00:00.000000000001Z',
  '00:00',
  '23:45',
  '24:00',
];

const EXTREME_TEXTS = [
  '',
  ' ',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '{a,b}',
  '$1',
  '__proto__',
  '\u200b',
  '\u0301',
  '\ufdfa'.repeat(100),
  '😀'.repeat(50),
];

function isJsonType(value: unknown, { type, nullable }: JsonSchema) {
  if (value === null) return nullable === true;
  if (Array.isArray(value)) return type === 'array';
  return typeof value === (type === 'integer' ? 'number' : type);
}

function isConstrainedString({ format, pattern, enum: members }: JsonSchema) {
  return Boolean(format ?? pattern ?? members);
}

function listInvalidStrings({ keys, schema }: InputField, sampleName: string): unknown[] {
  const values = ['a\0b', '\0'];
  // A URL cannot encode an unpaired surrogate.
  if (keys[0] === 'body') values.push('a\ud800');
  if (schema.maxLength) values.push('a'.repeat(schema.maxLength + 1));
  if (keys.at(-1) === 'cursor') values.push(...INVALID_CURSORS);
  if (!isConstrainedString(schema)) return values;

  const randomTexts = sampleValues(fc.string({ unit: 'grapheme', minLength: 8 }), sampleName, 2);
  const isDateOrTime = schema.format !== 'uuid' && !schema.enum;
  return [
    ...values,
    '',
    ...randomTexts,
    ...(isDateOrTime ? INVALID_DATES_AND_TIMES : [`${UNKNOWN_ID}0`]),
  ];
}

function listInvalidNumbers({ type, minimum = 0, maximum = 0 }: JsonSchema): unknown[] {
  const values = [minimum - 1, maximum + 1, 2 ** 31, 2 ** 63, 1e308, -1e308, '', 'NaN', 'Infinity'];
  return type === 'integer' ? [...values, minimum + 0.5] : values;
}

function listWrongTypeValues(
  { keys: [location, ...nestedKeys], schema }: InputField,
  sampleName: string,
): unknown[] {
  // A URL holds only strings, and a repeated query parameter becomes an array.
  if (location === 'path' || (location === 'query' && nestedKeys.length > 1)) return [];
  if (location === 'query') return [['a', 'b']];
  const values = [null, true, 7, 'text', [], {}, ...sampleValues(fc.jsonValue(), sampleName, 3)];
  return values.filter((value) => !isJsonType(value, schema));
}

/** Returns values that `field` must refuse. Undefined omits the field. */
export function listInvalidValues(field: InputField, sampleName: string) {
  const { keys, schema, isRequired } = field;
  const values = listWrongTypeValues(field, sampleName);
  if (isRequired && keys[0] !== 'path') values.push(undefined);
  if (schema.type === 'string') values.push(...listInvalidStrings(field, sampleName));
  if (schema.type === 'integer' || schema.type === 'number')
    values.push(...listInvalidNumbers(schema));
  return values;
}

/** Returns values at the edges of what `field` allows, which a route may accept or refuse. */
export function listExtremeValues({ keys, schema }: InputField, sampleName: string): unknown[] {
  if (keys.at(-1) === 'cursor') return EXTREME_CURSORS;
  if (schema.enum) return schema.enum;
  if (schema.format === 'uuid') return [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000'];
  if (schema.type === 'array') return [[]];
  if (schema.type === 'object') return [{}];
  if (schema.type === 'boolean') return [true, false];
  if (schema.type !== 'string') return [schema.minimum, schema.maximum, 5e-324];
  if (isConstrainedString(schema)) return EXTREME_DATES_AND_TIMES;
  const randomTexts = sampleValues(fc.string({ unit: 'binary', maxLength: 40 }), sampleName, 3);
  return [...EXTREME_TEXTS, ...randomTexts];
}
