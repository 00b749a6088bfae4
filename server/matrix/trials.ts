import { clientFrameSchema } from '@social-commerce/domain/socket/frames';
import fc from 'fast-check';

import {
  DEEP_LIST,
  forbiddenValues,
  NONSENSE_CURSORS,
  oddValues,
  sample,
  spell,
  unstorableTexts,
} from './bad-values';
import { type Field, fieldsOf, withValue } from './fields';
import type { Call, Row } from './row';
import { frameTypeOf, searchOf, type Stage, type Wire } from './stage';

export interface Trial extends Wire {
  name: string;
}

export interface Trials {
  /** Each must get a 4xx and change nothing. */
  forbidden: Trial[];
  /** Each may succeed or get a 4xx. */
  odd: Trial[];
}

const BROKEN_ESCAPES = ['%00', '%ED%A0%80', '%', '..%2F..%2Fpackage.json', 'x'.repeat(5000)];
const NOT_OBJECTS = [
  '[]',
  '7',
  '"text"',
  '{',
  '{"a":1,}',
  '\0',
  '{"__proto__":{"isModerator":true}}',
  DEEP_LIST.text,
];
const OVERSIZE = JSON.stringify({ padding: 'x'.repeat(70_000) });

const nameOf = ({ path }: Field, value: unknown) => `${path.join('.')} = ${spell(value).slice(0, 40)}`;

function bodyTrials(fields: Field[], body: object, route: string): Trials {
  const trials = (valuesOf: (field: Field) => unknown[]) =>
    fields.flatMap((field) =>
      valuesOf(field).map((value) => ({
        name: nameOf(field, value),
        text: spell(withValue(body, field.path, value)),
      })),
    );
  const anyJson = (field: Field) => sample(fc.jsonValue({ maxDepth: 2 }), `${route} any ${field.path}`, 1);
  return {
    forbidden: trials(forbiddenValues),
    odd: trials((field) => [...oddValues(field, `${route} ${field.path}`), ...anyJson(field)]),
  };
}

function queryTrials(fields: Field[], query: Call['query'], route: string): Trials {
  const trials = (field: Field, values: unknown[]) =>
    values.map((value) => ({
      name: `?${nameOf(field, value)}`,
      search: searchOf(withValue(query, field.path, value)),
    }));
  const appended = (field: Field, rest: string) => ({
    name: `?${field.path}${rest}`,
    search: `${searchOf(query)}&${field.path}${rest}`,
  });
  return {
    forbidden: fields.flatMap((field) => [
      ...trials(field, [...unstorableTexts(field), ...(field.path[0] === 'cursor' ? NONSENSE_CURSORS : [])]),
      appended(field, `=1&${field.path}=2`),
    ]),
    odd: fields.flatMap((field) => [
      ...trials(field, oddValues(field, `${route} ${field.path}`)),
      appended(field, '=%ED%A0%80'),
    ]),
  };
}

function pathTrials(path: string, params: Call['params'] = {}): Trial[] {
  return Object.keys(params).flatMap((broken) =>
    BROKEN_ESCAPES.map((escape) => ({
      name: `:${broken} = ${escape.slice(0, 40)}`,
      path: path.replace(/:(\w+)/g, (_, name) => (name === broken ? escape : params[name]!)),
    })),
  );
}

/** The file cut short, or with four bytes set as high as they go, which may be a size or a count. */
function damaged(file: Buffer | undefined, name: string): Trial[] {
  const places = file ? sample(fc.noBias(fc.nat(file.length - 4)), name, 10) : [];
  return places.flatMap((place) => [
    { name: `cut at byte ${place}`, text: file!.subarray(0, place) },
    { name: `spoilt at byte ${place}`, text: Buffer.from(file!).fill(0xff, place, place + 4) },
  ]);
}

function unreadable(oversize: string): Trial[] {
  return [...NOT_OBJECTS, oversize].map((text) => ({
    name: `the whole is ${JSON.stringify(text.slice(0, 20))}`,
    text,
  }));
}

/** The row's valid call, spoilt in one place at a time. The places come from the schemas. */
export function trialsOf(stage: Stage, row: Row, call: Call): Trials {
  const type = frameTypeOf(row);
  if (type) {
    const frame = { type, ...call.body };
    const { forbidden, odd } = bodyTrials(fieldsOf(clientFrameSchema, frame), frame, row.route);
    return { forbidden: [...forbidden, ...unreadable(OVERSIZE)], odd };
  }
  const endpoint = stage.endpointOf(row);
  const body = bodyTrials(fieldsOf(endpoint.body, call.body), call.body ?? {}, row.route);
  const query = queryTrials(fieldsOf(endpoint.query, call.query), call.query, row.route);
  const wholeBody: Trial[] = [
    ...unreadable(OVERSIZE),
    { name: 'a form', text: 'a=1', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
  ];
  const takesBody = Boolean(endpoint.body ?? call.file);
  return {
    forbidden: [
      ...pathTrials(endpoint.path, call.params),
      ...query.forbidden,
      ...body.forbidden,
      ...(takesBody ? wholeBody : []),
    ],
    odd: [
      ...damaged(call.file, row.about),
      ...query.odd,
      ...body.odd,
      ...(takesBody || endpoint.method === 'GET' ? [] : wholeBody.slice(-4)),
    ],
  };
}
