// Values to put in place of a good one.
import {z} from 'zod';

const ALWAYS = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  '7',
  [],
  [[]],
  [null],
  ['a', 'b'],
  {},
  {toString: 1},
  {length: 1e9},
];

const TEXTS = [
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '_\\',
  `'"; --`,
  '<i>',
  '\r\nx: y',
  '..',
  '__proto__',
  'constructor',
  '💪',
  '\u202e',
  'x'.repeat(5000),
];

const IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  'f'.repeat(32),
];

const TIMES = [
  '0000-01-01T00:00:00+23:59',
  '0001-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2026-02-30T10:00:00Z',
  '2026-06-30T23:59:60Z',
  '2026-03-01T18:30:00.123456789012Z',
  '2026-03-01',
];

/** Each syllable takes nine bytes once it is split for searching, and they don't compress. */
const bulkyText = length =>
  Array.from({length}, (_, index) =>
    String.fromCharCode(0xac01 + ((index * index * 7919 + index) % 11171)),
  ).join('');

const around = limit => (limit === undefined ? [] : [limit - 1, limit, limit + 1]);

function valuesFor(schema, good) {
  const {type, format, minimum, maximum, maxLength, maxItems} = schema;
  return [
    ...ALWAYS,
    ...(type === 'string' || !type ? TEXTS : []),
    ...(format === 'uuid' || !type ? IDS : []),
    ...(format === 'date-time' ? TIMES : []),
    ...(schema.enum ?? []),
    ...around(minimum),
    ...around(maximum),
    ...(type === 'number' ? [5e-324, 0.0004] : []),
    ...around(maxLength).flatMap(length => [bulkyText(length), `${bulkyText(length - 2)}@a`]),
    ...(Array.isArray(good)
      ? [2, ...around(maxItems)].map(length => Array(length).fill(good[0]))
      : []),
  ];
}

function* walk(described, good, path) {
  const schema = described.anyOf?.[0] ?? described;
  yield {path, values: valuesFor(schema, good)};
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    yield* walk(property, good?.[name], [...path, name]);
  }
  if (schema.items) {
    yield* walk(schema.items, good?.[0], [...path, 0]);
  }
}

const described = schema => z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});

/** Each place in a call that the route's schemas name → `[{path, values}]` */
export function placesIn({schema = {}}, call) {
  const fields = (part, partSchema) => [...walk(described(partSchema), call[part], [part])];
  return [
    ...('param' in call ? walk({}, call.param, ['param']) : []),
    ...(schema.querystring ? fields('query', schema.querystring).slice(1) : []),
    ...(schema.body && !call.form ? fields('body', schema.body) : []),
    // A form's schema leaves what people type to the page, which shows each error at its field.
    ...Object.keys(call.form ?? {}).flatMap(name => [...walk({}, null, ['form', name])]),
  ];
}

export function withValue(holder, [key, ...rest], value) {
  const copy = Array.isArray(holder) ? [...holder] : {...holder};
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}
