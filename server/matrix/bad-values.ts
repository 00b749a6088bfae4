import fc from 'fast-check';

import type { Field } from './fields';

const SEED = 20_270_106;
const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

/** JSON that `JSON.stringify` can't write. It goes into the text as it is. */
class RawJson {
  constructor(readonly text: string) {}
}

export function spell(value: unknown) {
  const raws: string[] = [];
  const marked = JSON.stringify(value, (_, part) =>
    part instanceof RawJson ? `<raw ${raws.push(part.text)}>` : part,
  );
  return marked.replace(/"<raw (\d+)>"/g, (_, place) => raws[place - 1]!);
}

/** The same values for the same name on every run, and other values for another name. */
export function sample<Value>(arbitrary: fc.Arbitrary<Value>, name: string, count: number) {
  const seed = [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) | 0, SEED);
  return fc.sample(arbitrary, { seed, numRuns: count });
}

export const DEEP_LIST = new RawJson('['.repeat(3500) + ']'.repeat(3500));
const DEEP_OBJECT = new RawJson(`${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`);

const ONE_OF_EACH_TYPE = {
  string: 'seven',
  number: 7,
  boolean: true,
  null: null,
  array: [7],
  object: { a: 7 },
};
const ODD_NUMBERS = [-0, 5e-324, -1e-200, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const ODD_AMOUNTS = ['0', '9999999.99', '999999999999.99'];
const ODD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z'];
const ODD_DATES = ['0000-01-01', '9999-12-31', '2012-02-29'];
/** What means something to SQL, a text search, an array, a pattern or a spreadsheet, or grows when it is folded. */
const SIGNIFICANT = `='";--\\ %_ a:* & !(b) <-> {c,NULL} $1 \r\n\u202e ﷺ İß 👨‍👩‍👧 \uffff `;

function typesOf({ shapes }: Field) {
  return new Set(shapes.map(({ type }) => (type === 'integer' ? 'number' : type)));
}

function limitOf({ shapes }: Field, bound: 'maxLength' | 'maxItems' | 'minimum' | 'maximum') {
  return shapes.map((shape) => shape[bound]).find((limit) => limit !== undefined);
}

/** Text that the field may not take, whether it comes in a body or a query. A search takes any character. */
export function unstorableTexts(field: Field, more: string[] = []) {
  const maxLength = limitOf(field, 'maxLength');
  return [
    ...(field.path.at(-1) === 'q' ? [] : ['a\0b', ...more]),
    ...(maxLength === undefined ? [] : ['x'.repeat(maxLength + 1)]),
  ];
}

/** Values that the field's declared type and limits rule out. */
export function forbiddenValues(field: Field): unknown[] {
  const types = typesOf(field);
  const maxItems = limitOf(field, 'maxItems');
  const [minimum, maximum] = [limitOf(field, 'minimum'), limitOf(field, 'maximum')];
  return [
    ...Object.entries(ONE_OF_EACH_TYPE).flatMap(([type, value]) => (types.has(type) ? [] : [value])),
    ...(types.has('string') ? unstorableTexts(field, ['a\ud83db', '\udc00']) : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(maxItems === undefined ? [] : [Array(maxItems + 1).fill('x')]),
    new RawJson('1e999'),
    DEEP_LIST,
    DEEP_OBJECT,
  ];
}

/** Values of the right type that nobody would think to send. The server may take or refuse them. */
export function oddValues(field: Field, name: string): unknown[] {
  const values = field.shapes.flatMap((shape): unknown[] => {
    const { type, format, pattern, maxLength } = shape;
    if (shape.enum) return sample(fc.constantFrom(...shape.enum), name, 1);
    if (type === 'null') return [null];
    if (type === 'number' || type === 'integer') return [...ODD_NUMBERS, shape.minimum, shape.maximum];
    if (type !== 'string') return [];
    if (format === 'uuid') return [UNUSED_ID];
    if (format === 'date-time') return ODD_TIMES;
    if (format === 'date') return ODD_DATES;
    if (pattern) return [...ODD_AMOUNTS, ...sample(fc.stringMatching(new RegExp(pattern)), name, 1)];
    const longest = Math.min(maxLength ?? 100, 2000);
    const fullOfSigns = [...SIGNIFICANT.repeat(50)].slice(0, longest).join('');
    return ['', fullOfSigns, ...sample(fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }), name, 1)];
  });
  return [...new Set(values)].filter((value) => value !== undefined);
}

const encode = (position: unknown) => Buffer.from(spell(position)).toString('base64url');

/** No list ever gave these out. */
export const NONSENSE_CURSORS = [
  '%',
  'AAAA',
  ...[null, {}, [], [[]], 'a\0b', [1e308, UNUSED_ID], [1, 'a\0b']].map(encode),
];

const decode = (cursor: string): unknown => JSON.parse(Buffer.from(cursor, 'base64url').toString());

function swapsOf(part: unknown): unknown[] {
  if (Array.isArray(part))
    return [
      [-1],
      [2 ** 40],
      ...part.flatMap((inner, place) => swapsOf(inner).map((swap) => part.with(place, swap))),
    ];
  if (typeof part === 'number') return ODD_NUMBERS;
  if (typeof part === 'boolean') return [!part];
  // A list with ads keeps the plain list's cursor inside its own. "Wy" and "Wz" are how "[" starts in base 64.
  const inner = typeof part === 'string' && /^W[yz]/.test(part) ? forgedCursors(part) : [];
  return [UNUSED_ID, 'a\0b', '\ud83d', ...inner];
}

/** A real cursor, with each of its parts swapped in turn for an odd value of the same type. */
export function forgedCursors(real: string | null | undefined): string[] {
  return swapsOf(real ? decode(real) : [1, UNUSED_ID]).map(encode);
}
